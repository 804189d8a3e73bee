// React Native's URL class does not parse, so the parts are matched here.
const PARTS =
  /^(?:(https?|[a-z]+(?=:)):?\/\/)?(\[[0-9a-f:.]+\]|[a-z0-9_-]+(?:\.[a-z0-9_-]+)*)\.?(?::(\d{1,5}))?(\/[\w.~%/-]*)?(?:[?#]\S*)?$/i;

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const MAX_PORT = 65535;

function parse(typed) {
  const match = PARTS.exec(typed.trim());
  if (!match) {
    return null;
  }
  const [, scheme = 'https', host, port, path = ''] = match;
  return {
    scheme: scheme.toLowerCase(),
    host: host.toLowerCase(),
    port: port && Number(port),
    path: path.replace(/\/+$/, ''),
  };
}

/** Says why `typed` is no address for the service, or returns undefined. */
export function serviceAddressProblem(typed) {
  const parts = parse(typed);
  if (!parts || parts.port === 0 || parts.port > MAX_PORT) {
    return 'Enter an address, like shellnod.example.com.';
  }
  const { scheme, host } = parts;
  return scheme === 'https' || (scheme === 'http' && LOOPBACK.test(host))
    ? undefined
    : 'Use an https address, so that your password travels encrypted.';
}

/** The base URL for an address that has no problem. */
export function cleanServiceAddress(typed) {
  const { scheme, host, port, path } = parse(typed);
  const isUsualPort = !port || (scheme === 'https' && port === 443);
  return `${scheme}://${host}${isUsualPort ? '' : `:${port}`}${path}`;
}

export const showServiceAddress = baseUrl => baseUrl.replace(/^https:\/\//, '');

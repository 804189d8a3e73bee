import ipaddr from 'ipaddr.js';

/** Whom a request counts against. One IPv6 customer holds a whole /64. */
export function networkOf({ ip }) {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : address.parts.slice(0, 4).join(':');
}

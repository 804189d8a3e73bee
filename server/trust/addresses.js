import { isIP, isIPv6 } from 'node:net';
import ipaddr from 'ipaddr.js';

const UNKNOWN = 'unknown';
const LOCAL_RANGES = ['loopback', 'linkLocal', 'unspecified'];

/**
 * Reads what a gate sent as `{text, isLocal}`, with one spelling for each
 * address. A local one means another machine on every server.
 */
export function parseAddress(sent) {
  if (sent === UNKNOWN) {
    return { text: UNKNOWN, isLocal: true };
  }
  const [, bare, zone = ''] = /^([^%]*)(%[\w.:@-]{1,32})?$/.exec(sent) ?? [];
  if (!isIP(bare)) {
    return undefined;
  }
  // The library would read `::1.2.3.4` as `::ffff:1.2.3.4`, another address.
  const undotted = isIPv6(bare)
    ? new URL(`x://[${bare}]`).host.slice(1, -1)
    : bare;
  const address = ipaddr.process(undotted);
  return {
    text: address.toString() + zone,
    isLocal: LOCAL_RANGES.includes(address.range()),
  };
}

/** How an address is looked up, and how far an approval of it may reach. */
export function placeAddress(vault, server, { text, isLocal }) {
  const scope = isLocal ? server.id : server.group_id;
  return {
    lookup: vault.lookup('address', server.group_id, scope, text),
    trustScope: text === UNKNOWN ? null : scope,
  };
}

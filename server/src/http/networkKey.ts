import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTES = 8;

/** Identifies a subscriber for rate limits: an IPv4 address, or the /64 prefix of an IPv6 one. */
export function getNetworkKey(address: string | undefined): string {
  if (address === undefined || !ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.');
}

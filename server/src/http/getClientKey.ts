import ipaddr from 'ipaddr.js';

const IPV6_SUBNET_BYTE_COUNT = 8;

/** Identifies a client for rate limits. An IPv6 client controls a whole /64 subnet. */
export function getClientKey(ipAddress: string): string {
  // A trusted proxy may forward a value that is not an address, such as `unknown`.
  if (!ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  return ipaddr.process(ipAddress).toByteArray().slice(0, IPV6_SUBNET_BYTE_COUNT).join('.');
}

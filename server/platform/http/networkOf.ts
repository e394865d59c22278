import ipaddr from 'ipaddr.js'

const IPV6_NETWORK_BITS = 64

/** One IPv6 connection has a whole /64 to itself, and its devices change address within it. */
export function networkOf(address: string): string {
  // A trusted proxy may forward anything, such as "unknown".
  if (!ipaddr.isValid(address)) return address
  const parsed = ipaddr.process(address)
  if (parsed.kind() === 'ipv4') return parsed.toString()
  return ipaddr.IPv6.networkAddressFromCIDR(`${parsed.toString()}/${IPV6_NETWORK_BITS}`).toString()
}

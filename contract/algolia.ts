/** The client option that puts one address, such as a proxy's, in place of Algolia's own hosts. */
export function algoliaHosts(address: string | null) {
  if (!address) return {}
  const { host, protocol } = new URL(address)
  const scheme = protocol === 'http:' ? 'http' : 'https'
  return { hosts: [{ url: host, protocol: scheme, accept: 'readWrite' } as const] }
}

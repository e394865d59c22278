/** Empty on the web, where the server also serves the app. */
const SERVER = ((import.meta.env.VITE_API_URL as string | undefined) ?? '').replace(/\/$/, '')

/** Resolves an address that may be relative to the server, such as `/media/…`. */
export function serverUrl(url: string): string {
  return url.startsWith('/') ? SERVER + url : url
}

import { once } from 'node:events'
import { get } from 'node:http'
import { buffer } from 'node:stream/consumers'

/** Opens one of the server's own pages, by default as an English reader. */
export async function openPage(server, path: string, headers = {}) {
  const response = await fetch(server.url + path, {
    headers: { 'accept-language': 'en-GB,en', ...headers },
  })
  return { status: response.status, headers: response.headers, text: await response.text() }
}

/** What the page costs on the wire, headers included. */
export async function wireBytes(server, path: string, encoding: 'br' | 'gzip') {
  const request = get(server.url + path, { agent: false, headers: { 'accept-encoding': encoding } })
  const [response] = await once(request, 'response')
  const { socket } = response
  await buffer(response)
  return socket.bytesRead
}

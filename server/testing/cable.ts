import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { onTestFinished } from 'vitest'

/** A link to one of the test's own loopback services, which can be pulled and plugged in again. */
export async function cableTo(serviceUrl: string) {
  const url = new URL(serviceUrl)
  const service = { host: url.hostname, port: Number(url.port) }
  const sockets = new Set()
  let isPlugged = true

  const relay = createServer((near) => {
    if (!isPlugged) return near.resetAndDestroy()
    const far = connect(service)
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.on('error', () => to.destroy()).on('close', () => sockets.delete(from)))
      from.pipe(to)
    }
  })
  await once(relay.listen(0, '127.0.0.1'), 'listening')
  url.host = `127.0.0.1:${relay.address().port}`

  function pull() {
    isPlugged = false
    for (const socket of sockets) socket.destroy()
  }
  onTestFinished(() => {
    pull()
    relay.close()
  })
  return { url: url.href, pull, plug: () => void (isPlugged = true) }
}

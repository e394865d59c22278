import { sep } from 'node:path'
import serveStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'
import { Refusal } from '../errors'

/** The server's own paths, and any that name a file. */
const NOT_A_SCREEN = /^\/(api|media|assets|\.well-known)(\/|$)|\.\w+$/

/** Serves the built app. Any other page address is one of its screens. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined) {
  if (root) {
    await app.register(serveStatic, {
      root,
      preCompressed: true,
      setHeaders(reply, path) {
        const hasHashedName = path.startsWith(`${root}${sep}assets${sep}`)
        reply.header(
          'cache-control',
          hasHashedName ? 'public, max-age=31536000, immutable' : 'no-cache',
        )
      },
    })
  }
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?')
    const isRead = request.method === 'GET' || request.method === 'HEAD'
    if (!root || !isRead || NOT_A_SCREEN.test(path)) throw new Refusal('not_found')
    return reply.sendFile('index.html')
  })
}

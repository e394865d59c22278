import type { FastifyReply, FastifyRequest } from 'fastify'
import parseRange from 'range-parser'
import { z } from 'zod'
import { IdParams } from '#contract/schemas/common'
import { found } from '#server/platform/errors'
import { PUBLIC } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import type { Storage } from '#server/platform/storage/storage'
import { FILE_VARIANTS } from '#server/visibility/files'
import { findFile } from './files'

const FileParams = IdParams.extend({ variant: z.enum(FILE_VARIANTS) })
const Signature = z.object({ expires: z.string().optional(), signature: z.string().optional() })

export const fileRoutes: Routes = (router, platform) => {
  router.route({
    method: ['GET', 'HEAD'],
    url: '/media/:id/:variant',
    config: PUBLIC,
    compress: false,
    schema: { summary: 'A photo or video', params: FileParams, querystring: Signature },
    async handler(request, reply) {
      const { id, variant } = request.params
      const { key, contentType } = await findFile(platform, id, { ...request.query, variant })
      // A file never changes, but its post can be hidden: a cache may keep it, and must ask first.
      const etag = `"${id}-${variant}"`
      reply.headers({ etag, 'cache-control': 'private, no-cache', 'accept-ranges': 'bytes' })
      if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send()
      return sendFile(platform.storage, key, request, reply.type(contentType))
    },
  })
}

async function sendFile(
  storage: Storage,
  key: string,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  if (request.method === 'HEAD') {
    return reply.header('content-length', found(await storage.sizeOf(key))).send()
  }
  const asked = await askedRange(storage, key, request.headers.range)
  if (asked?.range === null) {
    return reply.code(416).header('content-range', `bytes */${asked.total}`).send()
  }
  const { body, size } = found(await storage.get(key, asked?.range))
  if (asked) {
    const { range, total } = asked
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${total}`)
  }
  return reply.header('content-length', size).send(body)
}

/** Undefined asks for the whole file; a null range lies outside it. */
async function askedRange(storage: Storage, key: string, header: string | undefined) {
  if (!header) return undefined
  const total = found(await storage.sizeOf(key))
  const ranges = parseRange(total, header, { combine: true })
  // The parser also refuses to give the last bytes of a file that is shorter than that.
  if (ranges === -1) return header.startsWith('bytes=-') ? undefined : { range: null, total }
  const range = ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 && ranges[0]
  return range ? { range, total } : undefined
}

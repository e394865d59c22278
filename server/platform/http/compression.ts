import { constants } from 'node:zlib'
import compress from '@fastify/compress'
import type { FastifyInstance } from 'fastify'

/** For answers made on the spot. The app's files are compressed harder, once, by the build. */
export async function compressAnswers(app: FastifyInstance) {
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    // On a page of posts the default quality takes twice as long to save 4% more.
    brotliOptions: {
      params: { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 16 },
    },
    // Below this, handing over to a stream costs several times the compression itself.
    syncThreshold: 64 * 1024,
  })
}

import type { FastifyInstance } from 'fastify'
import { Refusal } from '../errors'

/** Bodies are JSON. An empty one is no body, whatever type its client habitually names. */
export function parseBodies(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined)
      else void parseJson(request, body, done)
    },
  )
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_, body, done) =>
    done(body === '' ? null : new Refusal('unsupported_type'), undefined),
  )
}

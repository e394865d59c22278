import { IncomingMessage, ServerResponse } from 'node:http'
import { Socket } from 'node:net'
import cors from '@fastify/cors'
import type { FastifyInstance } from 'fastify'
import helmet, { type HelmetOptions } from 'helmet'
import { SESSION_EXPIRED_HEADER } from '#contract/headers'
import type { Config } from '../config/config'

const PHONE_APP_ORIGINS = ['capacitor://localhost', 'https://localhost']
const ALGOLIA_HOSTS = ['https://*.algolia.net', 'https://*.algolianet.com']
const APPLE_SCRIPT_HOST = 'https://appleid.cdn-apple.com'

export async function secure(app: FastifyInstance, { publicUrl, algolia, apple }: Config) {
  const searchHosts = algolia?.url ? [algolia.url] : ALGOLIA_HOSTS
  const headers = helmetHeaders({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...(apple ? [APPLE_SCRIPT_HOST] : [])],
        connectSrc: ["'self'", 'blob:', 'data:', ...(algolia ? searchHosts : [])],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:', 'data:'],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
    // The phone app shows the server's photos from an origin of its own.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Apple's web sign-in answers through a pop-up.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
  })
  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(headers)
    done()
  })
  await app.register(cors, {
    origin: PHONE_APP_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', SESSION_EXPIRED_HEADER],
    maxAge: 86_400,
  })
}

/** They are the same for every answer, so helmet runs once instead of for each request. */
function helmetHeaders(options: HelmetOptions) {
  const response = new ServerResponse(new IncomingMessage(new Socket()))
  helmet(options)(response.req, response, () => undefined)
  return response.getHeaders()
}

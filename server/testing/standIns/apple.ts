import { generateKeyPairSync, randomUUID } from 'node:crypto'
import Fastify from 'fastify'
import { jwtVerify } from 'jose'
import { APP_ID } from '#contract/nativeApp'
import { createSigningKey, signToken } from './signingKey'

const TEAM_ID = 'TEAM123456'
const KEY_ID = 'KEY1234567'
export const SERVICES_ID = 'app.travelcommunity.web'

/** Apple's keys, token and revoke endpoints on loopback, written from its documentation. */
export async function startAppleStandIn() {
  const key = await createSigningKey()
  const teamKey = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const codes = new Map()
  const grants = new Map()
  const server = Fastify({ forceCloseConnections: true })
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  )

  async function requireClient({ body }, reply) {
    const expected = { issuer: TEAM_ID, subject: body.client_id, audience: issuer }
    const secret = await jwtVerify(body.client_secret, teamKey.publicKey, expected).catch(
      () => null,
    )
    if (secret?.protectedHeader.kid !== KEY_ID)
      return reply.code(400).send({ error: 'invalid_client' })
  }

  server.get('/auth/keys', () => ({ keys: [key.publicJwk] }))

  server.post('/auth/token', { preHandler: requireClient }, async ({ body }, reply) => {
    const grant = codes.get(body.code)
    codes.delete(body.code)
    if (grant?.aud !== body.client_id || grant.redirectUri !== body.redirect_uri) {
      return reply.code(400).send({ error: 'invalid_grant' })
    }
    const refreshToken = randomUUID()
    grants.set(refreshToken, grant)
    return { refresh_token: refreshToken, id_token: await sign({ sub: grant.sub, aud: grant.aud }) }
  })

  server.post('/auth/revoke', { preHandler: requireClient }, ({ body }, reply) => {
    if (grants.get(body.token)?.aud === body.client_id) grants.delete(body.token)
    return reply.send()
  })

  const issuer = await server.listen({ host: '127.0.0.1', port: 0 })

  function sign(claims, flaw?) {
    const iat = Math.floor(Date.now() / 1000)
    return signToken(key, { iss: issuer, iat, exp: iat + 600, ...claims }, flaw)
  }

  return {
    settings: {
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: teamKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      APPLE_SERVICES_ID: SERVICES_ID,
      APPLE_ISSUER: issuer,
    },

    /** What Apple's sheet or pop-up hands the app once the person `sub` agrees. */
    async credentialFor(sub: string, { clientId, redirectUri, nonce }, flaw?) {
      const authorizationCode = randomUUID()
      const isWeb = clientId === SERVICES_ID
      codes.set(authorizationCode, {
        sub,
        aud: clientId,
        redirectUri: isWeb ? redirectUri : undefined,
      })
      const claims = { sub, aud: clientId, nonce, nonce_supported: 'true' }
      return { identityToken: await sign(claims, flaw), authorizationCode }
    },

    notification: async (events, flaw?) => ({ payload: await sign({ aud: APP_ID, events }, flaw) }),
    /** Whose access has been granted and not revoked. */
    connected: () => [...grants.values()].map(({ sub }) => sub),
    close: () => server.close(),
  }
}

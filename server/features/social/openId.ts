import type { JWTVerifyGetKey } from 'jose'
import { z } from 'zod'
import type { RedirectProvider } from '#contract/social'
import { Refusal } from '#server/platform/errors'
import type { Platform } from '#server/platform/platform'
import { sha256 } from '#server/platform/secrets'
import { callProvider, redeemCode, signingKeys, verifyToken } from './providerCalls'

/** The server's own secrets for one visit to a provider. */
export interface Visit {
  provider: RedirectProvider
  nonce: string
  verifier: string
}

const Discovery = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  jwks_uri: z.url(),
})
const Tokens = z.object({ id_token: z.string() })
export const IdClaims = z.object({ sub: z.string().min(1), exp: z.number(), nonce: z.string() })

const discovered = new WeakMap<object, z.infer<typeof Discovery> & { keys: JWTVerifyGetKey }>()

export async function authorizationUrl(platform: Platform, visit: Visit, state: string) {
  const { clientId, redirectUri, authorization_endpoint } = await connect(platform, visit.provider)
  const url = new URL(authorization_endpoint)
  url.search = new URLSearchParams({
    response_type: 'code',
    scope: 'openid',
    client_id: clientId,
    redirect_uri: redirectUri,
    state,
    nonce: visit.nonce,
    code_challenge: sha256(visit.verifier),
    code_challenge_method: 'S256',
  }).toString()
  return url.href
}

/** Gives the provider's id for the person, as a string: Kakao's exceed 2^53. */
export async function subjectFor(platform: Platform, visit: Visit, code: string): Promise<string> {
  const client = await connect(platform, visit.provider)
  const form = {
    code,
    code_verifier: visit.verifier,
    client_id: client.clientId,
    client_secret: client.clientSecret,
    redirect_uri: client.redirectUri,
  }
  const tokens = await redeemCode(platform, client.token_endpoint, form, Tokens)
  // Google's tokens may name their issuer without the scheme.
  const issuer = [
    client.issuer,
    ...(visit.provider === 'google' ? [new URL(client.issuer).host] : []),
  ]
  const expected = { keys: client.keys, issuer, audience: client.clientId }
  const { sub, nonce } = await verifyToken(platform, tokens.id_token, expected, IdClaims)
  if (nonce !== visit.nonce) throw new Refusal('sign_in_unverified')
  return sub
}

async function connect(platform: Platform, provider: RedirectProvider) {
  const settings = platform.config[provider]
  if (!settings) throw new Refusal('provider_off')
  const endpoints = discovered.get(settings) ?? (await discover(platform, settings.issuer))
  discovered.set(settings, endpoints)
  const redirectUri = `${platform.config.publicUrl}/api/auth/${provider}/callback`
  return { ...settings, ...endpoints, redirectUri }
}

async function discover(platform: Platform, issuer: string) {
  const { body } = await callProvider(platform, `${issuer}/.well-known/openid-configuration`)
  const endpoints = Discovery.safeParse(body).data
  if (!endpoints) throw new Refusal('provider_unavailable')
  // These tokens come straight from the provider, so nobody else can make us reload its keys.
  return { ...endpoints, keys: signingKeys(platform, endpoints.jwks_uri, 0) }
}

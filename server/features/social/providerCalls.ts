import { createRemoteJWKSet, customFetch, errors, jwtVerify } from 'jose'
import type { JWTVerifyGetKey, JWTVerifyOptions } from 'jose'
import type { z } from 'zod'
import { SECOND } from '#server/platform/clock'
import { Refusal } from '#server/platform/errors'
import type { Platform } from '#server/platform/platform'

/** Inside the app's own ten seconds, so that it hears of the provider rather than "offline". */
const TIMEOUT = 7 * SECOND

interface ProviderRequest {
  form?: Record<string, string>
  headers?: Record<string, string>
}

/** Never retried here: a provider's code works once. Any answer below 500 is the caller's to read. */
export async function callProvider(
  { log }: Platform,
  url: string,
  { form, headers }: ProviderRequest = {},
) {
  try {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers,
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT),
    })
    const text = await response.text()
    if (response.status >= 500) throw new Error(`It answered ${response.status}`)
    return { ok: response.ok, body: text ? (JSON.parse(text) as unknown) : undefined }
  } catch (err) {
    log.warn({ err, url }, 'a sign-in provider did not answer')
    throw new Refusal('provider_unavailable')
  }
}

export async function redeemCode<Tokens>(
  platform: Platform,
  endpoint: string,
  form: Record<string, string>,
  Tokens: z.ZodType<Tokens>,
): Promise<Tokens> {
  const { ok, body } = await callProvider(platform, endpoint, {
    form: { grant_type: 'authorization_code', ...form },
  })
  const tokens = Tokens.safeParse(body)
  if (ok && tokens.success) return tokens.data
  // A wrong client secret shows up here, and the operator needs the provider's words for it.
  platform.log.warn({ endpoint, answer: ok ? 'incomplete' : body }, 'a provider refused a code')
  throw new Refusal('sign_in_unverified')
}

/** Cached. A token signed with an unknown key has them loaded again, once per `cooldownMs`. */
export function signingKeys(platform: Platform, url: string, cooldownMs: number): JWTVerifyGetKey {
  return createRemoteJWKSet(new URL(url), {
    cooldownDuration: cooldownMs,
    async [customFetch]() {
      const { ok, body } = await callProvider(platform, url)
      if (!ok) throw new Refusal('provider_unavailable')
      return Response.json(body)
    },
  })
}

export async function verifyToken<Claims>(
  { clock, log }: Platform,
  token: string,
  { keys, ...expected }: JWTVerifyOptions & { keys: JWTVerifyGetKey },
  Claims: z.ZodType<Claims>,
): Promise<Claims> {
  const options = { algorithms: ['RS256'], currentDate: clock.now(), clockTolerance: '1 minute' }
  try {
    const { payload } = await jwtVerify(token, keys, { ...options, ...expected })
    return Claims.parse(payload)
  } catch (error) {
    if (error instanceof Refusal) throw error
    log.warn({ reason: String(error) }, 'a provider’s token was refused')
    throw new Refusal(error instanceof errors.JWTExpired ? 'sign_in_expired' : 'sign_in_unverified')
  }
}

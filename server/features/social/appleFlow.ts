import { z } from 'zod'
import type {
  AppleCredential,
  AppleRequest,
  AppleStart,
  SocialOutcome,
} from '#contract/schemas/social'
import { findIdentity } from '#server/features/accounts/queries'
import { defineTicket } from '#server/features/accounts/tickets'
import { MINUTE } from '#server/platform/clock'
import { Refusal } from '#server/platform/errors'
import type { Platform } from '#server/platform/platform'
import { spendRateLimit } from '#server/platform/rateLimits'
import { admit } from './admission'
import { appleSettings, redeemAppleCode, verifyFromApple, type AppleGrant } from './appleClient'
import { IdClaims } from './openId'

const nonceTicket = defineTicket<{ clientId: string }>('Apple nonce', 15 * MINUTE)

const CredentialClaims = IdClaims.extend({ aud: z.string() })
const Subject = IdClaims.pick({ sub: true })

const AccountEvent = Subject.extend({ type: z.string() })
/** Apple documents `events` as an object, and sends it as JSON text. */
const NotificationClaims = z.object({
  events: z.preprocess(
    (events) => (typeof events === 'string' ? (JSON.parse(events) as unknown) : events),
    AccountEvent,
  ),
})

const OUTCOMES = new Map([
  ['consent-revoked', 'revoked' as const],
  ['account-delete', 'deleted' as const],
  ['account-deleted', 'deleted' as const],
])

export async function beginApple(
  platform: Platform,
  { client }: AppleStart,
  network: string,
): Promise<AppleRequest> {
  const { bundleId, servicesId, redirectUri } = appleSettings(platform)
  const clientId = client === 'app' ? bundleId : servicesId
  return platform.write(async (trx) => {
    await spendRateLimit(platform, trx, 'socialSignIns', network)
    return { clientId, redirectUri, nonce: await nonceTicket.issue(platform, trx, { clientId }) }
  })
}

export async function completeApple(
  platform: Platform,
  { identityToken, authorizationCode }: AppleCredential,
): Promise<SocialOutcome> {
  const { sub, aud, nonce } = await verifyFromApple(platform, identityToken, CredentialClaims)
  const request = await platform.write((trx) => nonceTicket.redeem(platform, trx, nonce))
  if (!request) throw new Refusal('sign_in_expired')
  if (request.clientId !== aud) throw new Refusal('sign_in_unverified')

  // The code lasts five minutes, and only its refresh token can revoke access at deletion.
  const tokens = await redeemAppleCode(platform, aud, authorizationCode)
  const owner = await verifyFromApple(platform, tokens.id_token, Subject)
  if (owner.sub !== sub) throw new Refusal('sign_in_unverified')

  const grant: AppleGrant = { clientId: aud, refreshToken: tokens.refresh_token }
  return admit(platform, { provider: 'apple', subject: sub, providerGrant: JSON.stringify(grant) })
}

/** Gives nothing for a person whom we do not know, and for news that asks nothing of us. */
export async function readAppleNotification(platform: Platform, payload: string) {
  const { events } = await verifyFromApple(platform, payload, NotificationClaims, {
    maxTokenAge: '7 days',
  })
  const outcome = OUTCOMES.get(events.type)
  const identity = await findIdentity(platform.db, { provider: 'apple', subject: events.sub })
  return outcome && identity && { outcome, userId: identity.userId }
}

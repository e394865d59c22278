import type { PushToken } from '#contract/schemas/notifications'
import { holdSession } from '#server/features/users/sessions'
import { instant } from '#server/platform/clock'
import type { Db } from '#server/platform/database/database'
import type { Platform } from '#server/platform/platform'
import type { Member } from '#server/platform/viewer'
import { FcmClient, FcmRefusal, type Push } from './fcm'
import { deleteToken, liveTokens, replaceToken } from './queries'

export function registerPhone({ write }: Platform, member: Member, token: PushToken) {
  return write(async (trx) => {
    await holdSession(trx, member.sessionId)
    await replaceToken(trx, member.sessionId, token)
  })
}

/** The keys of the phones that a member is signed in on; none while FCM is not set up. */
export async function phonesOf({ config, clock }: Platform, trx: Db, userId: string) {
  const tokens = config.fcm ? await liveTokens.all(trx, { userId, now: instant(clock) }) : []
  return tokens.map(({ seq }) => seq)
}

/** The sender throws only when trying again later may help. */
export function createPushSender({ config, clock, db, write, log }: Platform) {
  const fcm = config.fcm && new FcmClient(config.fcm, clock)

  return async ({ userId, phone }: { userId: string; phone: number }, push: Push) => {
    // The phone may have signed out, or passed to another account, since the push was queued.
    const tokens = await liveTokens.all(db, { userId, now: instant(clock) })
    const token = tokens.find(({ seq }) => seq === phone)?.token
    if (!token) return
    try {
      await fcm?.send(token, push)
    } catch (err) {
      if (!(err instanceof FcmRefusal)) throw err
      if (err.code === 'UNREGISTERED') await write((trx) => deleteToken(trx, phone))
      else log.error({ err }, 'push refused: check FCM_SERVICE_ACCOUNT and the Firebase project')
    }
  }
}

import { z } from 'zod'
import { findIdentity } from '#server/features/accounts/queries'
import type { Db } from '#server/platform/database/database'
import type { IdentitiesTable } from '#server/platform/database/tables/accounts'
import { defineJob } from '#server/platform/jobs/job'
import type { Platform } from '#server/platform/platform'
import { revokeAppleGrant, type AppleGrant } from './appleClient'
import { callProvider } from './providerCalls'

type Connection = Pick<IdentitiesTable, 'provider' | 'subject' | 'providerGrant'>

const AlreadyUnlinked = z.object({ code: z.literal(-101) })

export const disconnectJob = defineJob<Connection>('disconnect a deleted account’s provider')

/** Google is asked for nothing but an id, so it holds no access to give back. */
export async function scheduleDisconnection(
  trx: Db,
  { provider, subject, providerGrant }: Connection,
) {
  if (provider === 'kakao' || providerGrant) {
    await disconnectJob.enqueue(trx, { provider, subject, providerGrant })
  }
}

export async function disconnect(platform: Platform, connection: Connection): Promise<void> {
  // A late retry must not cut off someone who has signed up again.
  if (await findIdentity(platform.db, connection)) return
  const { subject, providerGrant } = connection
  if (providerGrant) await revokeAppleGrant(platform, JSON.parse(providerGrant) as AppleGrant)
  else await unlinkKakao(platform, subject)
}

/** Every other error is retried: Kakao reports passing faults with status 400 too. */
async function unlinkKakao(platform: Platform, subject: string) {
  const { kakao } = platform.config
  if (!kakao) throw new Error('Kakao is no longer set up')
  const { ok, body } = await callProvider(platform, `${kakao.apiUrl}/v1/user/unlink`, {
    headers: { authorization: `KakaoAK ${kakao.adminKey}` },
    form: { target_id_type: 'user_id', target_id: subject },
  })
  if (!ok && !AlreadyUnlinked.safeParse(body).success) {
    throw new Error(`Kakao did not unlink: ${JSON.stringify(body)}`)
  }
}

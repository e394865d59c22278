import type { Db } from '#server/platform/database/database'

/** In one order, so that of two operators who leave at once the second sees the first gone. */
export function lockOperators(trx: Db) {
  return trx
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'operator')
    .orderBy('id')
    .forUpdate()
    .execute()
}

export function deleteIdentities(trx: Db, userId: string) {
  return trx.deleteFrom('identities').where('userId', '=', userId).returningAll().execute()
}

export async function barIdentity(trx: Db, hash: string) {
  await trx
    .insertInto('barredIdentities')
    .values({ hash })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}

export async function selectInquirySeqs(trx: Db, authorId: string): Promise<number[]> {
  const inquiries = await trx
    .selectFrom('posts')
    .select('seq')
    .where('authorId', '=', authorId)
    .where('feed', '=', 'inquiry')
    .execute()
  return inquiries.map(({ seq }) => seq)
}

/** Rows that nothing else counts or refers to. */
export async function deletePrivateRows(trx: Db, userId: string) {
  for (const table of ['bookmarks', 'notifications', 'idempotencyKeys'] as const) {
    await trx.deleteFrom(table).where('userId', '=', userId).execute()
  }
  for (const side of ['blockerId', 'blockedId'] as const) {
    await trx.deleteFrom('blocks').where(side, '=', userId).execute()
  }
}

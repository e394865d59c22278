import { PURGE_AFTER_DAYS } from '#contract/moderation'
import { erasePostMedia } from '#server/features/media/erasing'
import { DAY, instant } from '#server/platform/clock'
import type { Db } from '#server/platform/database/database'
import type { Platform } from '#server/platform/platform'
import { deleteRows, selectDeletedBefore, type Purgeable } from './queries'

/** Small, so that other writes get their turn in between. */
const BATCH_SIZE = 100

/** Erases for good. Foreign keys take the comments, likes, bookmarks, reports and alerts along. */
export async function purgePosts(trx: Db, seqs: number[]): Promise<void> {
  for (const seq of seqs) await erasePostMedia(trx, seq)
  await deleteRows(trx, 'posts', seqs)
}

export async function purgeDeletedContent(platform: Platform): Promise<void> {
  await purgeDue(platform, 'posts', purgePosts)
  await purgeDue(platform, 'comments', (trx, seqs) => deleteRows(trx, 'comments', seqs))
}

async function purgeDue(
  { db, write, clock }: Platform,
  table: Purgeable,
  erase: (trx: Db, seqs: number[]) => Promise<void>,
) {
  const before = instant(clock, -PURGE_AFTER_DAYS * DAY)
  for (;;) {
    const seqs = await selectDeletedBefore(db, table, before, BATCH_SIZE)
    if (seqs.length === 0) return
    await write((trx) => erase(trx, seqs))
  }
}

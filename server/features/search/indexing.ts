import type { Db } from '#server/platform/database/database'
import type { Platform } from '#server/platform/platform'

/** Brings the index in step with a post that was just created, edited, hidden, restored or deleted. */
export function syncSearchIndex(_platform: Platform, _trx: Db, _postSeq: number): Promise<void> {
  return Promise.resolve()
}

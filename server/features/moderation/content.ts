import type { Db } from '#server/platform/database/database'
import type { Platform } from '#server/platform/platform'
import { selectTargetsWrittenBy } from './queries'
import { changeStatus, lockTarget, type Target } from './targets'

/** Deletes a member's posts, inquiries and comments, and gives them as they were. */
export async function deleteAllWrittenBy(
  platform: Platform,
  trx: Db,
  authorId: string,
): Promise<Target[]> {
  const deleted: Target[] = []
  for (const key of await selectTargetsWrittenBy(trx, authorId)) {
    const target = await lockTarget(trx, key)
    await changeStatus(platform, trx, target, 'deleted')
    deleted.push(target)
  }
  return deleted
}

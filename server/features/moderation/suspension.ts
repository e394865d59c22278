import { REPORTS_TO_HIDE } from '#contract/limits'
import type { NewSuspensions, SuspensionOutcome } from '#contract/schemas/moderation'
import { logAction } from '#server/features/operatorLog/service'
import { instant } from '#server/platform/clock'
import type { Db } from '#server/platform/database/database'
import { found, Refusal } from '#server/platform/errors'
import type { Platform } from '#server/platform/platform'
import type { Member } from '#server/platform/viewer'
import { lockAccounts, updateSuspendedAt } from './accountQueries'
import { deleteAllWrittenBy } from './content'
import {
  recountReports,
  resolveReports,
  selectReportedTargetsOf,
  selectTargetsReportedBy,
} from './queries'
import { isGone, lockTarget, moderate, tellAuthor } from './targets'
import { closeReports } from './verdicts'

/** All or none. It takes deleted accounts too, since their posts and reports outlive them. */
export function suspend(
  platform: Platform,
  operator: Member,
  { userIds, removeContent }: NewSuspensions,
): Promise<SuspensionOutcome> {
  return platform.write(async (trx) => {
    const accounts = await lockAccounts(trx, userIds)
    if (accounts.length < new Set(userIds).size) throw new Refusal('not_found')
    if (accounts.some(({ role }) => role === 'operator')) {
      throw new Refusal('cannot_suspend_operator')
    }

    let removed = 0
    for (const { id: memberId, suspendedAt } of accounts) {
      const entry = { operatorId: operator.id, memberId }
      if (!suspendedAt) {
        await updateSuspendedAt(trx, memberId, instant(platform.clock))
        await logAction(platform, trx, { ...entry, action: 'member_suspended' })
      }
      const count = removeContent ? await removeContentOf(platform, trx, memberId) : 0
      if (count > 0) await logAction(platform, trx, { ...entry, action: 'content_removed' })
      removed += count
    }
    return { removed, restored: await voidReportsBy(platform, trx, userIds) }
  })
}

/** The account can write again. What was removed or voided stays so. */
export function reinstate(platform: Platform, operator: Member, memberId: string): Promise<void> {
  return platform.write(async (trx) => {
    const [account] = await lockAccounts(trx, [memberId])
    if (!found(account).suspendedAt) return
    await updateSuspendedAt(trx, memberId, null)
    await logAction(platform, trx, {
      action: 'member_reinstated',
      operatorId: operator.id,
      memberId,
    })
  })
}

async function removeContentOf(platform: Platform, trx: Db, authorId: string): Promise<number> {
  const removed = await deleteAllWrittenBy(platform, trx, authorId)
  for (const key of await selectReportedTargetsOf(trx, authorId)) {
    await closeReports(platform, trx, await lockTarget(trx, key))
  }
  // One alert for the step, rather than hundreds of pushes.
  const last = removed.at(-1)
  if (last) await tellAuthor(platform, trx, last, 'deleted')
  return removed.length
}

/** Whatever these reports alone had kept hidden comes back. Gives how many did. */
async function voidReportsBy(platform: Platform, trx: Db, reporterIds: string[]): Promise<number> {
  let restored = 0
  for (const key of await selectTargetsReportedBy(trx, reporterIds)) {
    const target = await lockTarget(trx, key)
    await resolveReports(trx, { targetId: key.targetId, reporterIds }, instant(platform.clock))
    const count = await recountReports(trx, target)
    if (target.status === 'hidden' && count < REPORTS_TO_HIDE && !isGone(target)) {
      await moderate(platform, trx, target, 'visible')
      restored++
    }
  }
  return restored
}

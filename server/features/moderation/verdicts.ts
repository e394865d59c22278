import type { Verdict } from '#contract/schemas/moderation'
import type { OperatorAction } from '#contract/schemas/operatorLog'
import { logAction } from '#server/features/operatorLog/service'
import { instant } from '#server/platform/clock'
import type { Db } from '#server/platform/database/database'
import { Refusal } from '#server/platform/errors'
import type { Platform } from '#server/platform/platform'
import type { Member } from '#server/platform/viewer'
import { recountReports, resolveReports } from './queries'
import { findAndLock, isGone, moderate, type Target, type TargetAddress } from './targets'

/** Restores or deletes. Where the status is already that, it only closes the reports. */
export function decide(
  platform: Platform,
  operator: Member,
  address: TargetAddress,
  verdict: Verdict,
): Promise<void> {
  return platform.write(async (trx) => {
    const target = await findAndLock(trx, address)
    const hadReports = await closeReports(platform, trx, target)
    const wasGone = isGone(target)
    if (wasGone && (verdict === 'visible' || !hadReports)) throw new Refusal('not_found')

    const isChange = !wasGone && target.status !== verdict
    if (isChange) await moderate(platform, trx, target, verdict)
    if (!isChange && !hadReports) return
    await logAction(platform, trx, {
      action: isChange ? actionOf(target, verdict) : 'reports_dismissed',
      operatorId: operator.id,
      memberId: target.authorId,
      ...(target.comment ? { commentSeq: target.comment.seq } : { postSeq: target.postSeq }),
    })
  })
}

/** Gives whether any were open. */
export async function closeReports({ clock }: Platform, trx: Db, target: Target): Promise<boolean> {
  const closed = await resolveReports(trx, target, instant(clock))
  await recountReports(trx, target)
  return closed > 0
}

function actionOf({ comment, post }: Target, verdict: Verdict): OperatorAction {
  const kind = comment ? 'comment' : 'post'
  if (verdict === 'visible') return `${kind}_restored`
  return post.feed === 'articles' ? 'article_deleted' : `${kind}_deleted`
}

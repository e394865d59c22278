import { sql, type SqlBool } from 'kysely'
import { ModerationOutcome } from '#contract/schemas/notifications'
import type { Flag } from '#server/platform/database/columns'
import { commentIsAnnouncedTo } from './comments'
import { postIsReadableBy } from './posts'
import type { ViewerParams } from './viewerParams'

// These read the tables `notifications`, `posts`, `comments`, and `users` joined as `recipients`.

const recipient: ViewerParams = {
  viewerId: sql.ref<string>('recipients.id'),
  viewerIsOperator: sql<Flag>`(case when recipients.role = 'operator' then 1 else 0 end)`,
}

export const recipientMayReadPost = postIsReadableBy(recipient)

export const recipientMayReadComment = sql<SqlBool>`(${recipientMayReadPost}
  and ${commentIsAnnouncedTo(recipient)})`

/** An alert about a comment goes when the comment does. An author always learns of moderation. */
export const notificationIsShown = sql<SqlBool>`(
  notifications.kind in (${sql.join(ModerationOutcome.options.map((kind) => sql.lit(kind)))})
  or ${recipientMayReadComment})`

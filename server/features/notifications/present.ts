import { ModerationOutcome, type Notification } from '#contract/schemas/notifications'
import { cleanLine, truncateChars } from '#contract/text'
import { presentAuthor } from '#server/features/users/authors'
import type { NotificationRow } from './queries'

const EXCERPT_CHARS = 120

function excerptOf(body: string) {
  const line = cleanLine(body)
  const start = truncateChars(line, EXCERPT_CHARS)
  return start === line ? line : `${start}…`
}

export function presentNotification(row: NotificationRow): Notification {
  const isOutcome = row.kind in ModerationOutcome.enum
  return {
    id: row.id,
    kind: row.kind,
    postId: row.postId,
    commentId: row.commentId,
    actor: row.authorId && !isOutcome ? presentAuthor(row.authorId, row) : null,
    postTitle: row.postTitle,
    excerpt: row.body && excerptOf(row.body),
    read: row.isRead === 1,
    createdAt: row.createdAt,
  }
}

import type { Comment } from '#contract/schemas/comments'
import { truncateChars } from '#contract/text'
import { presentAuthor } from '#server/features/users/authors'
import type { CommentRow } from './listQueries'

const QUOTE_CHARS = 60

export function presentComment(row: CommentRow, readable: Map<string, CommentRow>): Comment {
  const answered = row.replyToId ? readable.get(row.replyToId) : undefined
  return {
    id: row.id,
    postId: row.postId,
    authorId: row.authorId,
    author: presentAuthor(row.authorId, row),
    body: row.body,
    replyToId: row.replyToId,
    replyTo: answered
      ? {
          author: presentAuthor(answered.authorId, answered),
          excerpt: truncateChars(answered.body, QUOTE_CHARS),
        }
      : null,
    threadId: row.threadId,
    reportCount: row.reportCount,
    status: row.status,
    createdAt: row.createdAt,
  }
}

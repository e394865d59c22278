import type { Db } from '#server/platform/database/database'
import type { Feed } from '#server/platform/database/tables/posts'
import type { Platform } from '#server/platform/platform'

export interface CommentEvent {
  post: { seq: number; id: string; feed: Feed; authorId: string | null }
  comment: { seq: number; id: string; authorId: string }
  /** The author of the comment that this one answers. */
  repliedToId: string | null
}

export function notifyOfComment(
  _platform: Platform,
  _trx: Db,
  _event: CommentEvent,
): Promise<void> {
  return Promise.resolve()
}

export interface ModerationEvent {
  outcome: 'hidden' | 'restored' | 'removed'
  authorId: string
  postSeq: number
  /** Null when the outcome is the post's own. */
  commentSeq: number | null
}

export function notifyOfModeration(
  _platform: Platform,
  _trx: Db,
  _event: ModerationEvent,
): Promise<void> {
  return Promise.resolve()
}

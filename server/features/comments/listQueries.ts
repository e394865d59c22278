import { AUTHOR_COLUMNS } from '#server/features/users/authors'
import type { Db } from '#server/platform/database/database'
import { prepared, type RowOf } from '#server/platform/database/prepared'
import { commentIsReadableBy } from '#server/visibility/comments'
import { postExistsFor, postIsReadableBy } from '#server/visibility/posts'
import type { ViewerAnd, ViewerParams } from '#server/visibility/viewerParams'

function selectReadable(db: Db, viewer: ViewerParams) {
  return db
    .selectFrom('posts')
    .innerJoin('comments', 'comments.postSeq', 'posts.seq')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select([
      'comments.seq',
      'comments.id',
      'posts.id as postId',
      'comments.authorId',
      'comments.body',
      'comments.replyToId',
      'comments.threadId',
      'comments.reportCount',
      'comments.status',
      'comments.createdAt',
      ...AUTHOR_COLUMNS,
    ])
    .where(postIsReadableBy(viewer))
    .where(commentIsReadableBy(viewer))
}

export const commentsByIds = prepared((db, p: ViewerAnd<{ ids: string[] }>) =>
  selectReadable(db, p).where((eb) => eb('comments.id', '=', eb.fn.any(p.ids))),
)

export type CommentRow = RowOf<typeof commentsByIds>

export type Direction = 'later' | 'earlier'

export const commentsOfPost = prepared(
  (db, p: ViewerAnd<{ postId: string; from: number; limit: number }>, direction: Direction) =>
    selectReadable(db, p)
      .where(
        'comments.postSeq',
        '=',
        db.selectFrom('posts').select('seq').where('id', '=', p.postId),
      )
      .where('comments.seq', direction === 'later' ? '>' : '<', p.from)
      .orderBy('comments.seq', direction === 'later' ? 'asc' : 'desc')
      .limit(p.limit),
)

export const ownComments = prepared((db, p: ViewerAnd<{ before: number; limit: number }>) =>
  selectReadable(db, p)
    .select('posts.title as postTitle')
    .where('comments.authorId', '=', p.viewerId)
    .where('comments.seq', '<', p.before)
    .orderBy('comments.seq', 'desc')
    .limit(p.limit),
)

export const existingPost = prepared((db, p: ViewerAnd<{ postId: string }>) =>
  db.selectFrom('posts').select('seq').where('id', '=', p.postId).where(postExistsFor(p)),
)

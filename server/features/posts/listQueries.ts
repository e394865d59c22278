import { sql } from 'kysely'
import { AUTHOR_COLUMNS } from '#server/features/users/authors'
import type { Flag } from '#server/platform/database/columns'
import type { Db } from '#server/platform/database/database'
import { prepared, type Params, type RowOf } from '#server/platform/database/prepared'
import { postExistsFor, postIsListedFor, postIsWithheldFrom } from '#server/visibility/posts'
import type { ViewerParams, ViewerValues } from '#server/visibility/viewerParams'

type With<Values> = Params<ViewerValues & Values>

interface Window {
  before: number
  limit: number
}

function hasMarked(table: 'likes' | 'bookmarks', { viewerId }: ViewerParams) {
  return sql<Flag | null>`(
    select 1 from ${sql.table(table)} where "userId" = ${viewerId} and "postSeq" = posts.seq
  )`
}

/** What `presentPosts` needs. It filters nothing: add a rule from `visibility`. */
export function selectPostRows(db: Db, viewer: ViewerParams) {
  return db
    .selectFrom('posts')
    .leftJoin('users', 'users.id', 'posts.authorId')
    .leftJoin('cities', 'cities.id', 'posts.cityId')
    .leftJoin('media as cover', 'cover.id', 'posts.coverMediaId')
    .select([
      'posts.seq',
      'posts.id',
      'posts.authorId',
      'posts.feed',
      'posts.status',
      'posts.countryCode',
      'posts.cityId',
      'posts.title',
      'posts.excerpt',
      'posts.hashtags',
      'posts.likeCount',
      'posts.commentCount',
      'posts.reportCount',
      'posts.acceptedCommentId',
      'posts.createdAt',
      'posts.updatedAt',
      ...AUTHOR_COLUMNS,
      'cities.nameKo as cityNameKo',
      'cities.nameEn as cityNameEn',
      'cover.id as coverId',
      'cover.kind as coverKind',
      'cover.position as coverPosition',
      'cover.width as coverWidth',
      'cover.height as coverHeight',
      'cover.durationSec as coverDurationSec',
      'cover.posterId as coverPosterId',
      'cover.frameRatio as coverFrameRatio',
      hasMarked('likes', viewer).as('liked'),
      hasMarked('bookmarks', viewer).as('bookmarked'),
    ])
}

function selectListed(db: Db, viewer: ViewerParams) {
  return selectPostRows(db, viewer).where(postIsListedFor(viewer))
}

export const postsByIds = prepared((db, p: With<{ ids: string[] }>) =>
  selectListed(db, p).where((eb) => eb('posts.id', '=', eb.fn.any(p.ids))),
)

export type PostRow = RowOf<typeof postsByIds>

export const postsBySeqs = prepared((db, p: With<{ seqs: number[] }>) =>
  selectListed(db, p).where((eb) => eb('posts.seq', '=', eb.fn.any(p.seqs))),
)

export const wholePost = prepared((db, p: With<{ id: string }>) =>
  selectPostRows(db, p)
    .select(['posts.body', postIsWithheldFrom(p).as('isWithheld')])
    .where('posts.id', '=', p.id)
    .where(postExistsFor(p)),
)

export const ownPosts = prepared((db, p: With<Window>) =>
  selectListed(db, p)
    .where('posts.authorId', '=', p.viewerId)
    .where('posts.seq', '<', p.before)
    .orderBy('posts.seq', 'desc')
    .limit(p.limit),
)

export const bookmarkedPosts = prepared((db, p: With<Window>) =>
  selectListed(db, p)
    .innerJoin('bookmarks', 'bookmarks.postSeq', 'posts.seq')
    .select('bookmarks.seq as bookmarkSeq')
    .where('bookmarks.userId', '=', p.viewerId)
    .where('bookmarks.seq', '<', p.before)
    .orderBy('bookmarks.seq', 'desc')
    .limit(p.limit),
)

export interface BoardShape {
  feed: 'places' | 'free' | 'inquiry'
  /** The column that must equal `within`. */
  narrowBy: 'countryCode' | 'cityId' | 'authorId' | null
  /** The likes order takes two runs: SQLite would scan all ties to seek by likes and key at once. */
  run: 'newest' | 'equallyLiked' | 'lessLiked'
  unanswered: boolean
}

interface BoardValues extends Window {
  within: string
  likes: number
  startedAt: string
}

// The feed and the filter are literals, or the database could not choose their partial index.
export const boardPosts = prepared((db, p: With<BoardValues>, shape: BoardShape) => {
  let query = selectListed(db, p).limit(p.limit)
  if (shape.narrowBy !== 'cityId') query = query.where('posts.feed', '=', sql.lit(shape.feed))
  if (shape.narrowBy) query = query.where(`posts.${shape.narrowBy}`, '=', p.within)
  if (shape.unanswered) query = query.where('posts.answerCount', '=', sql.lit(0))
  if (shape.run === 'newest') {
    return query.where('posts.seq', '<', p.before).orderBy('posts.seq', 'desc')
  }

  // A post that lost a like since the first page may have been shown higher up already.
  query = query.where(sql<boolean>`(
    posts."unlikedAt" is null or posts."unlikedAt" < ${p.startedAt}
    or (posts."peakLikeCount", posts.seq) < (${p.likes}, ${p.before})
  )`)
  return shape.run === 'equallyLiked'
    ? query
        .where('posts.likeCount', '=', p.likes)
        .where('posts.seq', '<', p.before)
        .orderBy('posts.seq', 'desc')
    : query
        .where('posts.likeCount', '<', p.likes)
        .orderBy('posts.likeCount', 'desc')
        .orderBy('posts.seq', 'desc')
})

export const articleDetails = prepared((db, p: Params<{ seqs: number[] }>) =>
  db
    .selectFrom('articles')
    .innerJoin('posts', 'posts.seq', 'articles.postSeq')
    .select(['postSeq', 'body', 'titleEn', 'bodyEn', 'pinned', 'topic'])
    .where((eb) => eb('postSeq', '=', eb.fn.any(p.seqs))),
)

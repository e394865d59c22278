import { sql } from 'kysely'
import type { Db } from '#server/platform/database/database'
import { prepared, type Params, type RowOf } from '#server/platform/database/prepared'
import { postIsListedFor } from '#server/visibility/posts'
import type { ViewerValues } from '#server/visibility/viewerParams'
import { engineOf } from './engineQueries'

const titleEn = sql<string | null>`case when posts.feed = 'articles'
  then (select "titleEn" from articles where articles."postSeq" = posts.seq)
end`.as('titleEn')

const SEARCHABLE = ['posts.seq', 'posts.title', titleEn, 'posts.hashtags'] as const

type CandidateParams = Params<ViewerValues & { match: string; before: number; limit: number }>

function selectCandidates(db: Db, p: CandidateParams) {
  return engineOf(db)
    .selectMatches(db, p)
    .select(SEARCHABLE)
    .where(postIsListedFor(p))
    .limit(p.limit)
}

/** Newest first. */
export const candidatePosts = prepared(selectCandidates)

export const candidateQuestions = prepared((db, p: CandidateParams) =>
  selectCandidates(db, p)
    .select(['posts.id', 'posts.countryCode', 'posts.acceptedCommentId'])
    .where('posts.feed', '<>', 'articles'),
)

function selectSources(db: Db) {
  return db
    .selectFrom('posts')
    .select([...SEARCHABLE, 'id', 'feed', 'status', 'countryCode', 'createdAt'])
}

export const sourceBySeq = prepared((db, p: Params<{ seq: number }>) =>
  selectSources(db).where('seq', '=', p.seq),
)

export type SourcePost = RowOf<typeof sourceBySeq>

export const sourcesByIds = prepared((db, p: Params<{ ids: string[] }>) =>
  selectSources(db).where((eb) => eb('id', '=', eb.fn.any(p.ids))),
)

/** Inside a transaction, these cannot be edited or hidden until it ends. */
export const sourcesAfter = prepared((db, p: Params<{ after: number; limit: number }>) =>
  selectSources(db).where('seq', '>', p.after).orderBy('seq').limit(p.limit).forShare(),
)

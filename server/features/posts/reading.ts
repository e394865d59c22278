import { z } from 'zod'
import { Instant, type Page, type PageQuery } from '#contract/schemas/common'
import type { BoardQuery, HiddenPost, Post } from '#contract/schemas/posts'
import { listPostMedia } from '#server/features/media/service'
import { requireCountry } from '#server/features/places/service'
import { instant } from '#server/platform/clock'
import { found, Refusal } from '#server/platform/errors'
import { decodeCursor, MAX_SEQ, newestFirst, Seq, toPage } from '#server/platform/paging'
import type { Platform } from '#server/platform/platform'
import type { Viewer } from '#server/platform/viewer'
import { isPublic } from '#server/visibility/posts'
import { viewerValues } from '#server/visibility/viewerParams'
import {
  boardPosts,
  bookmarkedPosts,
  ownPosts,
  postsByIds,
  postsBySeqs,
  wholePost,
  type BoardShape,
  type PostRow,
} from './listQueries'
import { presentPosts } from './present'

/** The last post's key and likes, and when the first page was read. */
const BoardPosition = z.tuple([Seq, Seq, Instant])

const RUNS = { new: ['newest'], likes: ['equallyLiked', 'lessLiked'] } as const

export async function listBoard(
  platform: Platform,
  viewer: Viewer,
  query: BoardQuery,
): Promise<Page<Post>> {
  const { sort, unanswered, limit, cursor } = query
  const { feed, narrowBy, within } = boardOf(viewer, query)
  const [before, likes, startedAt] = decodeCursor(BoardPosition, cursor) ?? [
    MAX_SEQ,
    MAX_SEQ,
    instant(platform.clock),
  ]
  const values = { ...viewerValues(viewer), within, before, likes, startedAt }
  const rows: PostRow[] = []
  for (const run of RUNS[sort]) {
    const wanted = limit + 1 - rows.length
    if (wanted === 0) break
    rows.push(
      ...(await boardPosts.all(
        platform.db,
        { ...values, limit: wanted },
        { feed, narrowBy, run, unanswered },
      )),
    )
  }
  return presentPage(
    platform,
    toPage(rows, limit, (last) => [last.seq, last.likeCount, startedAt]),
  )
}

function boardOf(
  viewer: Viewer,
  { scope, cityId }: BoardQuery,
): Pick<BoardShape, 'feed' | 'narrowBy'> & { within: string } {
  if (scope === 'free') return { feed: 'free', narrowBy: null, within: '' }
  if (scope === 'inquiry') {
    if (!viewer) throw new Refusal('sign_in_required')
    // Visibility would filter these too, but only by walking past everyone else's.
    return {
      feed: 'inquiry',
      narrowBy: viewer.role === 'operator' ? null : 'authorId',
      within: viewer.id,
    }
  }
  if (cityId) return { feed: 'places', narrowBy: 'cityId', within: cityId }
  if (scope === 'all') return { feed: 'places', narrowBy: null, within: '' }
  return { feed: 'places', narrowBy: 'countryCode', within: requireCountry(scope, 'scope') }
}

/** In the order asked for, less those that the viewer may not list. */
export async function listPostsByIds(platform: Platform, viewer: Viewer, ids: string[]) {
  const rows = await postsByIds.all(platform.db, { ...viewerValues(viewer), ids })
  return presentPosts(
    platform,
    rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)),
  )
}

export async function listPostsBySeqs(platform: Platform, viewer: Viewer, seqs: number[]) {
  const rows = await postsBySeqs.all(platform.db, { ...viewerValues(viewer), seqs })
  return presentPosts(
    platform,
    rows.sort((a, b) => seqs.indexOf(a.seq) - seqs.indexOf(b.seq)),
  )
}

export async function listOwnPosts(platform: Platform, viewer: Viewer, query: PageQuery) {
  const page = await newestFirst(query, (window) =>
    ownPosts.all(platform.db, { ...viewerValues(viewer), ...window }),
  )
  return presentPage(platform, page)
}

export async function listBookmarks(
  platform: Platform,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
) {
  const window = { before: decodeCursor(Seq, cursor) ?? MAX_SEQ, limit: limit + 1 }
  const rows = await bookmarkedPosts.all(platform.db, { ...viewerValues(viewer), ...window })
  return presentPage(
    platform,
    toPage(rows, limit, (last) => last.bookmarkSeq),
  )
}

export async function presentPage(
  platform: Platform,
  { items, nextCursor }: Page<PostRow>,
): Promise<Page<Post>> {
  return { items: await presentPosts(platform, items), nextCursor }
}

/** The whole post, or only that it is hidden. */
export async function getPost(
  platform: Platform,
  viewer: Viewer,
  id: string,
): Promise<Post | HiddenPost> {
  const row = found(await wholePost.first(platform.db, { ...viewerValues(viewer), id }))
  if (row.isWithheld) return { id, status: 'hidden' }
  const [post] = await presentPosts(platform, [row])
  const media = row.coverId ? await listPostMedia(platform, row.seq, isPublic(row)) : []
  return { ...found(post), body: row.body, media }
}

export function isWithheld(post: Post | HiddenPost): post is HiddenPost {
  return !('title' in post)
}

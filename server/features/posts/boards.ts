import { z } from 'zod'
import { Instant } from '#contract/schemas/common'
import type { BoardQuery } from '#contract/schemas/posts'
import { requireCountry } from '#server/features/places/service'
import { instant } from '#server/platform/clock'
import type { Db } from '#server/platform/database/database'
import { Refusal } from '#server/platform/errors'
import { decodeCursor, MAX_SEQ, Seq, toPage } from '#server/platform/paging'
import type { Platform } from '#server/platform/platform'
import type { Viewer } from '#server/platform/viewer'
import { viewerValues, type ViewerValues } from '#server/visibility/viewerParams'
import { boardRows, boardStamps, type BoardShape, type BoardValues } from './boardQueries'
import { presentPage } from './reading'
import { renderStamped } from './rowCache'

/** The last post's key and likes, and when the first page was read. */
const BoardPosition = z.tuple([Seq, Seq, Instant])

const RUNS = { new: ['newest'], likes: ['equallyLiked', 'lessLiked'] } as const

type Load<Row> = (db: Db, values: ViewerValues & BoardValues, shape: BoardShape) => Promise<Row[]>

/** Everyone reads first pages, so their rows are cached. Later pages would only push those out. */
export async function listBoard(platform: Platform, viewer: Viewer, query: BoardQuery) {
  if (query.cursor)
    return presentPage(platform, await readBoard(platform, viewer, query, boardRows.all))
  const { items, nextCursor } = await readBoard(platform, viewer, query, boardStamps.all)
  return { items: await renderStamped(platform, viewer, items), nextCursor }
}

async function readBoard<Row extends { seq: number; likeCount: number }>(
  { db, clock }: Platform,
  viewer: Viewer,
  query: BoardQuery,
  load: Load<Row>,
) {
  const { sort, unanswered, limit, cursor } = query
  const { feed, narrowBy, within } = boardOf(viewer, query)
  const [before, likes, startedAt] = decodeCursor(BoardPosition, cursor) ?? [
    MAX_SEQ,
    MAX_SEQ,
    instant(clock),
  ]
  const rows: Row[] = []
  for (const run of RUNS[sort]) {
    if (rows.length > limit) break
    const values = {
      within,
      before,
      likes,
      startedAt,
      limit: limit + 1 - rows.length,
      ...viewerValues(viewer),
    }
    rows.push(...(await load(db, values, { feed, narrowBy, run, unanswered })))
  }
  return toPage(rows, limit, (last) => [last.seq, last.likeCount, startedAt])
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

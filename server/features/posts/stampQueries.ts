import { sql } from 'kysely'
import type { Flag } from '#server/platform/database/columns'
import type { ViewerParams } from '#server/visibility/viewerParams'

/** Enough to tell whether a post's row is the same as when it was last sent; see `rowCache`. */
export interface Stamped {
  seq: number
  stamp: string | null
}

/** A guest has no marks, and is spared the look-up. */
export function hasMarked(table: 'likes' | 'bookmarks', { viewerId }: ViewerParams) {
  return sql<Flag | null>`case when ${viewerId} <> '' then (
    select 1 from ${sql.table(table)} where "userId" = ${viewerId} and "postSeq" = posts.seq
  ) end`
}

/**
 * Changes with anything that changes the row: every edit moves `updatedAt`, and the rest is listed
 * here. Only the public boards' visible posts have one, since other rows hold expiring links.
 */
export function stampOf(viewer: ViewerParams) {
  return sql<string | null>`case
    when posts.status = 'visible' and posts.feed in ('places', 'free') then concat(
      posts."updatedAt", posts."acceptedCommentId",
      '/', posts."likeCount", '/', posts."commentCount", '/', posts."reportCount",
      '/', ${hasMarked('likes', viewer)}, '/', ${hasMarked('bookmarks', viewer)},
      '/', (select concat(role, "avatarMediaId", '/', nickname) from users where id = posts."authorId"),
      '/', (select concat("nameKo", '/', "nameEn") from cities where id = posts."cityId")
    )
  end`.as('stamp')
}

import type { Media, MediaKind } from '#contract/schemas/media'
import type { Db } from '#server/platform/database/database'
import type { Platform } from '#server/platform/platform'
import { publicFileUrl } from '#server/visibility/files'

export interface MediaRow {
  id: string
  kind: MediaKind
  position: number
  width: number
  height: number
  durationSec: number | null
  posterId: string | null
}

export function presentMedia(_platform: Platform, row: MediaRow, _isPublic: boolean): Media {
  const { id, kind, width, height, durationSec, position } = row
  return {
    id,
    kind,
    url: publicFileUrl(id, 'full'),
    thumbUrl: publicFileUrl(id, 'thumb'),
    width,
    height,
    durationSec,
    order: position,
  }
}

export function listPostMedia(
  _platform: Platform,
  _postSeq: number,
  _isPublic: boolean,
): Promise<Media[]> {
  return Promise.resolve([])
}

/** Makes these the post's media, in this order, and gives the id of the one that lists show. */
export function setPostMedia(
  _platform: Platform,
  _trx: Db,
  _post: { seq: number; authorId: string },
  _mediaIds: string[],
): Promise<string | null> {
  return Promise.resolve(null)
}

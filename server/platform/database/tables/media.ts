import type { MediaKind } from '#contract/schemas/media'

export interface MediaTables {
  media: {
    id: string
    ownerId: string
    kind: MediaKind
    postSeq: number | null
    position: number
    width: number
    height: number
    durationSec: number | null
    posterId: string | null
    createdAt: string
  }
}

import { z } from 'zod'
import { Id } from './common'

export const MediaKind = z.enum(['image', 'video'])
export type MediaKind = z.infer<typeof MediaKind>

export const Media = z.object({
  id: Id,
  kind: MediaKind,
  url: z.string(),
  thumbUrl: z.string().nullable(),
  width: z.int(),
  height: z.int(),
  durationSec: z.number().nullable(),
  order: z.int(),
})
export type Media = z.infer<typeof Media>

import { z } from 'zod'
import { TEXT_LIMITS } from '../limits'
import { Id, Instant, line } from './common'

export const NewBannedWord = z.object({ word: line(TEXT_LIMITS.bannedWord) })

export const BannedWord = z.object({ id: Id, word: z.string(), createdAt: Instant })
export type BannedWord = z.infer<typeof BannedWord>

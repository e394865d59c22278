import { z } from 'zod'
import { Id, Instant } from './common'
import { Author } from './users'

export const BlockTarget = z.object({ userId: Id })

export const BlockedUser = Author.extend({ blockedAt: Instant })
export type BlockedUser = z.infer<typeof BlockedUser>

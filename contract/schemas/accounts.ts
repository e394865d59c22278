import { z } from 'zod'
import { LANGUAGES } from '../languages'
import { Id, Instant } from './common'
import { Role } from './users'

/** The signed-in member's own profile. */
export const User = z.object({
  id: Id,
  nickname: z.string(),
  role: Role,
  email: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  birthYear: z.int(),
  notifyComments: z.boolean(),
  language: z.enum(LANGUAGES),
  suspended: z.boolean(),
  createdAt: Instant,
})
export type User = z.infer<typeof User>

export const Session = z.object({ token: z.string(), user: User })
export type Session = z.infer<typeof Session>

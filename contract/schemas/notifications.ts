import { z } from 'zod'
import { MAX_UNREAD_COUNT } from '../notifications'
import { Id, Instant } from './common'
import { Author } from './users'

export const ModerationOutcome = z.enum(['hidden', 'restored', 'removed'])
export type ModerationOutcome = z.infer<typeof ModerationOutcome>

export const NotificationKind = z.enum([
  'comment',
  'reply',
  'inquiry_answer',
  ...ModerationOutcome.options,
])
export type NotificationKind = z.infer<typeof NotificationKind>

export const Notification = z.object({
  id: Id,
  kind: NotificationKind,
  postId: Id,
  commentId: Id.nullable().describe('Null when a moderation outcome is about the post itself'),
  actor: Author.nullable().describe('Who commented; null for a moderation outcome'),
  postTitle: z.string().nullable().describe('Null when the reader may no longer see the post'),
  excerpt: z.string().nullable().describe('The start of the comment, while the reader may see it'),
  read: z.boolean(),
  createdAt: Instant,
})
export type Notification = z.infer<typeof Notification>

export const UnreadCount = z.object({ count: z.int().max(MAX_UNREAD_COUNT) })
export type UnreadCount = z.infer<typeof UnreadCount>

export const PushToken = z.object({
  token: z.string().regex(/^[\x21-\x7e]{1,1024}$/),
  platform: z.enum(['ios', 'android']),
})
export type PushToken = z.infer<typeof PushToken>

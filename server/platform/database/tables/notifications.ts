import type { Generated } from 'kysely'
import type { NotificationKind, PushToken } from '#contract/schemas/notifications'
import type { Flag } from '../columns'

export interface NotificationTables {
  /** Holds no text, so an alert can never show more than its post and comment still may. */
  notifications: {
    seq: Generated<number>
    id: string
    userId: string
    kind: NotificationKind
    postSeq: number
    commentSeq: number | null
    isRead: Generated<Flag>
    createdAt: string
  }
  /** A token belongs to the session that registered it last, and ends with it. */
  pushTokens: PushToken & { seq: Generated<number>; sessionId: string }
}

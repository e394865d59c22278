export const IDEMPOTENCY_HEADER = 'idempotency-key'

/** Set on a public answer whose token has ended: the caller was served as a guest. */
export const SESSION_EXPIRED_HEADER = 'x-session-expired'

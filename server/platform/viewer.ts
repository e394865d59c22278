import type { Role } from '#contract/schemas/users'

export interface Member {
  id: string
  role: Role
  isSuspended: boolean
  /** The hash of the token that this request came with. */
  sessionId: string
}

/** Whoever is looking; null is a guest. */
export type Viewer = Pick<Member, 'id' | 'role'> | null

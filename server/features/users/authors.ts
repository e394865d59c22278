import type { Author, Role } from '#contract/schemas/users'
import { publicFileUrl } from '#server/visibility/files'

export const DELETED_NICKNAME = 'Deleted user'

/** For a query that joins the author as `users`. */
export const AUTHOR_COLUMNS = [
  'users.nickname',
  'users.avatarMediaId',
  'users.role',
  'users.deletedAt as authorDeletedAt',
] as const

export interface AuthorRow {
  nickname: string | null
  avatarMediaId: string | null
  role: Role | null
  authorDeletedAt: string | null
}

export function presentAuthor(id: string, row: AuthorRow): Author {
  return {
    id,
    nickname: row.nickname ?? DELETED_NICKNAME,
    avatarUrl: row.avatarMediaId && publicFileUrl(row.avatarMediaId, 'thumb'),
    isOperator: row.role === 'operator',
    isDeleted: row.authorDeletedAt !== null,
  }
}

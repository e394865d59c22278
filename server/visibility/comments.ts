import { sql, type SqlBool } from 'kysely'
import { isAuthorOrOperator, isNotBlocked, type ViewerParams } from './viewerParams'

/**
 * The viewer may read this comment, provided that they may read its post. The query joins that
 * post as `posts`.
 */
export function commentIsReadableBy(viewer: ViewerParams, table = 'comments') {
  const status = sql.ref(`${table}.status`)
  const author = `${table}.authorId`
  return sql<SqlBool>`(${status} = 'visible'
    or (${status} = 'hidden' and ${isAuthorOrOperator(viewer, author)}))
    and ${isNotBlocked(viewer, author)}`
}

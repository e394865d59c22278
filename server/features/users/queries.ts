import type { Db } from '#server/platform/database/database'

export async function hasMembers(db: Db): Promise<boolean> {
  return !!(await db.selectFrom('users').select('id').limit(1).executeTakeFirst())
}

export async function hasOperator(db: Db): Promise<boolean> {
  const operators = db.selectFrom('users').select('id').where('role', '=', 'operator')
  return !!(await operators.limit(1).executeTakeFirst())
}

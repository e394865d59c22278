import { sql } from 'kysely'
import type { Db } from './database'
import { dialectOf } from './dialectOf'

/**
 * Rows loaded with their keys leave PostgreSQL's key counters and planner statistics behind.
 * SQLite moves its counters itself, and plans these queries best without statistics.
 */
export async function afterBulkLoad(trx: Db): Promise<void> {
  if (dialectOf(trx) === 'sqlite') return
  const { rows } = await sql<{ name: string }>`
    select table_name as name from information_schema.columns
    where table_schema = current_schema() and column_name = 'seq' and is_identity = 'YES'
  `.execute(trx)
  for (const { name } of rows) {
    await sql`
      select setval(pg_get_serial_sequence(quote_ident(${name}), 'seq'), max(seq)) from ${sql.table(name)}
    `.execute(trx)
  }
  await sql`analyze`.execute(trx)
}

import { sql } from 'kysely'
import type { Database } from './database'

/**
 * Clears the copies of erased rows that SQLite keeps in its log. Gives false while a reader, such as
 * a backup, still needs them. PostgreSQL's autovacuum does the like in its own time.
 */
export async function scrubErasedRows({ dialect, db }: Database): Promise<boolean> {
  if (dialect !== 'sqlite') return true
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db)
  return rows[0]?.busy === 0
}

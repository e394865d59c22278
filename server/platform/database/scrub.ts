import { sql } from 'kysely'
import type { Database, Db } from './database'
import { dialectOf } from './dialectOf'

interface Checkpoint {
  busy: number
  log: number
  checkpointed: number
}

/**
 * Clears the copies of erased rows that SQLite keeps in its log. Gives false while a reader, such as
 * a backup, still needs them. PostgreSQL's autovacuum does the like in its own time.
 */
export async function scrubErasedRows({ db }: Database): Promise<boolean> {
  if (dialectOf(db) !== 'sqlite') return true
  // Truncating waits for readers and holds up the whole process, so first see whether there are any.
  return (await checkpoint(db, 'passive')) && checkpoint(db, 'truncate')
}

async function checkpoint(db: Db, mode: 'passive' | 'truncate'): Promise<boolean> {
  const statement = sql<Checkpoint>`pragma wal_checkpoint(${sql.raw(mode)})`
  const { rows } = await statement.execute(db)
  return rows.every(({ busy, log, checkpointed }) => !busy && checkpointed === log)
}

import { createRequire } from 'node:module'
import type BetterSqlite from 'better-sqlite3'
import { Kysely } from 'kysely'
import { CommandError } from '../errors'
import type { Database } from './database'
import { groupCommits } from './groupCommits'
import { PortableSqliteDialect } from './sqliteDialect'
import { withStatementCache } from './sqliteStatements'
import type { Tables } from './tables'

export function openSqlite(file: string): Database {
  const connection = connectSqlite(file)
  connection.pragma('journal_mode = WAL')
  // Not kept in the file: without it a reopened database skips most syncs.
  connection.pragma('synchronous = FULL')
  connection.pragma('foreign_keys = ON')
  connection.pragma('temp_store = MEMORY')
  // Erased text would otherwise stay readable in the file's free pages.
  connection.pragma('secure_delete = ON')
  const dialect = new PortableSqliteDialect({ database: withStatementCache(connection) })
  const db = new Kysely<Tables>({ dialect })
  return { db, write: groupCommits(db) }
}

/** Version 13 crashes on Node 20 and version 12 on recent Node 24, so both are installed. */
export function connectSqlite(file: string, options?: BetterSqlite.Options): BetterSqlite.Database {
  const name = process.versions.node.startsWith('20.') ? 'better-sqlite3-node20' : 'better-sqlite3'
  let Sqlite: typeof BetterSqlite
  try {
    Sqlite = createRequire(import.meta.url)(name) as typeof BetterSqlite
    new Sqlite(':memory:').close()
  } catch (cause) {
    throw new CommandError(
      `The package ${name} could not be loaded. Install Python 3, make and a C++ compiler, then ` +
        'install again with install scripts allowed; or set DATABASE_URL to use PostgreSQL.',
      { cause },
    )
  }
  return new Sqlite(file, options)
}

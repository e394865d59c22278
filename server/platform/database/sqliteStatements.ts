import type BetterSqlite from 'better-sqlite3'
import type { SqliteDatabase, SqliteStatement } from 'kysely'

const MAX_CACHED_STATEMENTS = 500

/** Kysely would prepare every statement anew on each run. */
export function withStatementCache(connection: BetterSqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>()
  return {
    prepare(sql) {
      let statement = statements.get(sql)
      if (!statement) {
        if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear()
        statement = withQuickRows(connection.prepare(sql))
        statements.set(sql, statement)
      }
      return statement
    },
    close: () => void connection.close(),
    get inTransaction() {
      return connection.inTransaction
    },
  }
}

/** The binding takes twice as long to make a row object as JavaScript does from a row array. */
function withQuickRows(statement: BetterSqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement
  const names = statement.columns().map(({ name }) => name)
  // Copied once, since V8 stores an object that grew key by key as a slow dictionary.
  const emptyRow = { ...Object.fromEntries<unknown>(names.map((name) => [name, null])) }

  function toRow(values: unknown[]) {
    const row = { ...emptyRow }
    names.forEach((name, index) => {
      if (values[index] !== null) row[name] = values[index]
    })
    return row
  }

  return {
    reader: true,
    all: (parameters) => (statement.raw(true).all(parameters) as unknown[][]).map(toRow),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
    run: (parameters) => statement.run(parameters),
  }
}

import { CompiledQuery, type Insertable } from 'kysely'
import type { Db } from './database'
import type { Tables } from './tables'

const ROWS_PER_STATEMENT = 200

/** Bulk-loads rows that all have the same columns. Their statement is built once per call. */
export async function insertMany<Name extends keyof Tables>(
  trx: Db,
  table: Name,
  rows: Insertable<Tables[Name]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {})
  const statements = new Map<number, string>()
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT)
    const statement =
      statements.get(batch.length) ?? trx.insertInto(table).values(batch).compile().sql
    statements.set(batch.length, statement)
    const values = batch.flatMap((row: Record<string, unknown>) => columns.map((name) => row[name]))
    await trx.executeQuery(CompiledQuery.raw(statement, values))
  }
}

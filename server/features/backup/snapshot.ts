import type { Insertable } from 'kysely'
import { storedKeys } from '#server/features/media/files'
import { rebuildSearchIndex } from '#server/features/search/indexing'
import { hasMembers } from '#server/features/users/queries'
import type { Config } from '#server/platform/config/config'
import { afterBulkLoad } from '#server/platform/database/afterBulkLoad'
import type { Db } from '#server/platform/database/database'
import { insertMany } from '#server/platform/database/insertMany'
import { CURRENT_FORMAT, migrate } from '#server/platform/database/migrate'
import type { Tables } from '#server/platform/database/tables'
import { CommandError } from '#server/platform/errors'
import { openPlatform, type Platform } from '#server/platform/platform'
import type { FileContent } from '#server/platform/storage/storage'
import { COPIED_TABLES, type CopiedTable } from './tables'

export type Part =
  | { table: CopiedTable; rows: Insertable<Tables[CopiedTable]>[] }
  | { key: string; content: FileContent }

/** A whole install, whichever database and store it is in: its rows, then its files. */
export interface Snapshot {
  format: string
  tables: CopiedTable[]
  parts: AsyncIterable<Part>
}

const ROWS_PER_PART = 2000

/** Reads the database as it is at one moment, holding up no server that writes to it. */
export function takeSnapshot(platform: Platform, { withFiles = true } = {}): Snapshot {
  async function* parts(): AsyncGenerator<Part> {
    const transaction = platform.db
      .startTransaction()
      .setAccessMode('read only')
      .setIsolationLevel('repeatable read')
    const trx = await transaction.execute()
    try {
      for (const table of COPIED_TABLES) yield* tableParts(trx, table)
      if (withFiles) yield* fileParts(platform, trx)
    } finally {
      await trx.rollback().execute()
    }
  }
  return { format: CURRENT_FORMAT, tables: COPIED_TABLES, parts: parts() }
}

async function* tableParts(trx: Db, table: CopiedTable): AsyncGenerator<Part> {
  const rows = []
  for await (const row of trx.selectFrom(table).selectAll().stream(ROWS_PER_PART)) {
    if (rows.push(row) === ROWS_PER_PART) yield { table, rows: rows.splice(0) }
  }
  yield { table, rows }
}

async function* fileParts({ storage, log }: Platform, trx: Db): AsyncGenerator<Part> {
  for await (const key of storedKeys(trx)) {
    const content = await storage.get(key)
    if (content) yield { key, content }
    else log.warn({ key }, 'left out a file that is no longer in storage')
  }
}

/** Fills an install that has no members. If anything fails, its database stays as it was. */
export async function loadSnapshot(
  config: Config,
  { format, tables, parts }: Snapshot,
): Promise<void> {
  const target = await openPlatform(config, { format })
  try {
    await target.db.transaction().execute(async (trx) => {
      if (await hasMembers(trx)) {
        throw new CommandError(
          'The destination already has members, so nothing was changed. Use an empty one.',
        )
      }
      for (const table of tables.toReversed()) await trx.deleteFrom(table).execute()
      for await (const part of parts) {
        if ('table' in part) await insertMany(trx, part.table, part.rows)
        else await target.storage.put(part.key, part.content)
      }
      await afterBulkLoad(trx)
    })
    await migrate(target.db)
    await rebuildSearchIndex(target)
  } finally {
    await target.db.destroy()
  }
}

import { pino, type Logger } from 'pino'
import { systemClock, type Clock } from './clock'
import type { Config } from './config/config'
import { openDatabase, type Database } from './database/database'
import { CURRENT_FORMAT, migrate } from './database/migrate'
import { CommandError } from './errors'
import { loadSigningKey } from './secrets'
import { createStorage, type Storage } from './storage/storage'

/** All that a feature needs from outside. Services take it as their first argument. */
export interface Platform extends Database {
  config: Config
  clock: Clock
  log: Logger
  storage: Storage
  signingKey: string
}

export async function openPlatform(
  config: Config,
  { clock = systemClock, format = CURRENT_FORMAT } = {},
): Promise<Platform> {
  const log = pino({ level: config.logLevel })
  let database: Database | undefined
  try {
    database = await openDatabase(config, log)
    await migrate(database.db, format)
    const signingKey = await loadSigningKey(database.db)
    return { ...database, config, clock, log, signingKey, storage: createStorage(config) }
  } catch (error) {
    await database?.db.destroy()
    throw withSettingAtFault(error, config)
  }
}

/** The system and the databases give their refusals a code. A fault of ours keeps its stack trace. */
function withSettingAtFault(error: unknown, { databaseUrl, dataDir }: Config): unknown {
  if (!(error instanceof Error && 'code' in error)) return error
  const setting = databaseUrl && !('path' in error) ? 'its address' : `DATA_DIR (${dataDir})`
  const reason = error.message || String(error.code)
  return new CommandError(`The database cannot be opened: ${reason}. Check ${setting}.`)
}

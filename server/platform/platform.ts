import { pino, type Logger } from 'pino'
import { systemClock, type Clock } from './clock'
import type { Config } from './config/config'
import { openDatabase, type Database } from './database/database'
import { CURRENT_FORMAT, migrate } from './database/migrate'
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
  const database = await openDatabase(config, log)
  try {
    await migrate(database.db, format)
    const signingKey = await loadSigningKey(database.db)
    return { ...database, config, clock, log, signingKey, storage: createStorage(config) }
  } catch (error) {
    await database.db.destroy()
    throw error
  }
}

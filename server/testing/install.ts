import { onTestFinished } from 'vitest'
import { createPostgresDatabase } from './databases'
import { spawnServer } from './process'
import { temporaryFolder, usesPostgres } from './server'

/** The settings of a new, empty install, on this run's database unless told otherwise. */
export async function newInstall({ onPostgres = usesPostgres } = {}) {
  const settings = { DATA_DIR: temporaryFolder() }
  if (!onPostgres) return settings
  const { url, drop } = await createPostgresDatabase()
  onTestFinished(drop)
  return { ...settings, DATABASE_URL: url }
}

/** Serves an install from a process of its own until the test ends. */
export async function serve(settings: object) {
  const server = await spawnServer(settings)
  onTestFinished(() => server.stop())
  return server
}

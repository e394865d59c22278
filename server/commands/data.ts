import { existsSync } from 'node:fs'
import { dirname, join } from 'node:path'
import type { Command } from 'commander'
import { loadSnapshot, takeSnapshot } from '#server/features/backup/snapshot'
import { loadConfig } from '#server/platform/config/config'
import { PostgresUrl } from '#server/platform/config/core'
import { CommandError } from '#server/platform/errors'
import { createStorage } from '#server/platform/storage/storage'
import { withExistingInstall } from './withPlatform'

const loadArchive = () => import('#server/features/backup/archive')

export function addDataCommands(program: Command) {
  program
    .command('backup <file>')
    .description('save the database and media; the server may keep running')
    .action(backUp)
  program
    .command('restore <file>')
    .description('load a backup into an install that has no members')
    .action(restore)
  program
    .command('copy-to <postgres-url>')
    .description('copy the embedded database to PostgreSQL, and the files to S3 if that is set')
    .action(copyTo)
}

async function backUp(file: string) {
  if (existsSync(file)) throw new CommandError(`${file} already exists. Choose another name.`)
  if (!existsSync(dirname(file))) throw new CommandError(`There is no folder ${dirname(file)}.`)
  const { writeArchive } = await loadArchive()
  await withExistingInstall((platform) => writeArchive(file, takeSnapshot(platform)))
  console.log(`Saved ${file}. It holds members’ private data, so keep it private.`)
}

async function restore(file: string) {
  const config = loadConfig(process.env)
  const { readArchive } = await loadArchive()
  await loadSnapshot(config, await readArchive(file))
  console.log(`Restored ${file}.${config.algolia ? ' Run reindex to bring Algolia in step.' : ''}`)
}

async function copyTo(databaseUrl: string) {
  if (!PostgresUrl.safeParse(databaseUrl).success) {
    throw new CommandError('Give an address that starts with postgres://')
  }
  const config = loadConfig(process.env)
  await withExistingInstall(
    async (source) => {
      // Files that are already where they belong are not on this disk, and are passed over.
      const onDisk = { ...source, storage: createStorage({ ...config, s3: null }) }
      const withFiles = !!config.s3 && existsSync(join(config.dataDir, 'media'))
      await loadSnapshot({ ...config, databaseUrl }, takeSnapshot(onDisk, { withFiles }))
    },
    { ...config, databaseUrl: undefined },
  )
  console.log('Copied. Set DATABASE_URL to that address and start the server.')
}

// Keeps a small install of the built release under operations/releases, for later releases to open.
import { existsSync, mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import manifest from '../../package.json' with { type: 'json' }
import { readEverything, storeEverything } from './everything'
import { spawnServer } from './process'

const folder = join(import.meta.dirname, '../operations/releases', manifest.version)
if (existsSync(folder)) throw new Error(`${folder} is kept already`)
mkdirSync(folder, { recursive: true })

const server = await spawnServer({ DATA_DIR: join(folder, 'folder') })
const { mina, joon, olive, post } = await storeEverything(server)
const emails = [mina.email, joon.email, olive.email]
const answers = await readEverything(server, emails, post.id)
await server.run('backup', join(folder, 'backup.tar.gz'))
await server.stop('SIGTERM')
writeFileSync(join(folder, 'expected.json'), JSON.stringify({ emails, postId: post.id, answers }))

// Serves sample content from a data folder of its own, whatever install the settings name.
import { existsSync, renameSync, rmSync } from 'node:fs'
import { run } from './run.js'

const DEMO_DIR = '.cache/demo'
const MAIN = 'dist/server/main.js'

for (const name of Object.keys(process.env)) {
  if (/^(DATABASE_URL|S3_|ALGOLIA_)/.test(name)) process.env[name] = ''
}

if (!existsSync(DEMO_DIR)) {
  const unfinished = `${DEMO_DIR}.partial`
  rmSync(unfinished, { recursive: true, force: true })
  run(process.execPath, [MAIN, 'seed', '--posts', '400'], { DATA_DIR: unfinished })
  renameSync(unfinished, DEMO_DIR)
}
console.log(
  `This is sample content, kept in ${DEMO_DIR}. Put DATA_DIR=${DEMO_DIR} before any command.`,
)

process.env.DATA_DIR = DEMO_DIR
process.argv = [process.execPath, MAIN, 'serve']
await import(`../${MAIN}`)

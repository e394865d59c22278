import { execFile } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { readFile, rename, rm } from 'node:fs/promises'
import { promisify } from 'node:util'

/** Built in as `VITE_API_URL`, and replaced by each test's own server when a script is served. */
export const BUILT_IN_API_URL = 'https://api.invalid'

/** Builds the app as `native-sync` does, once for each web build, and gives its folder. */
export async function nativeBuild(): Promise<string> {
  const webBuild = createHash('sha256').update(await readFile('dist/app/index.html'))
  const folder = `.cache/native-app/${webBuild.digest('hex').slice(0, 12)}`
  if (existsSync(folder)) return folder

  const unfinished = `${folder}-${process.pid}`
  await promisify(execFile)(
    process.execPath,
    ['node_modules/vite/bin/vite.js', 'build', '--outDir', unfinished, '--emptyOutDir'],
    { env: { ...process.env, VITE_API_URL: BUILT_IN_API_URL } },
  )
  // Another worker may have finished the same build first.
  await rename(unfinished, folder).catch(() => rm(unfinished, { recursive: true }))
  return folder
}

import { execFile } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readFile, rename } from 'node:fs/promises'
import { promisify } from 'node:util'
import { expect } from '@playwright/test'

/** Built in as `VITE_API_URL`, and replaced by each test's own server when a script is served. */
export const BUILT_IN_API_URL = 'https://api.invalid'

const BUILDS = '.cache/native-app'

/** Builds the app as `native-sync` does, once for each web build, and gives its folder. */
export async function nativeBuild(): Promise<string> {
  const webBuild = createHash('sha256').update(await readFile('dist/app/index.html'))
  const folder = `${BUILDS}/${webBuild.digest('hex').slice(0, 12)}`
  if (existsSync(folder)) return folder

  // Vite allows one build at a time, so this run's first worker builds and the others wait for it.
  const claim = `${folder}-run-${process.ppid}`
  await mkdir(BUILDS, { recursive: true })
  if (await mkdir(claim, { recursive: true })) await build(`${claim}/app`, folder)
  else await expect.poll(() => existsSync(folder), { timeout: 100_000 }).toBe(true)
  return folder
}

async function build(unfinished: string, folder: string) {
  await promisify(execFile)(
    process.execPath,
    ['node_modules/vite/bin/vite.js', 'build', '--outDir', unfinished, '--emptyOutDir'],
    { env: { ...process.env, VITE_API_URL: BUILT_IN_API_URL } },
  )
  await rename(unfinished, folder)
}

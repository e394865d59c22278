import { cpSync, readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, test } from 'vitest'
import { readEverything } from '#server/testing/everything'
import { newInstall, serve } from '#server/testing/install'
import { runCommand } from '#server/testing/process'

const RELEASES = join(import.meta.dirname, 'releases')

describe.each(readdirSync(RELEASES))('what release %s stored', (version) => {
  const kept = (name) => join(RELEASES, version, name)
  const { emails, postId, answers } = JSON.parse(readFileSync(kept('expected.json'), 'utf8'))
  const read = async (settings) => readEverything(await serve(settings), emails, postId)

  test('opens whole from its data folder', async () => {
    const settings = await newInstall({ onPostgres: false })
    cpSync(kept('folder'), settings.DATA_DIR, { recursive: true })
    expect(await read(settings)).toMatchObject(answers)
  })

  test('restores whole from its backup', async () => {
    const settings = await newInstall()
    expect(await runCommand(['restore', kept('backup.tar.gz')], settings)).toMatchObject({
      code: 0,
    })
    expect(await read(settings)).toMatchObject(answers)
  })
})

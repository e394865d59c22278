import { existsSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { SQLITE_FILE } from '#server/platform/database/database'
import { newInstall } from '#server/testing/install'
import { runCommand } from '#server/testing/process'
import { temporaryFolder } from '#server/testing/server'

async function expectOneLine(args: string[], settings: object, words: string) {
  const { code, stderr } = await runCommand(args, settings)
  expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(words)]])
}

test('a data folder that cannot be used is named as the cause', async () => {
  const folder = temporaryFolder()
  writeFileSync(join(folder, SQLITE_FILE), 'This is no database. '.repeat(10))

  for (const DATA_DIR of [folder, join(folder, SQLITE_FILE)]) {
    await expectOneLine(['serve'], { DATA_DIR }, `Check DATA_DIR (${DATA_DIR})`)
  }
})

test('a database address that is wrong is named as the cause', async () => {
  const install = await newInstall()
  const DATABASE_URL = install.DATABASE_URL?.concat('_mistyped') ?? 'postgres://[mistyped'

  await expectOneLine(['serve'], { ...install, DATABASE_URL }, 'Check its address')
})

test('a command run in the wrong folder says so, and leaves no install there', async () => {
  const DATA_DIR = join(temporaryFolder(), 'data')

  await expectOneLine(['operator', 'grant', 'Olive'], { DATA_DIR }, 'Check DATA_DIR')
  await expectOneLine(['reset-link', 'mina@example.com'], { DATA_DIR }, 'Check DATA_DIR')
  expect(existsSync(DATA_DIR)).toBe(false)
})

test('a backup that cannot be written gives the system’s reason', async () => {
  const install = await newInstall()
  await runCommand(['reindex'], install)

  await expectOneLine(['backup', join(install.DATA_DIR, 'absent/')], install, 'no such file')
})

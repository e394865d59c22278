import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { loadConfig } from '#server/platform/config/config'
import { openPlatform } from '#server/platform/platform'
import { newInstall, serve } from '#server/testing/install'
import { download } from '#server/testing/media/uploads'
import { runCommand } from '#server/testing/process'

test('the start hints at making an operator until there is one', async () => {
  const settings = await newInstall()
  const first = await serve(settings)
  await expect.poll(first.output).toContain('operator grant')
  await first.operator()
  await first.stop('SIGTERM')

  const second = await serve(settings)
  await second.stop('SIGTERM')
  expect(second.output()).not.toContain('operator grant')
})

test('a port in use and a wrong setting each stop the start with their name', async () => {
  const PORT = new URL((await serve(await newInstall())).url).port
  const start = async (fault) => runCommand(['serve'], { ...(await newInstall()), ...fault })

  expect(await start({ PORT })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`PORT ${PORT}`),
  })
  expect(await start({ RATE_LIMITS: 'maybe' })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('RATE_LIMITS'),
  })
})

test('data from a newer release is refused and left as it is', async () => {
  const settings = await newInstall()
  const { db } = await openPlatform(loadConfig(settings))
  await db
    .insertInto('kysely_migration')
    .values({ name: '999-future', timestamp: new Date().toISOString() })
    .execute()
  await db.destroy()
  const files = () =>
    readdirSync(settings.DATA_DIR).map((name) =>
      readFileSync(join(settings.DATA_DIR, name), 'base64'),
    )
  const before = files()

  expect(await runCommand(['serve'], settings)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('newer release'),
  })
  expect(files()).toEqual(before)
})

test('seed fills an empty install with labelled samples, and refuses any other', async () => {
  const settings = await newInstall()
  expect(await runCommand(['seed', '--posts', '120'], settings)).toMatchObject({ code: 0 })
  expect(await runCommand(['seed', '--posts', '5'], settings)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('has members'),
  })

  const server = await serve(settings)
  const posts = [
    ...(await server.guest.all('/posts')),
    ...(await server.guest.all('/posts?scope=free')),
  ]
  expect(posts).toHaveLength(120)
  for (const { id } of posts) {
    const { author, body, comments, commentCount } = await server.guest.get(`/posts/${id}`)
    expect(author.nickname).toMatch(/^(샘플|Sample) /)
    expect(body).toMatch(/\((샘플 글입니다|Sample post)\)$/)
    expect(comments.items).toHaveLength(commentCount)
  }
  expect((await download(server, posts[0].media[0].thumbUrl)).status).toBe(200)
  expect((await server.guest.get('/search?q=발리카삭')).items).toHaveLength(1)
  expect((await (await server.member('Mina')).ask()).status).toBe('visible')
})

test('the app is served compressed, its hashed files for good and its page never stale', async () => {
  const { url } = await serve(await newInstall())
  const get = (path) => fetch(url + path, { headers: { 'accept-encoding': 'br' } })
  const page = await get('/posts/any-screen')
  const script = await get(/src="(\/assets\/[^"]+\.js)"/.exec(await page.text())[1])

  expect(page.headers.get('cache-control')).toBe('no-cache')
  expect(script.headers.get('cache-control')).toContain('immutable')
  expect(script.headers.get('content-encoding')).toBe('br')
  expect((await get('/assets/gone.js')).status).toBe(404)
})

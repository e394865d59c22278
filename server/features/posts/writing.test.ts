import { expect, test } from 'vitest'
import { ids } from '#server/testing/client'
import { startServer } from '#server/testing/server'

const question = {
  boardType: 'country',
  countryCode: 'PH',
  title: '세부 1월 날씨',
  body: '비 오나요?',
}
const once = { 'idempotency-key': 'draft-1' }

test('a post is stored trimmed and composed, with its tags merged', async () => {
  const mina = await (await startServer()).member('Mina')
  const post = await mina.ask({
    title: ` ${'다낭'.normalize('NFD')} `,
    body: '첫 줄\r\n<b>둘째</b> 줄 ',
    hashtags: ['#세부', '＃세부', '#Cebu', 'cebu', '3박 4일'],
  })

  expect(post).toMatchObject({
    title: '다낭',
    body: '첫 줄\n<b>둘째</b> 줄',
    hashtags: ['세부', 'cebu', '3박4일'],
  })
  expect(Object.keys(post.author)).toEqual([
    'id',
    'nickname',
    'avatarUrl',
    'isOperator',
    'isDeleted',
  ])
})

test.each([
  [{ title: '가' }, 'title', 'too_short'],
  [{ title: '가'.repeat(80) + '👨‍👩‍👧' }, 'title', 'too_long'],
  [{ title: undefined }, 'title', 'required'],
  [{ title: 7 }, 'title', 'invalid_input'],
  [{ body: ' \n ' }, 'body', 'required'],
  [{ body: 'a\0b' }, 'body', 'invalid_characters'],
  [{ body: 'a'.repeat(200_000) }, 'body', 'too_long'],
  [{ hashtags: [...'abcdef'] }, 'hashtags', 'too_many_hashtags'],
  [{ hashtags: ['가'.repeat(31)] }, 'hashtags', 'too_long'],
  [{ countryCode: 'ZZ' }, 'countryCode', 'unknown_place'],
  [{ boardType: 'city' }, 'cityId', 'unknown_place'],
])('bad post %# is refused at its field and saves nothing', async (fault, field, code) => {
  const mina = await (await startServer()).member('Mina')
  const { status, error } = await mina.attempt('POST', '/posts', { ...question, ...fault })

  expect({ status, ...error }).toMatchObject({ status: 400, field, code })
  expect(await mina.all('/me/posts')).toEqual([])
})

test('a post sent several times at once is saved once, and the key is each member’s own', async () => {
  const [mina, joon] = await (await startServer()).members('Mina', 'Joon')
  const sent = await Promise.all([1, 2, 3].map(() => mina.post('/posts', question, once)))
  const joons = await joon.post('/posts', question, once)

  expect(new Set(ids(sent)).size).toBe(1)
  expect(ids(await mina.all('/posts'))).toEqual([joons.id, sent[0].id])
})

test('a key reused for other text is refused, naming the post that was saved', async () => {
  const mina = await (await startServer()).member('Mina')
  const saved = await mina.post('/posts', question, once)
  const { status, error } = await mina.attempt(
    'POST',
    '/posts',
    { ...question, body: '다른 글' },
    once,
  )

  expect({ status, ...error }).toMatchObject({ status: 409, details: { id: saved.id } })
})

test('a refused post does not use up its key', async () => {
  const mina = await (await startServer()).member('Mina')
  const unknownUpload = { ...question, mediaIds: [crypto.randomUUID()] }
  expect((await mina.attempt('POST', '/posts', unknownUpload, once)).error).toBeDefined()

  expect(await mina.post('/posts', question, once)).toMatchObject({ title: question.title })
})

test('an edit changes only what it names, and can move the post between public boards', async () => {
  const mina = await (await startServer()).member('Mina')
  const osaka = await mina.city('JP', 'Osaka')
  const { id } = await mina.ask({ boardType: 'city', cityId: osaka.id, hashtags: ['교통'] })

  expect(await mina.patch(`/posts/${id}`, { body: '고쳤어요' })).toMatchObject({
    body: '고쳤어요',
    cityId: osaka.id,
    hashtags: ['교통'],
  })
  expect(
    await mina.patch(`/posts/${id}`, { boardType: 'country', countryCode: 'VN' }),
  ).toMatchObject({ countryCode: 'VN', cityId: null })
  expect(await mina.patch(`/posts/${id}`, { boardType: 'free' })).toMatchObject({
    countryCode: null,
  })
})

test('an edit that names only a city or another country moves the post there', async () => {
  const mina = await (await startServer()).member('Mina')
  const { id: cityId } = await mina.city('JP', 'Osaka')
  const path = `/posts/${(await mina.ask()).id}`

  expect(await mina.patch(path, { cityId })).toMatchObject({ boardType: 'city', cityId })
  expect(await mina.patch(path, { countryCode: 'JP' })).toMatchObject({ cityId })
  expect(await mina.patch(path, { countryCode: 'VN' })).toMatchObject({
    boardType: 'country',
    countryCode: 'VN',
    cityId: null,
  })
})

test('every edit has a later time than the one before, however quickly it follows', async () => {
  const mina = await (await startServer()).member('Mina')
  const post = await mina.ask()
  const edited = await mina.patch(`/posts/${post.id}`, { body: '고쳤어요' })

  expect(Date.parse(edited.updatedAt)).toBeGreaterThan(Date.parse(post.updatedAt))
})

test('no post moves into or out of the inquiry board', async () => {
  const mina = await (await startServer()).member('Mina')
  for (const [from, to] of [
    ['free', 'inquiry'],
    ['inquiry', 'free'],
  ]) {
    const { id } = await mina.ask({ boardType: from })
    const { error } = await mina.attempt('PATCH', `/posts/${id}`, { boardType: to })
    expect(error.code).toBe('inquiry_move')
  }
})

test('only its author edits or deletes a post, which is then gone with its comments', async () => {
  const { members, guest } = await startServer()
  const [mina, joon] = await members('Mina', 'Joon')
  const post = await mina.ask()
  const path = `/posts/${post.id}`
  await joon.comment(post)

  expect((await guest.attempt('DELETE', path)).status).toBe(401)
  expect((await joon.attempt('DELETE', path)).status).toBe(403)
  expect((await joon.attempt('PATCH', path, { title: '남의 글' })).status).toBe(403)
  await mina.delete(path)

  expect((await mina.attempt('GET', path)).status).toBe(404)
  expect((await joon.attempt('GET', `${path}/comments`)).status).toBe(404)
  expect(await joon.all('/me/comments')).toEqual([])
})

test('a resent like stays liked, a bare one toggles, and the count never goes below zero', async () => {
  const [mina, joon] = await (await startServer()).members('Mina', 'Joon')
  const post = await mina.ask()
  const like = (body) => joon.post(`/posts/${post.id}/like`, body)

  await Promise.all([1, 2, 3].map(() => like({ on: true })))
  expect(await joon.get(`/posts/${post.id}`)).toMatchObject({ liked: true, likeCount: 1 })
  expect(await mina.get(`/posts/${post.id}`)).toMatchObject({ liked: false, likeCount: 1 })
  expect(await like()).toEqual({ liked: false, likeCount: 0 })
  expect(await like({ on: false })).toEqual({ liked: false, likeCount: 0 })
  expect(await like()).toEqual({ liked: true, likeCount: 1 })
})

test('bookmarks list the last saved first, page by page', async () => {
  const mina = await (await startServer()).member('Mina')
  const [first, second, third] = [await mina.ask(), await mina.ask(), await mina.ask()]
  for (const { id } of [second, third, first, third]) await mina.post(`/posts/${id}/bookmark`)

  expect(ids(await mina.all('/me/bookmarks?limit=1'))).toEqual([first.id, second.id])
})

test('an inquiry takes no likes', async () => {
  const mina = await (await startServer()).member('Mina')
  const { id } = await mina.ask({ boardType: 'inquiry' })
  expect((await mina.attempt('POST', `/posts/${id}/like`)).status).toBe(403)
})

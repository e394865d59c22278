import { expect, test } from 'vitest'
import { signUp, signUpForm } from '#server/testing/accounts'
import { suspend } from '#server/testing/moderation'
import { startServer } from '#server/testing/server'

test('Mina’s new nickname shows on her old posts, and frees the old one', async () => {
  const server = await startServer()
  const [mina, jun] = await server.members('Mina', 'Jun')
  const post = await mina.ask()

  await mina.patch('/me', { nickname: '  바다좋아 ' })

  expect((await jun.get(`/posts/${post.id}`)).author.nickname).toBe('바다좋아')
  expect((await jun.patch('/me', { nickname: 'Mina' })).nickname).toBe('Mina')
})

test('she may respell her own nickname, but a refused one changes nothing at all', async () => {
  const server = await startServer()
  const [mina] = await server.members('Mina', 'Jun')
  expect((await mina.patch('/me', { nickname: 'MINA' })).nickname).toBe('MINA')

  const { error } = await mina.attempt('PATCH', '/me', { nickname: 'jun', language: 'en' })

  expect(error).toMatchObject({ code: 'nickname_taken', field: 'nickname' })
  expect(await mina.get('/me')).toMatchObject({ nickname: 'MINA', language: 'ko' })
})

test('each setting changes alone, and role, address and birth year not at all', async () => {
  const server = await startServer()
  const mina = await signUp(server, 'Mina')
  const before = await mina.get('/me')

  await mina.patch('/me', { notifyComments: false })
  await mina.patch('/me', { language: 'en' })
  await mina.patch('/me', { role: 'operator', email: 'other@example.com', birthYear: 2020 })

  expect(await mina.get('/me')).toEqual({ ...before, notifyComments: false, language: 'en' })
})

test('a banned word is refused in a new nickname and in a first one', async () => {
  const server = await startServer()
  const olive = await server.operator()
  await olive.post('/operator/bannedWords', { word: '카지노' })
  const refusal = { code: 'banned_word', field: 'nickname' }

  const renamed = await olive.attempt('PATCH', '/me', { nickname: '세부카지노' })
  const form = signUpForm('Sam', { nickname: '카지노왕' })

  expect(renamed.error).toMatchObject(refusal)
  expect((await server.guest.attempt('POST', '/auth/signup', form)).error).toMatchObject(refusal)
})

test('suspended, Sam keeps his nickname but can change his settings and sign out', async () => {
  const server = await startServer()
  const sam = await server.member('Sam')
  await suspend(await server.operator(), [sam])

  expect((await sam.attempt('PATCH', '/me', { nickname: 'Samuel' })).error.code).toBe('suspended')
  expect(await sam.patch('/me', { language: 'en' })).toMatchObject({
    language: 'en',
    suspended: true,
  })
  expect((await sam.attempt('POST', '/auth/signout')).status).toBe(204)
})

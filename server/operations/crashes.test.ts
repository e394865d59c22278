import { once } from 'node:events'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { seededRandom } from '#server/features/samples/random'
import { createClient, ids } from '#server/testing/client'
import { newInstall, serve } from '#server/testing/install'
import { makePhoto } from '#server/testing/media/photos'
import { download, uploadPhoto } from '#server/testing/media/uploads'

const KILLS = 20

test(
  'twenty kills amid writes and uploads lose nothing acknowledged and break nothing',
  { timeout: 400_000 },
  async () => {
    const random = seededRandom(9)
    const settings = await newInstall()
    const photo = await makePhoto()
    let server = await serve(settings)
    const members = await server.members('Mina', 'Joon', 'Sora', 'Hana')
    const saved = { posts: [await members[0].ask()], comments: [], likes: [], uploads: [] }

    const writes = [
      async (me) => saved.posts.push(await me.ask()),
      async (me) => saved.comments.push(await me.comment(random.pick(saved.posts))),
      async (me) => {
        const { id } = random.pick(saved.posts)
        await me.post(`/posts/${id}/like`, { on: true })
        saved.likes.push({ id, token: me.token })
      },
      async (me) => {
        const upload = await uploadPhoto(server, me, photo)
        saved.uploads.push({ id: upload.id, token: me.token })
        saved.posts.push(await me.ask({ mediaIds: [upload.id] }))
      },
    ]

    for (let kill = 0; kill < KILLS; kill++) {
      let writesLeft = 5 + random.below(25)
      const writers = members.map(async ({ token }) => {
        while (writesLeft > -100) {
          await random.pick(writes)(createClient(server.url, token))
          if (--writesLeft === 0) server.stop('SIGKILL')
        }
      })
      await Promise.allSettled(writers)
      expect(writesLeft, 'the writers stopped only for the kill').toBeLessThanOrEqual(0)
      await server.stop('SIGKILL')
      server = await serve(settings)
    }

    const as = (token) => createClient(server.url, token)
    const boards = await Promise.all(members.map(({ token }) => as(token).all('/posts?limit=100')))
    expect(ids(boards[0])).toEqual(expect.arrayContaining(ids(saved.posts)))
    for (const [index, post] of boards[0].entries()) {
      const comments = await server.guest.all(`/posts/${post.id}/comments`)
      expect(ids(comments)).toEqual(
        expect.arrayContaining(ids(saved.comments.filter(({ postId }) => postId === post.id))),
      )
      expect(post.commentCount).toBe(comments.length)
      expect(post.likeCount).toBe(boards.filter((board) => board[index].liked).length)
    }
    for (const { id, token } of saved.likes)
      expect((await as(token).get(`/posts/${id}`)).liked).toBe(true)

    const uploads = await Promise.all(
      saved.uploads.map(({ id, token }) => as(token).get(`/media/${id}`)),
    )
    expect(uploads.length).toBeGreaterThan(0)
    for (const { url, thumbUrl } of [...uploads, ...boards[0].flatMap((post) => post.media)]) {
      for (const file of [url, thumbUrl])
        await sharp((await download(server, file)).bytes)
          .raw()
          .toBuffer()
    }
  },
)

test('on SIGTERM a request in hand is answered and saved before the server ends', async () => {
  const settings = await newInstall()
  const server = await serve({ ...settings, LOG_LEVEL: 'info' })
  const mina = await server.member('Mina')
  const headers = {
    ...mina.authorization,
    'content-type': 'application/json',
    expect: '100-continue',
  }
  const slow = request(`${server.url}/api/posts`, { method: 'POST', headers })
  await once(slow, 'continue')

  const exit = server.stop('SIGTERM')
  await expect.poll(server.output, { timeout: 20_000 }).toContain('finishing the requests')
  slow.end(JSON.stringify({ boardType: 'free', title: '마지막 글', body: '저장되나요?' }))
  const post = await json((await once(slow, 'response'))[0])

  expect(await exit).toBe(0)
  expect(await (await serve(settings)).guest.get(`/posts/${post.id}`)).toEqual(post)
})

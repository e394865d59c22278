import { expect, onTestFinished, test } from 'vitest'
import { RATE_LIMITS } from '#server/platform/rateLimits'
import { createClient } from '#server/testing/client'
import { newInstall, serve } from '#server/testing/install'
import { download, uploadPhoto } from '#server/testing/media/uploads'
import { hasS3, s3Settings } from '#server/testing/s3'
import { temporaryFolder, usesPostgres } from '#server/testing/server'
import { startFcmStandIn } from '#server/testing/standIns/fcm'

test.runIf(usesPostgres && hasS3)(
  'two servers start together, act as one, and one carries on alone',
  async () => {
    const fcm = await startFcmStandIn()
    onTestFinished(fcm.close)
    const shared = {
      ...(await newInstall()),
      ...(await s3Settings()),
      ...fcm.env,
      RATE_LIMITS: 'on',
    }
    const servers = await Promise.all(
      [1, 2].map(() => serve({ ...shared, DATA_DIR: temporaryFolder() })),
    )
    const [first, second] = servers
    const on = (server, { token }) => createClient(server.url, token)
    const pushedComments = () => fcm.delivered.map(({ data }) => data.commentId).sort()

    // Each loaded the shipped content, and it is there once.
    expect(await second.guest.all('/articles')).toHaveLength(9)
    expect((await second.guest.get('/countries/GU/cities')).items).toHaveLength(2)

    const [mina, joon] = await first.members('Mina', 'Joon')
    const photo = await uploadPhoto(first, mina)
    expect((await download(second, photo.url)).status).toBe(200)
    const post = await on(second, mina).ask({ mediaIds: [photo.id] })

    const burst = Array.from({ length: RATE_LIMITS.posts.max + 4 }, (_, n) =>
      on(servers[n % 2], joon).ask(),
    )
    const accepted = (await Promise.allSettled(burst)).filter(
      ({ status }) => status === 'fulfilled',
    )
    expect(accepted).toHaveLength(RATE_LIMITS.posts.max)

    await mina.put('/me/pushToken', { token: 'minas-phone', platform: 'android' })
    const comments = await Promise.all(
      Array.from({ length: 30 }, (_, n) => on(servers[n % 2], joon).comment(post)),
    )
    const commentIds = comments.map(({ id }) => id).sort()
    await expect.poll(pushedComments, { timeout: 60_000 }).toEqual(commentIds)

    const lastWords = await on(first, joon).comment(post)
    await first.stop('SIGKILL')
    await expect.poll(pushedComments, { timeout: 60_000 }).toContain(lastWords.id)
    expect(pushedComments().filter((id) => id !== lastWords.id)).toEqual(commentIds)
    expect(await on(second, mina).get(`/posts/${post.id}`)).toMatchObject({ commentCount: 31 })
  },
)

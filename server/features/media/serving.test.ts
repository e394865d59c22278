import { describe, expect, test } from 'vitest'
import { MINUTE } from '#server/platform/clock'
import { download, uploadPhoto, uploadVideo } from '#server/testing/media/uploads'
import { allReport, decide, FIVE_REPORTERS } from '#server/testing/moderation'
import { hasS3, s3Settings } from '#server/testing/s3'
import { startServer } from '#server/testing/server'

async function withVideoPost(fields = {}, settings = {}) {
  const server = await startServer(settings)
  const mina = await server.member('Mina')
  const upload = await uploadVideo(server, mina)
  const post = await mina.ask({ ...fields, mediaIds: [upload.id] })
  const statusOf = async (url: string, headers = {}) =>
    (await download(server, url, headers)).status
  return { server, mina, upload, post, video: post.media[0], statusOf }
}

const unsigned = (url: string) => url.split('?')[0]

describe.each(hasS3 ? ['disk', 'S3'] : ['disk'])('from %s', (store) => {
  const settings = () => (store === 'S3' ? s3Settings() : {})

  test('a video is served whole, by range and by HEAD, as Safari asks for it', async () => {
    const { server, video } = await withVideoPost({}, await settings())
    const whole = await download(server, video.url, { 'accept-encoding': 'gzip' })
    const size = whole.bytes.length
    expect(Object.fromEntries(whole.headers)).toMatchObject({
      'content-type': 'video/mp4',
      'content-length': String(size),
      'accept-ranges': 'bytes',
    })

    for (const [range, start, end] of [
      ['0-1', 0, 1],
      ['100-', 100, size - 1],
      ['-10', size - 10, size - 1],
      ['5-99999999', 5, size - 1],
    ]) {
      const { status, headers, bytes } = await download(server, video.url, {
        range: `bytes=${range}`,
      })
      expect([status, headers.get('content-range')]).toEqual([206, `bytes ${start}-${end}/${size}`])
      expect(bytes.equals(whole.bytes.subarray(start, end + 1))).toBe(true)
    }
    const beyond = await download(server, video.url, { range: `bytes=${size}-` })
    expect([beyond.status, beyond.headers.get('content-range')]).toEqual([416, `bytes */${size}`])
    for (const range of ['pages', `bytes=-${size + 1}`]) {
      expect((await download(server, video.url, { range })).status).toBe(200)
    }

    const head = await fetch(new URL(video.url, server.url), { method: 'HEAD' })
    expect(head.headers.get('content-length')).toBe(String(size))
  })
})

test('a cached copy is withdrawn when the post is hidden, and good again once it is restored', async () => {
  const { server, mina, post, video, statusOf } = await withVideoPost()
  const { headers } = await download(server, video.thumbUrl)
  const revalidate = () => statusOf(video.thumbUrl, { 'if-none-match': headers.get('etag') })
  expect(headers.get('cache-control')).toBe('private, no-cache')
  expect(await revalidate()).toBe(304)

  await allReport(await server.members(...FIVE_REPORTERS), post)
  expect([await revalidate(), await statusOf(video.url)]).toEqual([404, 404])
  expect(await statusOf((await mina.get(`/posts/${post.id}`)).media[0].url)).toBe(200)

  await decide(await server.operator(), post, 'visible')
  expect(await revalidate()).toBe(304)
})

test('an inquiry’s files need their own, unaltered, unexpired signature', async () => {
  const { server, mina, video, statusOf } = await withVideoPost({ boardType: 'inquiry' })
  const otherQuery = new URL((await uploadPhoto(server, mina)).url, server.url).search

  for (const url of [video.url, video.previewUrl, video.thumbUrl]) {
    expect([await statusOf(url), await statusOf(unsigned(url))]).toEqual([200, 404])
  }
  expect(await statusOf(unsigned(video.url) + otherQuery)).toBe(404)
  expect(await statusOf(video.url.replace('expires=', 'expires=9'))).toBe(404)

  server.clock.advance(14 * MINUTE)
  expect(await statusOf(video.url)).toBe(200)
  server.clock.advance(17 * MINUTE)
  expect(await statusOf(video.url)).toBe(404)
  expect(await statusOf((await mina.get(`/media/${video.id}`)).url)).toBe(200)
})

test('a deleted post’s files are gone at once, for an earlier signature too', async () => {
  const { mina, upload, post, video, statusOf } = await withVideoPost()

  await mina.delete(`/posts/${post.id}`)

  for (const url of [video.url, video.thumbUrl, upload.url]) expect(await statusOf(url)).toBe(404)
  expect((await mina.attempt('GET', `/media/${video.id}`)).status).toBe(404)
})

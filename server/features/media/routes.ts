import type { IncomingMessage } from 'node:http'
import { IdParams } from '#contract/schemas/common'
import { Media, NewUpload, UploadSlot } from '#contract/schemas/media'
import { MINUTE } from '#server/platform/clock'
import { Refusal } from '#server/platform/errors'
import type { Routes } from '#server/platform/http/routes'
import { getOwnMedia } from './service'
import { fillSlot, openSlot } from './uploads'

/** Longer than the app's own limit, so that the app is the one to say what happened. */
const STALLED_AFTER = MINUTE

export const mediaRoutes: Routes = (router, platform) => {
  router.post(
    '/media',
    { schema: { summary: 'Open an upload slot', body: NewUpload, response: { 200: UploadSlot } } },
    async ({ member, body }) => {
      const id = await openSlot(platform, member.id, body)
      return { id, uploadUrl: `/api/media/${id}/file` }
    },
  )

  router.get(
    '/media/:id',
    {
      schema: {
        summary: 'One of your uploads, with fresh URLs',
        params: IdParams,
        response: { 200: Media },
      },
    },
    ({ member, params }) => getOwnMedia(platform, member.id, params.id),
  )

  void router.register((scope, _, done) => {
    uploadRoute(scope.withTypeProvider(), platform)
    done()
  })
}

const uploadRoute: Routes = (router, platform) => {
  // The bytes decide the type, and they stay in the socket until the handler reads them.
  router.removeAllContentTypeParsers()
  router.addContentTypeParser('*', (_request, _body, done) => done(null))

  router.put(
    '/media/:id/file',
    {
      schema: {
        summary: 'Send the bytes of a photo or video to its slot',
        params: IdParams,
        response: { 200: Media },
      },
    },
    ({ member, params, headers, raw }) => {
      const length = headers['content-length']
      const upload = { bytes: receive(raw), size: length ? Number(length) : undefined }
      return fillSlot(platform, member.id, params.id, upload)
    },
  )
}

async function* receive(request: IncomingMessage): AsyncGenerator<Uint8Array> {
  const { socket } = request
  socket.setTimeout(STALLED_AFTER)
  try {
    // Destroying the request would take the connection, and the refusal would never arrive.
    yield* request.iterator({ destroyOnReturn: false })
  } catch {
    throw new Refusal('upload_interrupted')
  } finally {
    socket.setTimeout(0)
    request.resume()
  }
}

import { makePhoto } from './photos'
import { makeVideo } from './videos'

/** Both steps of an upload. Gives `{ status, body, error }` of the step that ended it. */
export async function attemptUpload(server, member, bytes: Buffer, slotFields = {}) {
  const contentType = slotFields.kind === 'video' ? 'video/mp4' : 'image/jpeg'
  const fields = { kind: 'image', contentType, size: bytes.length, ...slotFields }
  const slot = await member.attempt('POST', '/media', fields)
  return slot.error ? slot : sendBytes(server, member, slot.body, bytes)
}

export async function sendBytes(server, member, slot, bytes, options = {}) {
  const response = await fetch(new URL(slot.uploadUrl, server.url), {
    method: 'PUT',
    headers: { ...member.authorization, 'content-type': 'application/octet-stream' },
    body: bytes,
    duplex: 'half',
    ...options,
  })
  const body = await response.json()
  return { status: response.status, body, error: body.error }
}

async function upload(server, member, bytes: Buffer, slotFields = {}) {
  const { status, body } = await attemptUpload(server, member, bytes, slotFields)
  if (status !== 200) throw new Error(`The upload gave ${status}: ${JSON.stringify(body)}`)
  return body
}

/** Gives the media. `photo` is its bytes, or the options of `makePhoto`. */
export async function uploadPhoto(server, member, photo = {}) {
  return upload(server, member, Buffer.isBuffer(photo) ? photo : await makePhoto(photo))
}

/** Gives the media, which has a poster. `video` is its bytes, or the options of `makeVideo`. */
export async function uploadVideo(server, member, video = {}) {
  const poster = await uploadPhoto(server, member)
  const bytes = Buffer.isBuffer(video) ? video : await makeVideo(video)
  return upload(server, member, bytes, { kind: 'video', posterId: poster.id })
}

/** Fetches a media URL as an image tag would, without a token. */
export async function download(server, url: string, headers = {}) {
  const response = await fetch(new URL(url, server.url), { headers })
  const bytes = Buffer.from(await response.arrayBuffer())
  return { status: response.status, headers: response.headers, bytes }
}

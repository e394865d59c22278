import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { checkFileSize, FileProblem, type Size } from '#contract/media'
import type { Media, MediaKind, NewUpload } from '#contract/schemas/media'
import { takeTurns } from '#contract/turns'
import { holdAccount } from '#server/features/users/standing'
import { instant } from '#server/platform/clock'
import type { Db } from '#server/platform/database/database'
import { found, Refusal, refuse } from '#server/platform/errors'
import type { Platform } from '#server/platform/platform'
import { spendRateLimit } from '#server/platform/rateLimits'
import { withScratchFolder } from '#server/platform/storage/scratch'
import type { FileContent } from '#server/platform/storage/storage'
import { FILE_VARIANTS, type FileVariant } from '#server/visibility/files'
import { eraseFilesOf } from './erasing'
import { storedFile } from './files'
import { insertMedia, lockOwnMedia, mediaWithUse, updateMedia } from './queries'
import { claimPoster, getOwnMedia } from './service'

export interface CleanMedia extends Size {
  durationSec: number | null
  files: Partial<Record<FileVariant, () => FileContent>>
}

interface Upload {
  bytes: AsyncIterable<Uint8Array> | Iterable<Uint8Array>
  /** What the sender announced, which lets a file that is too large be refused unread. */
  size?: number
}

interface Slot {
  id: string
  ownerId: string
  kind: MediaKind
}

/** The libraries are large, and a server that only reads never loads them. */
const CLEANERS = {
  image: async (path: string) => (await import('./cleanPhoto')).cleanPhoto(path),
  video: async (path: string) => (await import('./cleanVideo')).cleanVideo(path),
}

/** One photo and one video are worked on at a time, which bounds memory under any load. */
const inTurn = { image: takeTurns(), video: takeTurns() }

export async function openSlot(platform: Platform, ownerId: string, upload: NewUpload) {
  const { kind, contentType, size } = upload
  if (!new RegExp(`^(${kind}/|application/octet-stream$|$)`, 'i').test(contentType)) {
    throw new Refusal(kind === 'image' ? 'not_a_photo' : 'not_a_video', { field: 'contentType' })
  }
  refuse(checkFileSize(kind, size), 'size')
  const id = randomUUID()
  const posterId = (kind === 'video' && upload.posterId) || null
  await platform.write(async (trx) => {
    await holdAccount(trx, { id: ownerId })
    await spendRateLimit(platform, trx, 'uploads', ownerId)
    if (posterId) await claimPoster(trx, ownerId, posterId)
    const createdAt = instant(platform.clock)
    await insertMedia(trx, { id, ownerId, kind, state: 'slot', posterId, createdAt })
  })
  return id
}

/** Sending again to a slot that is already filled changes nothing, and gives the same answer. */
export async function fillSlot(platform: Platform, ownerId: string, id: string, upload: Upload) {
  const slot = await platform.write((trx) => beginAttempt(platform, trx, ownerId, id))
  if (slot.state === 'slot') {
    if (upload.size !== undefined) refuse(checkFileSize(slot.kind, upload.size))
    await withScratchFolder(platform.config.dataDir, async (folder) => {
      const path = join(folder, 'original')
      await writeFile(path, withinSizeLimit(slot.kind, upload))
      await keep(platform, slot, await clean(slot.kind, path))
    })
  }
  return getOwnMedia(platform, ownerId, id)
}

/** Both steps at once, for pictures that the server makes itself. */
export async function storeImage(
  platform: Platform,
  ownerId: string,
  image: Buffer,
): Promise<Media> {
  const slot = { kind: 'image', contentType: '', size: image.length } as const
  return fillSlot(platform, ownerId, await openSlot(platform, ownerId, slot), { bytes: [image] })
}

async function beginAttempt(platform: Platform, trx: Db, ownerId: string, id: string) {
  const slot = found((await lockOwnMedia(trx, ownerId, [id]))[0])
  // Opening the slot paid for its first attempt.
  if (slot.attempts > 0) await spendRateLimit(platform, trx, 'uploads', ownerId)
  await updateMedia(trx, id, { attempts: slot.attempts + 1 })
  return slot
}

async function* withinSizeLimit(kind: MediaKind, { bytes }: Upload) {
  let size = 0
  for await (const chunk of bytes) {
    size += chunk.length
    refuse(checkFileSize(kind, size))
    yield chunk
  }
  refuse(checkFileSize(kind, size))
}

function clean(kind: MediaKind, path: string): Promise<CleanMedia> {
  return inTurn[kind](() => CLEANERS[kind](path)).catch((error: unknown) => {
    if (error instanceof FileProblem) refuse(error.problem)
    throw error
  })
}

/** Files first, then the row: a crash in between leaves a slot, whose files expire with it. */
async function keep(platform: Platform, slot: Slot, { files, ...facts }: CleanMedia) {
  const { id, ownerId, kind } = slot
  const wasOvertaken = (await mediaWithUse.first(platform.db, { id }))?.state !== 'slot'
  if (wasOvertaken) return

  for (const variant of FILE_VARIANTS) {
    const content = files[variant]?.()
    if (!content) continue
    await platform.storage
      .put(storedFile(slot, variant).key, content)
      .finally(() => content.body.destroy())
  }
  await platform.write(async (trx) => {
    const [row] = await lockOwnMedia(trx, ownerId, [id])
    if (!row) await eraseFilesOf(trx, [{ id, kind, posterId: null }])
    else if (row.state === 'slot') await updateMedia(trx, id, { ...facts, state: 'uploaded' })
  })
}

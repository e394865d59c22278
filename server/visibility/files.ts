import { timingSafeEqual } from 'node:crypto'
import type { ContentStatus } from '#contract/schemas/common'
import { MINUTE, SECOND } from '#server/platform/clock'
import type { MediaState } from '#server/platform/database/tables/media'
import type { Feed } from '#server/platform/database/tables/posts'
import type { Platform } from '#server/platform/platform'
import { keyedHash } from '#server/platform/secrets'
import { isPublic } from './posts'

export const FILE_VARIANTS = ['full', 'preview', 'thumb'] as const
export type FileVariant = (typeof FILE_VARIANTS)[number]

type Signer = Pick<Platform, 'signingKey' | 'clock'>

/** A signed URL lasts one to two steps. Within a step it stays the same, so images do not reload. */
const SIGNATURE_STEP = 15 * MINUTE

export function publicFileUrl(mediaId: string, variant: FileVariant): string {
  return `/media/${mediaId}/${variant}`
}

/** The query that opens one item's files. Image and video tags send no Bearer header. */
export function signFiles(signer: Signer, mediaId: string): string {
  const step = Math.floor(signer.clock.now().getTime() / SIGNATURE_STEP)
  const expires = String(((step + 2) * SIGNATURE_STEP) / SECOND)
  return `?expires=${expires}&signature=${signatureOf(signer, mediaId, expires)}`
}

export interface FileUse {
  id: string
  state: MediaState
  postStatus: ContentStatus | null
  postFeed: Feed | null
}

export function fileAccess(file: FileUse): 'public' | 'signed' | 'none' {
  const { state, postStatus: status, postFeed: feed } = file
  if (state === 'slot' || state === 'poster' || status === 'deleted') return 'none'
  return status && feed && isPublic({ status, feed }) ? 'public' : 'signed'
}

export interface FileRequest {
  variant: FileVariant
  expires?: string
  signature?: string
}

/** Asked on every request, so that hiding or deleting a post withdraws its files at once. */
export function mayServeFile(signer: Signer, file: FileUse, request: FileRequest): boolean {
  if (file.state === 'avatar' && request.variant === 'thumb') return true
  const access = fileAccess(file)
  return access === 'public' || (access === 'signed' && isSigned(signer, file.id, request))
}

function isSigned(signer: Signer, mediaId: string, { expires = '', signature = '' }: FileRequest) {
  const given = Buffer.from(signature)
  const expected = Buffer.from(signatureOf(signer, mediaId, expires))
  const isGenuine = given.length === expected.length && timingSafeEqual(given, expected)
  return isGenuine && Number(expires) * SECOND > signer.clock.now().getTime()
}

function signatureOf({ signingKey }: Signer, mediaId: string, expires: string): string {
  return keyedHash(signingKey, 'media', `${mediaId} ${expires}`)
}

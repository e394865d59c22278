import { takeTurns } from '#contract/turns'
import { files } from '@/utils/device/files'
import { personalStorage } from '../personalStorage'
import { viewerId } from '../session'
import { photoFolder, releasePhotos } from './photos'

/** By post id, the version that is saved in full; null while its saving is unfinished. */
type Versions = Record<string, string | null>

const KEY = 'savedBookmarks'

export const savedVersions = async (): Promise<Versions> => ({
  ...(await personalStorage.get<Versions>(KEY)),
})

const inTurn = takeTurns()

/** `undefined` takes the post off the record. */
export function recordVersion(postId: string, version: string | null | undefined) {
  const owner = viewerId.value
  return inTurn(async () => {
    const versions = { ...(await savedVersions()), [postId]: version }
    if (owner === viewerId.value) await personalStorage.set(KEY, versions)
  })
}

export async function photoFiles() {
  const folder = photoFolder(viewerId.value)
  return (await files.list(folder)).map((file) => ({ ...file, path: `${folder}/${file.name}` }))
}

export async function removeFiles(paths: string[]): Promise<void> {
  releasePhotos((name) => paths.some((path) => path.includes(name)))
  await Promise.all(paths.map((path) => files.remove(path)))
}

/** Its text stays for as long as that of any post that was opened. */
export async function dropBookmark(postId: string): Promise<void> {
  if (!(postId in (await savedVersions()))) return
  await recordVersion(postId, undefined)
  const photos = (await photoFiles()).filter(({ name }) => name.startsWith(postId))
  await removeFiles(photos.map(({ path }) => path))
}

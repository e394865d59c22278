import { files } from '@/utils/device/files'
import { bookmarksKey, commentsKey, postKey } from '../postCache'
import { SHARED } from '../queryClient'
import { viewerId } from '../session'
import { BUDGET, filesToEvict, WORTH, type Budget, type KeptFile } from './eviction'
import { photoFiles, removeFiles, savedVersions } from './savedBookmarks'
import { entryFolder, entryPath } from './store'

const GUIDES = /article|benefit|config/i

async function keptFiles(): Promise<KeptFile[]> {
  const bookmarkKeys = Object.keys(await savedVersions()).flatMap((id) => [
    postKey(id),
    commentsKey(id),
  ])
  const bookmarkPaths = new Set([bookmarksKey(), ...bookmarkKeys].map(entryPath))

  const kept: KeptFile[] = (await photoFiles()).map((file) => ({
    ...file,
    worth: WORTH.bookmarkPhoto,
  }))
  for (const folder of [viewerId.value, SHARED].map(entryFolder)) {
    for (const file of await files.list(folder)) {
      const path = `${folder}/${file.name}`
      const unmarked = GUIDES.test(file.name) ? WORTH.guide : WORTH.browsed
      kept.push({ ...file, path, worth: bookmarkPaths.has(path) ? WORTH.bookmarkText : unmarked })
    }
  }
  return kept
}

export async function trimStore(budget: Budget = BUDGET): Promise<void> {
  await removeFiles(filesToEvict(await keptFiles(), budget).map(({ path }) => path))
}

/** On a full device, what was only browsed makes room and the write gets one more try. */
export async function withRoom(write: () => Promise<void>): Promise<void> {
  await write().catch(async () => {
    await trimStore({ ...BUDGET, browsedFiles: 0 })
    await write()
  })
}

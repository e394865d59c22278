import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { HOUR } from '../clock'

export const mediaFolder = (dataDir: string) => join(dataDir, 'media')

/** Inside the media folder, since a rename is atomic only within one file system. */
const scratchFolder = (dataDir: string) => join(mediaFolder(dataDir), 'incoming')

const WHOLE = { recursive: true, force: true }

export async function withScratchFolder<Result>(
  dataDir: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(scratchFolder(dataDir), { recursive: true })
  const folder = await mkdtemp(join(scratchFolder(dataDir), 'work-'))
  try {
    return await work(folder)
  } finally {
    await rm(folder, WHOLE)
  }
}

/** Removes what a killed process left. Younger folders may be in use by another process. */
export async function sweepScratch(dataDir: string, now: Date): Promise<void> {
  for (const name of (await unlessMissing(readdir(scratchFolder(dataDir)))) ?? []) {
    const folder = join(scratchFolder(dataDir), name)
    const stats = await unlessMissing(stat(folder))
    if (stats && now.getTime() - stats.mtimeMs > 6 * HOUR) await rm(folder, WHOLE)
  }
}

export function unlessMissing<Result>(attempt: Promise<Result>): Promise<Result | null> {
  return attempt.catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null
    throw error
  })
}

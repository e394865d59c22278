import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises'
import { dirname, join, sep } from 'node:path'
import { mediaFolder, unlessMissing, withScratchFolder } from './scratch'
import type { Storage } from './storage'

export function diskStorage(dataDir: string): Storage {
  const root = mediaFolder(dataDir)

  /** Keys also come out of backup archives. */
  function pathOf(key: string) {
    const path = join(root, key)
    if (!path.startsWith(root + sep)) throw new Error(`Not a storage key: ${key}`)
    return path
  }

  return {
    put: (key, { body, size }) =>
      withScratchFolder(dataDir, async (scratch) => {
        const path = pathOf(key)
        const draft = join(scratch, 'draft')
        await writeDurably(draft, body, size)
        await mkdir(dirname(path), { recursive: true })
        await rename(draft, path)
        await Promise.all([dirname(path), root, dataDir].map(syncFolder))
      }),

    async get(key, range) {
      const file = await unlessMissing(open(pathOf(key)))
      if (!file) return null
      const size = range ? range.end - range.start + 1 : (await file.stat()).size
      return { body: file.createReadStream(range), size }
    },

    sizeOf: async (key) => (await unlessMissing(stat(pathOf(key))))?.size ?? null,

    remove: (key) => rm(pathOf(key), { force: true }),
  }
}

async function writeDurably(path: string, body: AsyncIterable<Uint8Array>, size: number) {
  const file = await open(path, 'wx')
  try {
    await writeFile(file, body)
    const written = (await file.stat()).size
    if (written !== size) throw new Error(`Expected ${size} bytes and got ${written}`)
    await file.sync()
  } finally {
    await file.close()
  }
}

/** A new name survives a power cut only once its folder is synced. Windows has no such call. */
async function syncFolder(path: string) {
  if (process.platform === 'win32') return
  const folder = await open(path)
  await folder.sync().finally(() => folder.close())
}

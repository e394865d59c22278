import { hashKey, type QueryKey } from '@tanstack/vue-query'
import { toValue } from 'vue'
import { files } from '@/utils/device/files'
import { SHARED } from '../queryClient'
import { viewerId } from '../session'

/** One query's answer, as it is kept in a file. */
export interface Entry<Data = unknown> {
  format: number
  key: QueryKey
  updatedAt: number
  data: Data
}

/** Raise this when a stored answer would no longer suit the app; older files are then ignored. */
const FORMAT = 1

export const folderOf = (owner: string) => `offline/${owner}`
export const entryFolder = (owner: string) => `${folderOf(owner)}/queries`

/** The key as it is now, which no longer follows sign-in and sign-out. */
export const fixedKey = (key: QueryKey) => key.map((part) => toValue(part))

export function entryPath(key: QueryKey): string {
  const [owner, ...parts] = fixedKey(key)
  const name = hashKey(parts)
    .match(/[\w-]+/g)
    ?.join('_')
  return `${entryFolder(String(owner))}/${name}.json`
}

async function readFile<Data>(path: string): Promise<Entry<Data> | undefined> {
  try {
    const entry = JSON.parse((await files.readText(path)) ?? '') as Entry<Data>
    return entry.format === FORMAT && Array.isArray(entry.key) && entry.data ? entry : undefined
  } catch {
    return undefined
  }
}

/** Gives nothing for a file that is missing, corrupt or from another version. */
export async function readEntry<Data>(key: QueryKey): Promise<Entry<Data> | undefined> {
  const hash = hashKey(fixedKey(key))
  const entry = await readFile<Data>(entryPath(key))
  return entry && hashKey(entry.key) === hash ? entry : undefined
}

export async function readViewerEntries(): Promise<Entry[]> {
  const folder = entryFolder(viewerId.value)
  const stored = await files.list(folder)
  const entries = await Promise.all(stored.map(({ name }) => readFile(`${folder}/${name}`)))
  return entries.filter((entry) => entry !== undefined)
}

/** Rejects when the device is full. */
export async function writeEntry(liveKey: QueryKey, data: unknown, updatedAt = Date.now()) {
  const key = fixedKey(liveKey)
  if (key[0] !== SHARED && key[0] !== viewerId.value) return
  const entry: Entry = { format: FORMAT, key, updatedAt, data }
  await files.writeText(entryPath(key), JSON.stringify(entry))
}

export const removeEntry = (key: QueryKey) => files.remove(entryPath(key))

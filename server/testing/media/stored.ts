import { readdirSync } from 'node:fs'
import { join } from 'node:path'

/** The ids of the media that have a file in a data folder. */
export function idsOnDisk(dataDir: string): string[] {
  const names = readdirSync(join(dataDir, 'media'), { recursive: true })
  return [...new Set(names.flatMap((name) => /[\da-f-]{36}/.exec(name) ?? []))].sort()
}

import type { Readable } from 'node:stream'
import type { Config } from '../config/config'
import { diskStorage } from './disk'
import { s3Storage } from './s3'

export interface FileContent {
  body: Readable
  /** The length of `body` in bytes. */
  size: number
}

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number
  end: number
}

export interface Storage {
  /** Resolves once the file is durable. Until then the key holds what it held before. */
  put(key: string, content: FileContent): Promise<void>
  /** Null when there is no such file. The caller reads `body` to its end or destroys it. */
  get(key: string, range?: ByteRange): Promise<FileContent | null>
  sizeOf(key: string): Promise<number | null>
  /** A file that is already gone is no error. */
  remove(key: string): Promise<void>
}

export function createStorage({ s3, dataDir }: Pick<Config, 's3' | 'dataDir'>): Storage {
  return s3 ? s3Storage(s3) : diskStorage(dataDir)
}

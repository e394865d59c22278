import { posix } from 'node:path'
import type { NativePlugin } from './bridge'

export function preferencesPlugin(values: Map<string, string>): NativePlugin {
  return {
    get: ({ key }: { key: string }) => ({ value: values.get(key) ?? null }),
    set: ({ key, value }: { key: string; value: string }) => void values.set(key, value),
    remove: ({ key }: { key: string }) => void values.delete(key),
    keys: () => ({ keys: [...values.keys()] }),
  }
}

export function secureStoragePlugin(values: Map<string, string>): NativePlugin {
  type Item = { prefixedKey: string; data: string }
  return {
    internalGetItem: ({ prefixedKey }: Item) => ({ data: values.get(prefixedKey) ?? null }),
    internalSetItem: ({ prefixedKey, data }: Item) => void values.set(prefixedKey, data),
    internalRemoveItem: ({ prefixedKey }: Item) => ({ success: values.delete(prefixedKey) }),
  }
}

interface FileOptions {
  path: string
  directory: string
  data: string
  encoding?: 'utf8'
}

/** Keeps files by absolute path. As on a phone, bytes cross the bridge as base64. */
export function filesystemPlugin(files: Map<string, Buffer>): NativePlugin {
  const pathOf = ({ directory, path }: FileOptions) => posix.join('/', directory, path)
  const modifiedAt = new Map<string, number>()

  function bytesAt(path: string) {
    const bytes = files.get(path)
    if (!bytes) throw new Error(`File at '${path}' does not exist.`)
    return bytes
  }

  function pathsUnder(folder: string) {
    const paths = [...files.keys()].filter((path) => path.startsWith(`${folder}/`))
    if (paths.length === 0) throw new Error(`Folder at '${folder}' does not exist.`)
    return paths
  }

  const describe = (path: string) => ({
    name: posix.basename(path),
    type: 'file',
    size: bytesAt(path).length,
    mtime: modifiedAt.get(path),
    uri: `file://${path}`,
  })

  return {
    writeFile: (options: FileOptions) => {
      files.set(pathOf(options), Buffer.from(options.data, options.encoding ?? 'base64'))
      modifiedAt.set(pathOf(options), Date.now())
      return { uri: `file://${pathOf(options)}` }
    },
    readFile: (options: FileOptions) => ({
      data: bytesAt(pathOf(options)).toString(options.encoding ?? 'base64'),
    }),
    stat: (options: FileOptions) => describe(pathOf(options)),
    readdir: (options: FileOptions) => ({
      files: pathsUnder(pathOf(options))
        .filter((path) => posix.dirname(path) === pathOf(options))
        .map(describe),
    }),
    deleteFile: (options: FileOptions) => {
      bytesAt(pathOf(options))
      files.delete(pathOf(options))
    },
    rmdir: (options: FileOptions) => {
      for (const path of pathsUnder(pathOf(options))) files.delete(path)
    },
  }
}

import { createReadStream, createWriteStream } from 'node:fs'
import { open, rename, rm } from 'node:fs/promises'
import { devNull } from 'node:os'
import { Readable } from 'node:stream'
import { json } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { constants, createGunzip, createGzip } from 'node:zlib'
import { extract, pack, type ExtractEvents, type Pack } from 'tar-stream'
import { z } from 'zod'
import { isKnownFormat } from '#server/platform/database/migrate'
import { CommandError } from '#server/platform/errors'
import type { Part, Snapshot } from './snapshot'
import type { CopiedTable } from './tables'

type Entry = ExtractEvents['entry'][1]

// A backup is a .tar.gz of manifest.json, tables/<name>/<n>.json and media/<key>, in that order.
const Manifest = z.object({ format: z.string(), tables: z.array(z.custom<CopiedTable>()) })
const TABLE_ENTRY = /^tables\/(\w+)\/\d+\.json$/
const FILE_ENTRY = /^media\/(\w+\/[\w-][\w.-]*)$/

/** The file appears only when it is whole and on disk. Only its owner can read it. */
export async function writeArchive(file: string, snapshot: Snapshot): Promise<void> {
  const unfinished = `${file}.partial`
  const tar = pack()
  const gzip = createGzip({ level: constants.Z_BEST_SPEED })
  try {
    const handle = await open(unfinished, 'w', 0o600)
    await Promise.all([
      pipeline(tar, gzip, handle.createWriteStream({ flush: true })),
      addEntries(tar, snapshot),
    ])
    await rename(unfinished, file)
  } catch (error) {
    tar.destroy()
    await rm(unfinished, { force: true })
    throw error
  }
}

async function addEntries(tar: Pack, { parts, ...manifest }: Snapshot) {
  const addJson = (name: string, value: unknown) => {
    const bytes = Buffer.from(JSON.stringify(value))
    return pipeline([bytes], tar.entry({ name, size: bytes.length }))
  }
  await addJson('manifest.json', manifest)
  let count = 0
  for await (const part of parts) {
    if ('table' in part) await addJson(`tables/${part.table}/${++count}.json`, part.rows)
    else
      await pipeline(
        part.content.body,
        tar.entry({ name: `media/${part.key}`, size: part.content.size }),
      )
  }
  tar.finalize()
}

export async function readArchive(file: string): Promise<Snapshot> {
  const { manifest, entries } = await openArchive(file).catch((cause: Error) => {
    throw new CommandError(
      `${file} cannot be read as a backup, so nothing was restored: ${cause.message}`,
    )
  })
  if (!isKnownFormat(manifest.format)) {
    throw new CommandError(`${file} was made by a newer release. Restore it with that release.`)
  }

  async function* parts() {
    for await (const entry of { [Symbol.asyncIterator]: () => entries }) yield await toPart(entry)
  }
  return { ...manifest, parts: parts() }
}

async function openArchive(file: string) {
  // The checksum comes last, so the file is read through once before any of it is used.
  await pipeline(createReadStream(file), createGunzip(), createWriteStream(devNull))

  const tar = extract()
  // A failure also ends the entries, where it is reported.
  pipeline(createReadStream(file), createGunzip(), tar).catch(() => undefined)
  const entries: AsyncIterator<Entry, undefined> = tar[Symbol.asyncIterator]()
  const { value: first } = await entries.next()
  if (first?.header.name !== 'manifest.json') throw new Error('it has no manifest')
  return { manifest: Manifest.parse(await json(first)), entries }
}

async function toPart(entry: Entry): Promise<Part> {
  const { name, size = 0 } = entry.header
  const table = TABLE_ENTRY.exec(name)?.[1]
  if (table) return { table, rows: await json(entry) } as Part
  const key = FILE_ENTRY.exec(name)?.[1]
  if (!key) throw new CommandError(`The backup holds ${name}, which is no part of one.`)
  return { key, content: { body: Readable.from(entry), size } }
}

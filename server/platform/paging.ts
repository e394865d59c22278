import { z } from 'zod'
import type { Page } from '#contract/schemas/common'
import { Refusal } from './errors'

/** The largest key that both databases store, and so the start of a newest-first list. */
export const MAX_SEQ = 2 ** 31 - 1

export const Seq = z.int().min(0).max(MAX_SEQ)

/** The newest `limit` rows whose key is below `before`. */
export interface Window {
  before: number
  limit: number
}

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url')
}

export function decodeCursor<Position>(
  schema: z.ZodType<Position>,
  cursor: string | undefined,
): Position | undefined {
  if (!cursor) return undefined
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw new Refusal('invalid_cursor', { field: 'cursor' })
  }
}

/** Takes up to `limit + 1` rows: the extra one only shows that there is a next page. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  positionOf: (last: Row) => unknown,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return { items: rows.slice(0, limit), nextCursor: last ? encodeCursor(positionOf(last)) : null }
}

/** Pages any list that runs newest first by an increasing key. */
export async function newestFirst<Row extends { seq: number }>(
  { cursor, limit }: { cursor?: string; limit: number },
  load: (window: Window) => Promise<Row[]>,
): Promise<Page<Row>> {
  const rows = await load({ before: decodeCursor(Seq, cursor) ?? MAX_SEQ, limit: limit + 1 })
  return toPage(rows, limit, (last) => last.seq)
}

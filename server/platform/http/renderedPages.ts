import type { FastifyReply } from 'fastify'

/** A list's items that are JSON already, one piece each. */
export interface RenderedItems {
  json: Uint8Array[]
}

const OPENING = Buffer.from('{"items":[')
const COMMA = Buffer.from(',')

export function sendPage(
  reply: FastifyReply,
  { items, ...rest }: { items: unknown[] | RenderedItems; nextCursor: string | null },
) {
  if (Array.isArray(items)) return reply.send({ items, ...rest })
  const pieces: Uint8Array[] = [OPENING]
  for (const item of items.json) {
    if (pieces.length > 1) pieces.push(COMMA)
    pieces.push(item)
  }
  pieces.push(Buffer.from(`],${JSON.stringify(rest).slice(1)}`))
  return reply.type('application/json; charset=utf-8').send(Buffer.concat(pieces))
}

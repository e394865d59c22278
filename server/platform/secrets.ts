import { createHmac, hash, randomBytes } from 'node:crypto'
import type { Db } from './database/database'

export function randomToken(): string {
  return randomBytes(32).toString('base64url')
}

export function sha256(text: string): string {
  return hash('sha256', text, 'base64url')
}

/** `purpose` keeps a hash made for one use from passing for another. */
export function keyedHash(signingKey: string, purpose: string, text: string): string {
  return createHmac('sha256', signingKey).update(`${purpose}\n${text}`).digest('base64url')
}

/** Generated on first start and kept in the database, so that all processes share it. */
export async function loadSigningKey(db: Db): Promise<string> {
  await db
    .insertInto('settings')
    .values({ name: 'signingKey', value: randomToken() })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  const { value } = await db
    .selectFrom('settings')
    .select('value')
    .where('name', '=', 'signingKey')
    .executeTakeFirstOrThrow()
  return value
}

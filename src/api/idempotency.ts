import { IDEMPOTENCY_HEADER } from '#contract/headers'

/** Not `randomUUID`, which browsers withhold from an install that is reached over plain HTTP. */
export function newIdempotencyKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-')
}

/** Request settings under which sending twice saves once. */
export function sentOnce(key: string) {
  return { headers: { [IDEMPOTENCY_HEADER]: key } }
}

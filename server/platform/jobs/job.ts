import type { Db } from '../database/database'
import { prepared, type Params } from '../database/prepared'

export interface JobHandler {
  name: string
  /** Set for a recurring job. */
  everyMs?: number
  run: (payload: unknown) => Promise<void>
}

/** Thrown by a handler that knows how long to wait. Any other error backs off. */
export class RetryLater extends Error {
  constructor(readonly delayMs: number) {
    super(`Asked to retry in ${delayMs} ms`)
  }
}

export const AT_ONCE = new Date(0).toISOString()

const insertJob = prepared((db, p: Params<{ name: string; payload: string; runAt: string }>) =>
  db.insertInto('jobs').values({ name: p.name, payload: p.payload, runAt: p.runAt }),
)

/**
 * A job is a row written in the transaction of its cause, so neither exists without the other.
 * A crash can make it run again, so handlers must bear repeating. Payloads hold ids, not text.
 */
export function defineJob<Payload>(name: string) {
  return {
    enqueue: (trx: Db, payload: Payload, runAt = AT_ONCE) =>
      insertJob.run(trx, { name, payload: JSON.stringify(payload), runAt }),
    handle: (run: (payload: Payload) => Promise<void>): JobHandler => ({
      name,
      run: (payload) => run(payload as Payload),
    }),
  }
}

/** Runs at first start and then at this interval, in one process at a time. */
export function recurringJob(name: string, everyMs: number, run: () => Promise<void>): JobHandler {
  return { name, everyMs, run }
}

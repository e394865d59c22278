import { DAY, HOUR, instant } from './clock'
import type { Feature } from './feature'
import { recurringJob } from './jobs/job'

const IDEMPOTENCY_KEY_LIFETIME = 30 * DAY

export const housekeeping: Feature = {
  jobs: ({ write, clock }) => [
    recurringJob('forget lapsed counters, keys and sessions', HOUR, () =>
      write(async (trx) => {
        const now = instant(clock)
        await trx.deleteFrom('rateCounters').where('resetsAt', '<', now).execute()
        await trx.deleteFrom('sessions').where('expiresAt', '<', now).execute()
        await trx
          .deleteFrom('idempotencyKeys')
          .where('createdAt', '<', instant(clock, -IDEMPOTENCY_KEY_LIFETIME))
          .execute()
      }),
    ),
  ],
}

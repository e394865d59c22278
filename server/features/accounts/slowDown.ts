import { DAY, instant, MINUTE, SECOND } from '#server/platform/clock'
import type { Db } from '#server/platform/database/database'
import type { Platform } from '#server/platform/platform'
import { rateLimited, spendRateLimit } from '#server/platform/rateLimits'
import { identityHash } from './registration'

const FREE_ATTEMPTS = 5
const FIRST_WAIT = 30 * SECOND
const LONGEST_WAIT = 15 * MINUTE

const hashOf = (platform: Platform, email: string) =>
  identityHash(platform, { provider: 'email', subject: email })

/**
 * Counts before the password is checked, so that guesses sent at once are slowed as well. Unknown
 * addresses count too, and so look like any other.
 */
export async function countAttempt(
  platform: Platform,
  email: string,
  network: string,
): Promise<void> {
  const { config, clock, write } = platform
  if (!config.rateLimits) return
  const emailHash = hashOf(platform, email)
  await write(async (trx) => {
    await spendRateLimit(platform, trx, 'passwordAttempts', network)
    const now = instant(clock)
    const { attempts, lastAt } = await trx
      .insertInto('signInAttempts')
      .values({ emailHash, attempts: 0, lastAt: now })
      // An update that changes nothing returns the earlier row, and locks it.
      .onConflict((conflict) => conflict.column('emailHash').doUpdateSet({ emailHash }))
      .returningAll()
      .executeTakeFirstOrThrow()
    if (attempts >= FREE_ATTEMPTS) {
      const wait = Math.min(FIRST_WAIT * 2 ** (attempts - FREE_ATTEMPTS), LONGEST_WAIT)
      const left = Date.parse(lastAt) + wait - Date.parse(now)
      if (left > 0) throw rateLimited(left)
    }
    await trx
      .updateTable('signInAttempts')
      .set({ attempts: attempts + 1, lastAt: now })
      .where('emailHash', '=', emailHash)
      .execute()
  })
}

export async function forgetAttempts(platform: Platform, trx: Db, email: string): Promise<void> {
  await trx.deleteFrom('signInAttempts').where('emailHash', '=', hashOf(platform, email)).execute()
}

export async function forgetOldAttempts({ clock }: Platform, trx: Db): Promise<void> {
  await trx.deleteFrom('signInAttempts').where('lastAt', '<', instant(clock, -DAY)).execute()
}

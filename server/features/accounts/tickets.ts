import { instant } from '#server/platform/clock'
import type { Db } from '#server/platform/database/database'
import type { Platform } from '#server/platform/platform'
import { randomToken, sha256 } from '#server/platform/secrets'

/** A kind of secret that works once, for a while, and for one purpose. Only its hash is stored. */
export function defineTicket<Payload>(purpose: string, lifetimeMs: number) {
  const idOf = (secret: string) => sha256(`${purpose}\n${secret}`)
  return {
    /** A ticket with an owner ends with `revokeTickets`. */
    async issue({ clock }: Platform, trx: Db, payload: Payload, ownerId?: string) {
      const secret = randomToken()
      await trx
        .insertInto('tickets')
        .values({
          id: idOf(secret),
          userId: ownerId,
          payload: JSON.stringify(payload),
          expiresAt: instant(clock, lifetimeMs),
        })
        .execute()
      return secret
    },

    /** Spends the ticket, unless the transaction then fails. */
    async redeem({ clock }: Platform, trx: Db, secret: string): Promise<Payload | undefined> {
      const ticket = await trx
        .deleteFrom('tickets')
        .where('id', '=', idOf(secret))
        .where('expiresAt', '>', instant(clock))
        .returning('payload')
        .executeTakeFirst()
      return ticket && (JSON.parse(ticket.payload) as Payload)
    },
  }
}

export async function revokeTickets(trx: Db, ownerId: string): Promise<void> {
  await trx.deleteFrom('tickets').where('userId', '=', ownerId).execute()
}

export async function forgetExpiredTickets({ clock }: Platform, trx: Db): Promise<void> {
  await trx.deleteFrom('tickets').where('expiresAt', '<=', instant(clock)).execute()
}

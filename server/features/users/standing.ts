import { sql, type Expression } from 'kysely'
import type { Db } from '#server/platform/database/database'
import { prepared, type Params } from '#server/platform/database/prepared'
import { Refusal } from '#server/platform/errors'

// A request is let in before its body arrives, so its write looks at the account again.

interface Writer {
  id: string
  /** As it was when the request began, and so already weighed by its route. */
  isSuspended?: boolean
}

type Standing = 'good' | 'suspended' | 'deleted'

const standing = sql<Standing>`case
  when "users"."deletedAt" is not null then 'deleted'
  when "users"."suspendedAt" is not null then 'suspended'
  else 'good'
end`

/**
 * Holds the account until the transaction ends. A suspension or a deletion therefore either comes
 * first and shows here, or waits and then finds what was written.
 */
export function selectStanding(db: Db, userId: Expression<string>) {
  return db
    .selectFrom('users')
    .select(standing.as('standing'))
    .where('users.id', '=', userId)
    .forShare()
}

export function refuseLostStanding(member: Writer, now: Standing | null): void {
  if (now === 'deleted') throw new Refusal('sign_in_required')
  if (now === 'suspended' && !member.isSuspended) throw new Refusal('suspended')
}

const standingOf = prepared((db, p: Params<{ id: string }>) => selectStanding(db, p.id))

/** For a write that does not begin with `lockPost`, which does the same within its own query. */
export async function holdAccount(trx: Db, member: Writer): Promise<void> {
  refuseLostStanding(member, (await standingOf.one(trx, member)).standing)
}

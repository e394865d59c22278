import { sql, type Expression } from 'kysely'
import type { Db } from '#server/platform/database/database'
import { prepared, type Params } from '#server/platform/database/prepared'
import { Refusal } from '#server/platform/errors'
import type { Member } from '#server/platform/viewer'

// A request is let in before its body arrives, so its write looks at the account again.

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

/** The route has already decided about a member who was suspended when the request began. */
export function refuseLostStanding(member: Member, now: Standing | null): void {
  if (now === 'deleted') throw new Refusal('sign_in_required')
  if (now === 'suspended' && !member.isSuspended) throw new Refusal('suspended')
}

const standingOf = prepared((db, p: Params<{ id: string }>) => selectStanding(db, p.id))

/** For a write that does not begin with `lockPost`, which does the same within its own query. */
export async function holdAccount(trx: Db, member: Member): Promise<void> {
  refuseLostStanding(member, (await standingOf.one(trx, member)).standing)
}

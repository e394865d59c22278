import { CompiledQuery } from 'kysely'
import type { Database, Db } from './database'

const SAVEPOINT = CompiledQuery.raw('savepoint write')
const UNDO = CompiledQuery.raw('rollback to write')
const RELEASE = CompiledQuery.raw('release write')

interface PendingWrite {
  /** Does the work, and gives the call that will report its outcome after the commit. */
  attempt: (trx: Db) => Promise<() => void>
  reject: (error: unknown) => void
}

/**
 * A sync to disk costs more than most writes, so those that arrive in one turn of the event loop
 * share a commit. Each has a savepoint and fails alone; none is reported before the commit.
 */
export function groupCommits(db: Db): Database['write'] {
  const waiting: PendingWrite[] = []

  async function commitWaiting() {
    const group = waiting.splice(0)
    try {
      const reports = await db.transaction().execute(async (trx) => {
        const outcomes = []
        for (const { attempt } of group) outcomes.push(await attempt(trx))
        return outcomes
      })
      for (const report of reports) report()
    } catch (error) {
      for (const { reject } of group) reject(error)
    }
  }

  return (work) =>
    new Promise((resolve, reject: PendingWrite['reject']) => {
      async function attempt(trx: Db) {
        await trx.executeQuery(SAVEPOINT)
        const report = await work(trx).then(
          (result) => () => resolve(result),
          async (error: unknown) => {
            // A full disk ends the whole transaction, and is the cause worth reporting.
            await trx.executeQuery(UNDO).catch(() => Promise.reject(error as Error))
            return () => reject(error)
          },
        )
        await trx.executeQuery(RELEASE)
        return report
      }
      if (waiting.push({ attempt, reject }) === 1) setImmediate(() => void commitWaiting())
    })
}

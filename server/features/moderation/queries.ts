import type { Insertable } from 'kysely'
import type { Db } from '#server/platform/database/database'
import type { ReportsTable } from '#server/platform/database/tables/moderation'

/** Enough to find a post or a comment again and lock it. */
export interface TargetKey {
  targetId: string
  postSeq: number
  commentSeq: number | null
}

const TARGET_KEY = ['reports.targetId', 'reports.postSeq', 'reports.commentSeq'] as const

export function selectPostSeq(db: Db, id: string) {
  return db.selectFrom('posts').select('seq').where('id', '=', id).executeTakeFirst()
}

export function selectText(db: Db, { postSeq, commentSeq }: TargetKey) {
  const text =
    commentSeq === null
      ? db.selectFrom('posts').select(['title', 'body', 'hashtags']).where('seq', '=', postSeq)
      : db.selectFrom('comments').select('body').where('seq', '=', commentSeq)
  return text.executeTakeFirstOrThrow()
}

/** Gives false when this member has reported this before. */
export async function insertReport(trx: Db, report: Insertable<ReportsTable>): Promise<boolean> {
  const inserted = await trx
    .insertInto('reports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .returning('seq')
    .executeTakeFirst()
  return inserted !== undefined
}

export function selectOpenReports(db: Db) {
  return db.selectFrom('reports').where('reports.resolvedAt', 'is', null)
}

/** Sets the target's count from its open reports, and gives it. */
export async function recountReports(trx: Db, target: TargetKey): Promise<number> {
  const { reportCount } = await selectOpenReports(trx)
    .select(({ fn }) => fn.countAll<number>().as('reportCount'))
    .where('targetId', '=', target.targetId)
    .executeTakeFirstOrThrow()
  await trx
    .updateTable(target.commentSeq === null ? 'posts' : 'comments')
    .set({ reportCount })
    .where('id', '=', target.targetId)
    .execute()
  return reportCount
}

/** Gives how many were open. */
export async function resolveReports(
  trx: Db,
  { targetId, reporterIds }: { targetId: string; reporterIds?: string[] },
  resolvedAt: string,
): Promise<number> {
  let open = trx
    .updateTable('reports')
    .set({ resolvedAt })
    .where('targetId', '=', targetId)
    .where('resolvedAt', 'is', null)
  if (reporterIds) open = open.where('reporterId', 'in', reporterIds)
  return Number((await open.executeTakeFirst()).numUpdatedRows)
}

function selectReportedTargets(db: Db) {
  return selectOpenReports(db).select(TARGET_KEY).distinct()
}

/** In the order of their posts, so that two transactions lock them alike. */
export function selectTargetsReportedBy(db: Db, reporterIds: string[]) {
  return selectReportedTargets(db)
    .where('reporterId', 'in', reporterIds)
    .orderBy('postSeq')
    .execute()
}

export function selectReportedTargetsOf(db: Db, authorId: string) {
  return selectReportedTargets(db)
    .innerJoin('posts', 'posts.seq', 'reports.postSeq')
    .leftJoin('comments', 'comments.seq', 'reports.commentSeq')
    .where((eb) => eb(eb.fn.coalesce('comments.authorId', 'posts.authorId'), '=', authorId))
    .where('posts.feed', '<>', 'articles')
    .execute()
}

/** Articles belong to the service rather than to the operator who typed them. */
export async function selectTargetsWrittenBy(db: Db, authorId: string): Promise<TargetKey[]> {
  const posts = await db
    .selectFrom('posts')
    .select(['id as targetId', 'seq as postSeq'])
    .where('authorId', '=', authorId)
    .where('status', '<>', 'deleted')
    .where('feed', '<>', 'articles')
    .execute()
  const comments = await db
    .selectFrom('comments')
    .select(['id as targetId', 'postSeq', 'seq as commentSeq'])
    .where('authorId', '=', authorId)
    .where('status', '<>', 'deleted')
    .execute()
  return [...comments, ...posts.map((post) => ({ ...post, commentSeq: null }))].sort(
    (a, b) => a.postSeq - b.postSeq,
  )
}

export type Purgeable = 'posts' | 'comments'

export async function selectDeletedBefore(db: Db, table: Purgeable, before: string, limit: number) {
  const rows = await db
    .selectFrom(table)
    .select('seq')
    .where('deletedAt', '<=', before)
    .limit(limit)
    .execute()
  return rows.map(({ seq }) => seq)
}

export async function deleteRows(trx: Db, table: Purgeable, seqs: number[]) {
  await trx
    .deleteFrom(table)
    .where((eb) => eb('seq', '=', eb.fn.any(eb.val(seqs))))
    .execute()
}

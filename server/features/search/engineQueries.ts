import { sql, type SqlBool } from 'kysely'
import type { Db } from '#server/platform/database/database'
import { dialectOf } from '#server/platform/database/dialectOf'
import type { Params } from '#server/platform/database/prepared'
import type { TokenQuery } from './tokens'

export interface IndexRow {
  seq: number
  tokens: string
}

const PAGES_PER_MERGE = 200

const fts5 = {
  operators: { all: ' AND ', any: ' OR ', except: ' NOT ' },

  selectMatches: (db: Db, p: Params<{ match: string; before: number }>) =>
    db
      .selectFrom('searchIndex')
      .innerJoin('posts', (join) => join.on('posts.seq', '=', sql`-"searchIndex".rowid`))
      .where(sql<SqlBool>`"searchIndex" match ${p.match}`)
      .where('searchIndex.rowid', '>', sql<number>`-${p.before}`)
      .orderBy('searchIndex.rowid'),

  async replace(trx: Db, seqs: number[], rows: IndexRow[]) {
    // Rows that arrive in rising order are written as one segment.
    const rising = rows
      .map(({ seq, tokens }) => ({ rowid: -seq, tokens }))
      .sort((a, b) => a.rowid - b.rowid)
    await sql`delete from "searchIndex" where rowid in (select -value from json_each(${seqs}))`.execute(
      trx,
    )
    await sql`insert into "searchIndex" (rowid, tokens)
      select value ->> 'rowid', value ->> 'tokens' from json_each(${rising})`.execute(trx)
  },

  async tidy(trx: Db) {
    const changes = sql<{ count: number }>`select total_changes() as count`
    const countChanges = async () => (await changes.execute(trx)).rows[0]?.count ?? 0
    const before = await countChanges()
    await sql`insert into "searchIndex" ("searchIndex", rank)
      values ('merge', ${sql.lit(-PAGES_PER_MERGE)})`.execute(trx)
    // FTS5's own sign that there was nothing left to merge.
    return { isDone: (await countChanges()) - before < 2 }
  },
}

const gin: typeof fts5 = {
  operators: { all: ' & ', any: ' | ', except: ' & !' },

  selectMatches: (db, p) =>
    db
      .selectFrom('searchIndex')
      .innerJoin('posts', 'posts.seq', 'searchIndex.postSeq')
      .where(sql<SqlBool>`tokens @@ ${p.match}::tsquery`)
      .where('searchIndex.postSeq', '<', p.before)
      .orderBy('searchIndex.postSeq', 'desc'),

  async replace(trx, seqs, rows) {
    await sql`delete from "searchIndex" where "postSeq" = any(${seqs})`.execute(trx)
    await sql`insert into "searchIndex" ("postSeq", tokens)
      select seq, tokens::tsvector
      from json_to_recordset(${JSON.stringify(rows)}) as row(seq integer, tokens text)`.execute(trx)
  },

  async tidy(trx) {
    await sql`select gin_clean_pending_list('"searchIndex_tokens"')`.execute(trx)
    await sql`analyze "searchIndex"`.execute(trx)
    return { isDone: true }
  },
}

/** All that differs between SQLite's full-text index and PostgreSQL's. */
export function engineOf(db: Db) {
  return dialectOf(db) === 'sqlite' ? fts5 : gin
}

export function toMatchText(db: Db, query: TokenQuery): string {
  const { operators } = engineOf(db)
  const write = (part: TokenQuery): string =>
    typeof part === 'string' ? part : `(${part.parts.map(write).join(operators[part.operator])})`
  return write(query)
}

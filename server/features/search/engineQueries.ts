import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely'
import type { Db } from '#server/platform/database/database'
import { dialectOf } from '#server/platform/database/dialectOf'
import type { Params } from '#server/platform/database/prepared'
import type { Tables } from '#server/platform/database/tables'
import type { TokenQuery } from './tokens'

interface IndexRow {
  seq: number
  tokens: string
}

/** Requests wait for a step, and this many take about 10 ms. */
const PAGES_PER_MERGE = 50

/** Where a common word fills its page; reading these costs about as much as asking GIN. */
const RECENT_ROWS = 3000

export type Matches = SelectQueryBuilder<Tables, 'posts' | 'searchIndex', object>

export type Pass = 'recent' | 'all'

interface Engine {
  operators: Record<Exclude<TokenQuery, string>['operator'], string>
  /** Each pass carries on where the one before it ended short. */
  passes: Pass[]
  /** Newest first. */
  selectMatches: (db: Db, p: Params<{ match: string; before: number }>, pass: Pass) => Matches
  /** Drops the entries of `seqs`, and writes `rows`. */
  replace: (trx: Db, seqs: number[], rows: IndexRow[]) => Promise<void>
  /** One short step towards a compact index. */
  compact: (trx: Db, step: number) => Promise<{ isDone: boolean }>
}

const fts5: Engine = {
  operators: { all: ' AND ', any: ' OR ', except: ' NOT ' },

  passes: ['all'],

  selectMatches: (db, p) =>
    db
      .selectFrom('searchIndex')
      .innerJoin('posts', (join) => join.on('posts.seq', '=', sql`-"searchIndex".rowid`))
      .where(sql<SqlBool>`"searchIndex" match ${p.match}`)
      .where('searchIndex.rowid', '>', sql<number>`-${p.before}`)
      .orderBy('searchIndex.rowid'),

  async replace(trx, seqs, rows) {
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

  async compact(trx, step) {
    // A negative count starts merging everything, and would start over after each new post.
    const pages = step === 0 ? -PAGES_PER_MERGE : PAGES_PER_MERGE
    const changes = sql<{ count: number }>`select total_changes() as count`
    const countChanges = async () => (await changes.execute(trx)).rows[0]?.count ?? 0
    const before = await countChanges()
    await sql`insert into "searchIndex" ("searchIndex", rank)
      values ('merge', ${sql.lit(pages)})`.execute(trx)
    // FTS5's own sign that there was nothing left to merge.
    return { isDone: (await countChanges()) - before < 2 }
  },
}

const gin: Engine = {
  operators: { all: ' & ', any: ' | ', except: ' & !' },

  // GIN has no order, and left to choose, the planner walks the whole table for a rare word.
  passes: ['recent', 'all'],

  selectMatches(db, { match, before }, pass) {
    const recent = sql`select "postSeq" as seq from (
      select * from "searchIndex" where "postSeq" < ${before}
      order by "postSeq" desc limit ${sql.lit(RECENT_ROWS)}
    ) as recent where tokens @@ ${match}::tsquery`
    // `+ 0` keeps the planner off the primary key.
    const all = sql`select "postSeq" + 0 as seq from "searchIndex"
      where tokens @@ ${match}::tsquery and "postSeq" + 0 < ${before} order by seq desc`
    return joinPosts(db, { recent, all }[pass])
  },

  async replace(trx, seqs, rows) {
    await sql`delete from "searchIndex" where "postSeq" = any(${seqs})`.execute(trx)
    await sql`insert into "searchIndex" ("postSeq", tokens)
      select seq, tokens::tsvector
      from json_to_recordset(${JSON.stringify(rows)}) as row(seq integer, tokens text)`.execute(trx)
  },

  async compact(trx) {
    await sql`select gin_clean_pending_list('"searchIndex_tokens"')`.execute(trx)
    await sql`analyze "searchIndex"`.execute(trx)
    return { isDone: true }
  },
}

/** The limit makes the planner look posts up one at a time, and so stop at a full page. */
function joinPosts(db: Db, seqs: RawBuilder<unknown>): Matches {
  const post = sql`lateral (select * from posts where posts.seq = "searchIndex".seq limit 1)`
  return db
    .selectFrom([
      sql<Tables['searchIndex']>`(${seqs})`.as('searchIndex'),
      post.$castTo<Tables['posts']>().as('posts'),
    ])
    .orderBy(sql`"searchIndex".seq`, 'desc')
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

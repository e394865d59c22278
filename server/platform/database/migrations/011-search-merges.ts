import { sql } from 'kysely'
import type { Schema } from '../columns'
import { dialectOf } from '../dialectOf'

export async function up(db: Schema) {
  if (dialectOf(db) !== 'sqlite') return
  // Each post adds a piece that every search must open, and by default sixteen may gather.
  await sql`insert into "searchIndex" ("searchIndex", rank) values ('crisismerge', 5)`.execute(db)
  // Compaction drops deleted entries in short steps. FTS5 would do it in one, of many seconds.
  await sql`insert into "searchIndex" ("searchIndex", rank) values ('deletemerge', 0)`.execute(db)
}

import { sql } from 'kysely'
import { belongsTo, required, type Schema } from '../columns'
import { dialectOf } from '../dialectOf'

export function up(db: Schema) {
  return dialectOf(db) === 'sqlite' ? createFtsIndex(db) : createGinIndex(db)
}

async function createFtsIndex(db: Schema) {
  await sql`create virtual table "searchIndex" using fts5(
    tokens, tokenize = 'ascii', content = '', contentless_delete = 1, detail = none
  )`.execute(db)
  // A virtual table takes no foreign key.
  await sql`create trigger "searchIndex_purge" after delete on posts begin
    delete from "searchIndex" where rowid = -old.seq;
  end`.execute(db)
}

async function createGinIndex({ schema }: Schema) {
  await schema
    .createTable('searchIndex')
    .addColumn('postSeq', 'integer', (column) => belongsTo('posts.seq')(column).primaryKey())
    .addColumn('tokens', sql`tsvector`, required)
    .execute()
  await schema
    .createIndex('searchIndex_tokens')
    .on('searchIndex')
    .using('gin')
    .column('tokens')
    .execute()
}

import { belongsTo, required, type Schema } from '../columns'

export async function up({ schema }: Schema) {
  await schema
    .createTable('articles')
    .addColumn('postSeq', 'integer', (column) => belongsTo('posts.seq')(column).primaryKey())
    .addColumn('titleEn', 'text')
    .addColumn('bodyEn', 'text')
    .addColumn('pinned', 'integer', required)
    .addColumn('topic', 'text', required)
    .execute()
}

import { belongsTo, required, sequence, type Schema } from '../columns'

export async function up({ schema }: Schema) {
  await schema
    .createTable('articles')
    .addColumn('postSeq', 'integer', (column) => belongsTo('posts.seq')(column).primaryKey())
    .addColumn('titleEn', 'text')
    .addColumn('bodyEn', 'text')
    .addColumn('pinned', 'integer', required)
    .addColumn('topic', 'text', required)
    .execute()

  await schema
    .createTable('benefits')
    .addColumn('seq', 'integer', sequence)
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('countryCode', 'text', required)
    .addColumn('partnerName', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('url', 'text', required)
    .addColumn('validFrom', 'text', required)
    .addColumn('validTo', 'text', required)
    .addColumn('active', 'integer', required)
    .execute()
  await schema.createIndex('benefits_ending').on('benefits').column('validTo').execute()
}

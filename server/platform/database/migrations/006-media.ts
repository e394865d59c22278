import { belongsTo, counter, primaryKey, required, type Schema } from '../columns'

export async function up({ schema }: Schema) {
  await schema
    .createTable('media')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', belongsTo('users.id'))
    .addColumn('kind', 'text', required)
    .addColumn('postSeq', 'integer', (column) => column.references('posts.seq'))
    .addColumn('position', 'integer', counter)
    .addColumn('width', 'integer', counter)
    .addColumn('height', 'integer', counter)
    .addColumn('durationSec', 'double precision')
    .addColumn('posterId', 'text')
    .addColumn('createdAt', 'text', required)
    .execute()
  await schema.createIndex('media_post').on('media').columns(['postSeq', 'position']).execute()
}

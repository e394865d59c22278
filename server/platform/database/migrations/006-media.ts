import { belongsTo, counter, primaryKey, required, type Schema } from '../columns'

export async function up({ schema }: Schema) {
  await schema
    .createTable('media')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', belongsTo('users.id'))
    .addColumn('kind', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('attempts', 'integer', counter)
    // No cascade: the files must be erased with the row.
    .addColumn('postSeq', 'integer', (column) => column.references('posts.seq'))
    .addColumn('position', 'integer', counter)
    .addColumn('width', 'integer', counter)
    .addColumn('height', 'integer', counter)
    .addColumn('durationSec', 'double precision')
    .addColumn('frameRatio', 'double precision')
    .addColumn('posterId', 'text')
    .addColumn('createdAt', 'text', required)
    .execute()
  await schema.createIndex('media_post').on('media').columns(['postSeq', 'position']).execute()
  await schema.createIndex('media_owner').on('media').columns(['ownerId', 'state']).execute()
  await schema.createIndex('media_expiry').on('media').columns(['state', 'createdAt']).execute()
}

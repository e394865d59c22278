import { belongsTo, counter, required, sequence, type Schema } from '../columns'

export async function up(db: Schema) {
  await createNotifications(db)
  await createPushTokens(db)
}

async function createNotifications({ schema }: Schema) {
  await schema
    .createTable('notifications')
    .addColumn('seq', 'integer', sequence)
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('kind', 'text', required)
    .addColumn('postSeq', 'integer', belongsTo('posts.seq'))
    .addColumn('commentSeq', 'integer', (column) =>
      column.references('comments.seq').onDelete('cascade'),
    )
    .addColumn('isRead', 'integer', counter)
    .addColumn('createdAt', 'text', required)
    .execute()

  const index = (name: string) => schema.createIndex(`notifications_${name}`).on('notifications')
  await index('user').columns(['userId', 'seq']).execute()
  await index('unread').columns(['userId', 'isRead']).execute()
  // Purging a post or a comment would otherwise scan the table for its alerts.
  await index('post').column('postSeq').execute()
  await index('comment').column('commentSeq').execute()
}

async function createPushTokens({ schema }: Schema) {
  await schema
    .createTable('pushTokens')
    .addColumn('seq', 'integer', sequence)
    .addColumn('token', 'text', (column) => column.notNull().unique())
    .addColumn('sessionId', 'text', belongsTo('sessions.id'))
    .addColumn('platform', 'text', required)
    .execute()
  await schema.createIndex('pushTokens_session').on('pushTokens').column('sessionId').execute()
}

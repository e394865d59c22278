import { belongsTo, primaryKey, required, type Schema } from '../columns'

export async function up({ schema }: Schema) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('nickname', 'text', required)
    .addColumn('nicknameKey', 'text', (column) => column.unique())
    .addColumn('avatarMediaId', 'text')
    .addColumn('birthYear', 'integer')
    .addColumn('role', 'text', (column) => column.notNull().defaultTo('member'))
    .addColumn('notifyComments', 'integer', (column) => column.notNull().defaultTo(1))
    .addColumn('language', 'text', (column) => column.notNull().defaultTo('ko'))
    .addColumn('createdAt', 'text', required)
    .addColumn('suspendedAt', 'text')
    .addColumn('deletedAt', 'text')
    .execute()
  await schema.createIndex('users_avatar').on('users').column('avatarMediaId').execute()

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('expiresAt', 'text', required)
    .execute()
  await schema.createIndex('sessions_user').on('sessions').column('userId').execute()
}

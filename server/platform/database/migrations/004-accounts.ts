import { belongsTo, required, type Schema } from '../columns'

export async function up({ schema }: Schema) {
  await schema
    .createTable('identities')
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('passwordHash', 'text')
    .addPrimaryKeyConstraint('identities_pk', ['provider', 'subject'])
    .execute()
  await schema.createIndex('identities_user').on('identities').column('userId').execute()
}

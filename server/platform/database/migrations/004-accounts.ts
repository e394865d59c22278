import { belongsTo, primaryKey, required, type Schema } from '../columns'

export async function up({ schema }: Schema) {
  await schema
    .createTable('identities')
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('passwordHash', 'text')
    .addColumn('providerGrant', 'text')
    .addPrimaryKeyConstraint('identities_pk', ['provider', 'subject'])
    .execute()
  await schema.createIndex('identities_user').on('identities').column('userId').execute()

  await schema.createTable('barredIdentities').addColumn('hash', 'text', primaryKey).execute()

  await schema
    .createTable('signInAttempts')
    .addColumn('emailHash', 'text', primaryKey)
    .addColumn('attempts', 'integer', required)
    .addColumn('lastAt', 'text', required)
    .execute()

  await schema
    .createTable('tickets')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('payload', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute()
  await schema.createIndex('tickets_user').on('tickets').column('userId').execute()
}

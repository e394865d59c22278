import { counter, primaryKey, required, sequence, type Schema } from '../columns'

export async function up({ schema }: Schema) {
  await schema
    .createTable('settings')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute()

  await schema.createTable('shippedContent').addColumn('key', 'text', primaryKey).execute()

  await schema
    .createTable('rateCounters')
    .addColumn('key', 'text', primaryKey)
    .addColumn('uses', 'integer', required)
    .addColumn('resetsAt', 'text', required)
    .execute()

  await schema
    .createTable('idempotencyKeys')
    .addColumn('userId', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('fingerprint', 'text', required)
    .addColumn('savedId', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('idempotencyKeys_pk', ['userId', 'key'])
    .execute()

  await schema
    .createTable('jobs')
    .addColumn('seq', 'integer', sequence)
    .addColumn('name', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('uniqueKey', 'text', (column) => column.unique())
    .addColumn('attempts', 'integer', counter)
    .addColumn('runAt', 'text', required)
    .execute()
  await schema.createIndex('jobs_due').on('jobs').columns(['runAt', 'seq']).execute()
}

import { sql, type ColumnDefinitionBuilder as Column, type SqlBool } from 'kysely'
import { belongsTo, required, sequence, type Schema } from '../columns'

const publicId = (column: Column) => column.notNull().unique()

export async function up(db: Schema) {
  await createReports(db)
  await createOperatorLog(db)

  await db.schema
    .createTable('bannedWords')
    .addColumn('seq', 'integer', sequence)
    .addColumn('id', 'text', publicId)
    .addColumn('key', 'text', (column) => column.notNull().unique())
    .addColumn('word', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute()

  // With the nickname in it, a search among members reads only the index.
  await db.schema
    .createIndex('users_newest')
    .on('users')
    .columns(['createdAt', 'id', 'nicknameKey'])
    .execute()
}

async function createReports({ schema }: Schema) {
  await schema
    .createTable('reports')
    .addColumn('seq', 'integer', sequence)
    .addColumn('reporterId', 'text', belongsTo('users.id'))
    .addColumn('targetId', 'text', required)
    .addColumn('postSeq', 'integer', belongsTo('posts.seq'))
    .addColumn('commentSeq', 'integer', (column) =>
      column.references('comments.seq').onDelete('cascade'),
    )
    .addColumn('reason', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('resolvedAt', 'text')
    .addColumn('title', 'text')
    .addColumn('hashtags', 'text', required)
    .addColumn('body', 'text', required)
    .addUniqueConstraint('reports_once', ['reporterId', 'targetId'])
    .execute()
  await schema.createIndex('reports_post').on('reports').column('postSeq').execute()
  await schema.createIndex('reports_comment').on('reports').column('commentSeq').execute()
  await schema
    .createIndex('reports_open')
    .on('reports')
    .columns(['targetId', 'seq'])
    .where(sql<SqlBool>`"resolvedAt" is null`)
    .execute()
}

async function createOperatorLog({ schema }: Schema) {
  const outlives = (target: string) => (column: Column) =>
    column.references(target).onDelete('set null')

  await schema
    .createTable('operatorLog')
    .addColumn('seq', 'integer', sequence)
    .addColumn('id', 'text', publicId)
    .addColumn('action', 'text', required)
    .addColumn('operatorId', 'text', (column) => column.references('users.id'))
    .addColumn('memberId', 'text', (column) => column.references('users.id'))
    .addColumn('postSeq', 'integer', outlives('posts.seq'))
    .addColumn('commentSeq', 'integer', outlives('comments.seq'))
    .addColumn('label', 'text')
    .addColumn('createdAt', 'text', required)
    .execute()
  await schema.createIndex('operatorLog_post').on('operatorLog').column('postSeq').execute()
  await schema.createIndex('operatorLog_comment').on('operatorLog').column('commentSeq').execute()
}

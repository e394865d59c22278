import { sql, type SqlBool } from 'kysely'
import { belongsTo, counter, required, sequence, type Schema } from '../columns'

export async function up(db: Schema) {
  await createPosts(db)
  await createBoardIndexes(db)
  await createComments(db)
  await createRelations(db)
}

async function createPosts({ schema }: Schema) {
  await schema
    .createTable('posts')
    .addColumn('seq', 'integer', sequence)
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('authorId', 'text', (column) => column.references('users.id'))
    .addColumn('feed', 'text', required)
    .addColumn('status', 'text', (column) => column.notNull().defaultTo('visible'))
    .addColumn('countryCode', 'text')
    .addColumn('cityId', 'text', (column) => column.references('cities.id'))
    .addColumn('likeCount', 'integer', counter)
    .addColumn('peakLikeCount', 'integer', counter)
    .addColumn('unlikedAt', 'text')
    .addColumn('commentCount', 'integer', counter)
    .addColumn('answerCount', 'integer', counter)
    .addColumn('reportCount', 'integer', counter)
    .addColumn('acceptedCommentId', 'text')
    .addColumn('coverMediaId', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('deletedAt', 'text')
    .addColumn('title', 'text', required)
    .addColumn('hashtags', 'text', required)
    .addColumn('excerpt', 'text', required)
    // Last, so that SQLite reads a list's columns without following a long body's overflow pages.
    .addColumn('body', 'text', required)
    .execute()
  await schema.createIndex('posts_author').on('posts').columns(['authorId', 'seq']).execute()
  await schema
    .createIndex('posts_inquirer')
    .on('posts')
    .columns(['authorId', 'feed', 'seq'])
    .where(sql<SqlBool>`feed = 'inquiry'`)
    .execute()
  await schema
    .createIndex('posts_deleted')
    .on('posts')
    .column('deletedAt')
    .where('deletedAt', 'is not', null)
    .execute()
}

/** One index for each board, order and filter, so that any page is read straight off one. */
async function createBoardIndexes({ schema }: Schema) {
  const boards = {
    feed: { column: 'feed', holds: '' },
    country: { column: 'countryCode', holds: ` and feed = 'places'` },
    city: { column: 'cityId', holds: ' and "cityId" is not null' },
  }
  const orders = { new: ['seq'], likes: ['likeCount', 'seq'] }
  const filters = { all: '', unanswered: ' and "answerCount" = 0' }

  for (const [board, { column, holds }] of Object.entries(boards)) {
    for (const [order, keys] of Object.entries(orders)) {
      for (const [filter, condition] of Object.entries(filters)) {
        await schema
          .createIndex(`posts_${board}_${order}_${filter}`)
          .on('posts')
          .columns([column, ...keys])
          .where(sql.raw<SqlBool>(`status <> 'deleted'${holds}${condition}`))
          .execute()
      }
    }
  }
}

async function createComments({ schema }: Schema) {
  await schema
    .createTable('comments')
    .addColumn('seq', 'integer', sequence)
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('postSeq', 'integer', belongsTo('posts.seq'))
    .addColumn('authorId', 'text', belongsTo('users.id'))
    .addColumn('status', 'text', (column) => column.notNull().defaultTo('visible'))
    .addColumn('replyToId', 'text')
    .addColumn('threadId', 'text')
    .addColumn('reportCount', 'integer', counter)
    .addColumn('createdAt', 'text', required)
    .addColumn('deletedAt', 'text')
    .addColumn('body', 'text', required)
    .execute()
  await schema.createIndex('comments_post').on('comments').columns(['postSeq', 'seq']).execute()
  await schema.createIndex('comments_author').on('comments').columns(['authorId', 'seq']).execute()
  await schema
    .createIndex('comments_deleted')
    .on('comments')
    .column('deletedAt')
    .where('deletedAt', 'is not', null)
    .execute()
}

async function createRelations({ schema }: Schema) {
  await schema
    .createTable('likes')
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('postSeq', 'integer', belongsTo('posts.seq'))
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('likes_pk', ['userId', 'postSeq'])
    .execute()
  await schema.createIndex('likes_post').on('likes').column('postSeq').execute()

  await schema
    .createTable('bookmarks')
    .addColumn('seq', 'integer', sequence)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('postSeq', 'integer', belongsTo('posts.seq'))
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('bookmarks_once', ['userId', 'postSeq'])
    .execute()
  await schema.createIndex('bookmarks_user').on('bookmarks').columns(['userId', 'seq']).execute()
  await schema.createIndex('bookmarks_post').on('bookmarks').column('postSeq').execute()

  await schema
    .createTable('blocks')
    .addColumn('blockerId', 'text', belongsTo('users.id'))
    .addColumn('blockedId', 'text', belongsTo('users.id'))
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('blocks_pk', ['blockerId', 'blockedId'])
    .execute()
  await schema.createIndex('blocks_blocked').on('blocks').column('blockedId').execute()
}

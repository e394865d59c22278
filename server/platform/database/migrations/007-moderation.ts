import { primaryKey, required, type Schema } from '../columns'

export async function up({ schema }: Schema) {
  await schema
    .createTable('bannedWords')
    .addColumn('key', 'text', primaryKey)
    .addColumn('word', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute()
}

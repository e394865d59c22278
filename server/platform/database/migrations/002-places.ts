import { primaryKey, required, type Schema } from '../columns'

export async function up({ schema }: Schema) {
  await schema
    .createTable('cities')
    .addColumn('id', 'text', primaryKey)
    .addColumn('countryCode', 'text', required)
    .addColumn('nameKo', 'text', required)
    .addColumn('nameEn', 'text', required)
    .addColumn('aliases', 'text', required)
    .addColumn('sortOrder', 'integer', required)
    .execute()
  await schema
    .createIndex('cities_country')
    .on('cities')
    .columns(['countryCode', 'sortOrder'])
    .execute()
}

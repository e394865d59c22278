import { randomUUID } from 'node:crypto'
import pg from 'pg'

/** A PostgreSQL server on which tests may create databases. Without it they use SQLite. */
export const postgresUrl = process.env.TEST_DATABASE_URL

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`
  await administer(`create database ${name}`)
  const url = new URL(postgresUrl)
  url.pathname = name
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) }
}

export async function administer(statement) {
  const client = new pg.Client(postgresUrl)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

import { findBrowser } from './findBrowser.js'
import { run } from './run.js'

if (!process.env.TEST_DATABASE_URL) {
  console.log('TEST_DATABASE_URL is not set: the server is tested on SQLite alone, not PostgreSQL.')
}
if (!findBrowser()) run('npx', ['playwright', 'install', '--with-deps', 'chromium'])

run('npx', ['vitest', 'run'])
run('npx', ['playwright', 'test'])

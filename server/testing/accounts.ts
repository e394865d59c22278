import { createClient } from './client'
import { PASSWORD } from './process'

export const CONSENT = { birthYear: 1990, confirmAge: true, agreeTerms: true }

export const signUpForm = (nickname: string, changes = {}) => ({
  email: `${nickname.toLowerCase()}@example.com`,
  password: PASSWORD,
  nickname,
  ...CONSENT,
  ...changes,
})

/** The person behind an answer of `{ token, user }`. */
export const signedIn = (server, { token, user }) => ({
  ...user,
  ...createClient(server.url, token),
})

/** A member with an address and a password, unlike `server.member`. */
export async function signUp(server, nickname: string, changes = {}) {
  return signedIn(server, await server.guest.post('/auth/signup', signUpForm(nickname, changes)))
}

export function trySignIn(server, email: string, password = PASSWORD) {
  return server.guest.attempt('POST', '/auth/signin', { email, password })
}

/** Every row of every table, as one text to search. */
export async function dumpDatabase({ db }): Promise<string> {
  const tables = await db.introspection.getTables()
  const rows = await Promise.all(
    tables.map(({ name }) => db.selectFrom(name).selectAll().execute()),
  )
  return JSON.stringify(rows)
}

import { startServer } from './server'

/** A server without the shipped articles in the way, on which Mina has asked these, oldest first. */
export async function startWithTitles(titles: (string | object)[] = [], settings = {}) {
  const server = await startServer(settings)
  await server.db.deleteFrom('posts').execute()
  const mina = await server.member('Mina')
  const posts = []
  for (const title of titles)
    posts.push(await mina.ask(typeof title === 'string' ? { title } : title))

  const search = async (q: string, params = {}, as = server.guest) =>
    titlesOf(await as.all(`/search?${new URLSearchParams({ q, ...params })}`))
  const similar = async (title: string, params = {}, as = server.guest) =>
    titlesOf(await as.all(`/search/similar?${new URLSearchParams({ title, ...params })}`))
  return { ...server, mina, posts, search, similar }
}

const titlesOf = (posts: { title: string }[]) => posts.map(({ title }) => title)

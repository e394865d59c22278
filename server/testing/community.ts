import { FIVE_REPORTERS } from './moderation'
import { startServer } from './server'

/** Mina has asked a question, Joon is a bystander and Olive the operator; five stand ready to report. */
export async function startCommunity(settings = {}) {
  const server = await startServer(settings)
  const [mina, joon, ...five] = await server.members('Mina', 'Joon', ...FIVE_REPORTERS)
  return { ...server, mina, joon, five, olive: await server.operator(), post: await mina.ask() }
}

import { onTestFinished } from 'vitest'
import { startSession } from '#server/features/users/sessions'
import { createClient } from './client'
import { startServer } from './server'
import { startFcmStandIn } from './standIns/fcm'

export const register = (member, token: string) =>
  member.put('/me/pushToken', { token, platform: 'android' })

/** A server that sends to the FCM stand-in. Mina has asked a question on her phone, token `T`. */
export async function startPushScene() {
  const fcm = await startFcmStandIn()
  onTestFinished(fcm.close)
  const server = await startServer(fcm.env)
  const [mina, joon] = await server.members('Mina', 'Joon')
  await register(mina, 'T')

  async function onAnotherPhone(member, token: string) {
    const { platform, url } = server
    const session = await platform.write((trx) => startSession(platform, trx, member.id))
    await register(createClient(url, session), token)
  }

  return {
    ...server,
    fcm,
    mina,
    joon,
    post: await mina.ask(),
    onAnotherPhone,
    /** Lets time pass and due jobs run, and gives the token of every push delivered so far. */
    async deliveredAfter(ms = 0) {
      server.clock.advance(ms)
      await server.runJobs()
      return fcm.delivered.map(({ token }) => token)
    },
  }
}

import { PASSWORD } from '#server/testing/process'
import { startFcmStandIn } from '#server/testing/standIns/fcm'
import { screen } from '../boards'
import { test as base, expect } from '../test'
import { Phone } from './phone'

export { expect }

/** Adds a `phone` with the app installed, and a server that pushes to the `fcm` stand-in. */
export const test = base.extend({
  system: ['android', { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  fcm: async ({}, use) => {
    const fcm = await startFcmStandIn()
    await use(fcm)
    await fcm.close()
  },

  settings: ({ fcm }, use) => use(fcm.env),

  phone: async ({ context, server, system }, use) => {
    const errors = []
    context.on('weberror', (thrown) => errors.push(thrown.error().stack))
    await use(new Phone(context, server.url, system))
    expect(errors, 'uncaught errors in the app').toEqual([])
  },
})

/** Starts the app, signs in through its form, and ends on Home. */
export async function launchAs(phone: Phone, member: { email: string }) {
  const app = await phone.launch('travelcommunity://sign-in?next=/home')
  await app.locator('input[type=email]').fill(member.email)
  await app.locator('input[type=password]').fill(PASSWORD)
  await app.keyboard.press('Enter')
  await expect(app).toHaveURL('https://localhost/home')
  await expect(screen(app)).toHaveCount(1)
  return app
}

/** Resolves once the server has taken a push token from the phone. Call it before the cause. */
export function tokenSaved(context) {
  return context.waitForEvent('response', {
    predicate: (response) =>
      response.request().method() === 'PUT' &&
      response.url().endsWith('/me/pushToken') &&
      response.ok(),
    timeout: 90_000,
  })
}

import { generateKeyPairSync } from 'node:crypto'
import { expect, test } from 'vitest'
import { loadConfig } from './config'

const APPLE = { APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY', APPLE_SERVICES_ID: 'app.example.web' }

test('with no settings, mail and social sign-in are off', () => {
  expect(loadConfig({})).toMatchObject({ mail: null, kakao: null, google: null, apple: null })
})

test.for([
  [{ KAKAO_CLIENT_ID: 'id', KAKAO_CLIENT_SECRET: 'secret' }, 'KAKAO_ADMIN_KEY: is needed'],
  [{ GOOGLE_CLIENT_ID: 'id' }, 'GOOGLE_CLIENT_SECRET: is needed'],
  [{ ...APPLE, APPLE_PRIVATE_KEY: 'AuthKey.p8' }, 'APPLE_PRIVATE_KEY: must be the text'],
  [{ SMTP_URL: 'smtp://mail.example' }, 'MAIL_FROM: is needed'],
  [{ SMTP_URL: 'mail.example:587', MAIL_FROM: 'a@mail.example' }, 'SMTP_URL: must be an address'],
])('%j stops the start and names the fault', ([settings, fault]) => {
  expect(() => loadConfig(settings)).toThrow(fault)
})

test('Apple’s key may be given on one line', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const oneLine = privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', '\\n')
  const { apple } = loadConfig({ ...APPLE, APPLE_PRIVATE_KEY: oneLine })
  expect(apple.privateKey.equals(privateKey)).toBe(true)
})

import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { APP_ID, APP_LINK_PATHS, APP_SCHEME, PUSH_CHANNEL } from '#contract/nativeApp'
import { loadConfig } from '#server/platform/config/config'
import { startServer } from '#server/testing/server'

const FILES = ['apple-app-site-association', 'assetlinks.json']
const [UPLOAD_KEY, PLAY_KEY] = ['ab', 'CD'].map((byte) => Array(32).fill(byte).join(':'))

const fetchFiles = (url: string) =>
  Promise.all(FILES.map((name) => fetch(`${url}/.well-known/${name}`, { redirect: 'error' })))

test('both systems find the app named as JSON, without a redirect', async () => {
  const { url } = await startServer({
    IOS_TEAM_ID: 'A1B2C3D4E5',
    ANDROID_CERT_FINGERPRINTS: `${UPLOAD_KEY}, ${PLAY_KEY}`,
  })
  const [apple, android] = await fetchFiles(url)

  for (const { headers } of [apple, android]) {
    expect(headers.get('content-type')).toMatch(/^application\/json/)
  }
  const [details] = (await apple.json()).applinks.details
  expect(details.appIDs).toEqual(['A1B2C3D4E5.app.travelcommunity'])
  expect(details.components).toContainEqual({ '/': '/p/*' })
  expect((await android.json())[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'app.travelcommunity',
    sha256_cert_fingerprints: [UPLOAD_KEY.toUpperCase(), PLAY_KEY],
  })
})

test('an install without phone apps claims none', async () => {
  const { url } = await startServer()

  expect((await fetchFiles(url)).map(({ status }) => status)).toEqual([404, 404])
})

test('a SHA-1 fingerprint is refused at start', () => {
  const ANDROID_CERT_FINGERPRINTS = Array(20).fill('AB').join(':')

  expect(() => loadConfig({ ANDROID_CERT_FINGERPRINTS })).toThrow(/FINGERPRINTS: must be SHA-256/)
})

test('the native projects use the id, scheme, links and channel that the server does', () => {
  const read = (path: string) => readFileSync(path, 'utf8')
  const manifest = read('android/app/src/main/AndroidManifest.xml')
  const paths = [...manifest.matchAll(/android:path(Prefix)?="(.+?)"/g)]

  expect(paths.map(([, isPrefix, path]) => (isPrefix ? `${path}*` : path))).toEqual(APP_LINK_PATHS)
  expect(manifest).toContain(`android:scheme="${APP_SCHEME}"`)
  expect(manifest).toContain(`android:value="${PUSH_CHANNEL}"`)
  expect(read('android/app/build.gradle')).toContain(`applicationId "${APP_ID}"`)
  expect(read('ios/App/App/Info.plist')).toContain(`<string>${APP_SCHEME}</string>`)
  expect(read('ios/App/App.xcodeproj/project.pbxproj')).toContain(`IDENTIFIER = ${APP_ID};`)
})

import { readFile } from 'node:fs/promises'
import { extname, join } from 'node:path'
import type { Page } from '@playwright/test'
import { BUILT_IN_API_URL } from './nativeBuild'

/** Android's origin. Chromium cannot load iOS's `capacitor://localhost`, so both get this one. */
export const APP_ORIGIN = 'https://localhost'

const DEVICE_FILES = '/_capacitor_file_'

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.json': 'application/json',
  '.svg': 'image/svg+xml',
  '.wasm': 'application/wasm',
}

interface Bundle {
  folder: string
  serverUrl: string
  readDeviceFile: (path: string) => Buffer | undefined
}

async function read(bundle: Bundle, path: string): Promise<Buffer | undefined> {
  if (path.startsWith(DEVICE_FILES)) return bundle.readDeviceFile(path.slice(DEVICE_FILES.length))
  const bytes = await readFile(join(bundle.folder, path)).catch(() => undefined)
  if (!bytes || !['.js', '.html'].includes(extname(path))) return bytes
  return Buffer.from(bytes.toString().replaceAll(BUILT_IN_API_URL, bundle.serverUrl))
}

/**
 * Answers the app's own origin from its bundle, as the native shell does. `page.route` would also
 * answer the API's CORS preflights by itself, and hide a server that refuses the app.
 */
export async function serveBundle(page: Page, bundle: Bundle) {
  const devTools = await page.context().newCDPSession(page)

  async function fulfil(requestId: string, url: string) {
    const { pathname } = new URL(url)
    const isRoute = !pathname.startsWith(DEVICE_FILES) && !extname(pathname)
    const path = isRoute ? '/index.html' : decodeURIComponent(pathname)
    const body = await read(bundle, path)
    const contentType = CONTENT_TYPES[extname(path)] ?? 'application/octet-stream'
    await devTools.send('Fetch.fulfillRequest', {
      requestId,
      responseCode: body ? 200 : 404,
      responseHeaders: [{ name: 'content-type', value: contentType }],
      body: body?.toString('base64') ?? '',
    })
  }

  devTools.on('Fetch.requestPaused', ({ requestId, request }) => {
    // The app may close, or cancel the request, before its answer.
    fulfil(requestId, request.url).catch(() => undefined)
  })
  await devTools.send('Fetch.enable', { patterns: [{ urlPattern: `${APP_ORIGIN}/*` }] })
}

import { screen } from './boards'
import { expect } from './test'

/** Runs in the page: on the web, the Filesystem plugin keeps its files in IndexedDB. */
async function useFiles(damage) {
  const settled = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)))
  if (!(await indexedDB.databases()).some(({ name }) => name === 'Disc')) return []
  const database = await settled(indexedDB.open('Disc'))
  const store = database.transaction('FileStorage', 'readwrite').objectStore('FileStorage')
  const files = (await settled(store.getAll())).filter(({ type }) => type === 'file')
  if (damage) {
    await Promise.all(
      files.map((file, index) =>
        settled(store.put({ ...file, content: damage[index % damage.length] })),
      ),
    )
  }
  database.close()
  return files.map(({ path, content }) => `${path} ${typeof content === 'string' ? content : ''}`)
}

/** The path and text of every file, and every preference. */
export async function everythingStored(page): Promise<string> {
  const preferences = await page.evaluate(() => JSON.stringify(localStorage))
  return [...(await page.evaluate(useFiles)), preferences].join('\n')
}

export const overwriteFiles = (page, contents: string[]) => page.evaluate(useFiles, contents)

export const expectStored = (page, text: string) =>
  expect.poll(() => everythingStored(page)).toContain(text)

export const expectNotStored = (page, text: string) =>
  expect.poll(() => everythingStored(page)).not.toContain(text)

/** Waits until a bookmark is saved in full, with its comments and photos. */
export const expectSaved = (page, post) =>
  expect
    .poll(() =>
      page.evaluate(
        (id) => JSON.parse(localStorage['personal.savedBookmarks'] ?? '{}')[id],
        post.id,
      ),
    )
    .toBeTruthy()

/** The browser goes offline with an empty HTTP cache, and the server is stopped besides. */
export async function cutNetwork(page, server) {
  await page.waitForFunction(() => navigator.serviceWorker.controller)
  const devTools = await page.context().newCDPSession(page)
  await devTools.send('Network.clearBrowserCache')
  await page.context().setOffline(true)
  await server.stop()
}

export const loadedPhotos = (page) =>
  screen(page)
    .locator('img')
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length)

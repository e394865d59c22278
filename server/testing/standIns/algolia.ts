import { setTimeout as sleep } from 'node:timers/promises'
import Fastify from 'fastify'

const APP_ID = 'TESTAPP'
const ADMIN_KEY = 'admin-key'
const SEARCH_KEY = 'search-only-key'
const SEARCH_PATH = '/1/indexes/*/queries'
const TASK_DELAY_MS = 20
const MAX_QUERY_BYTES = 512
const MAX_HITS = 1000
const BROWSE_PAGE = 2

const failure = (statusCode: number, message: string) =>
  Object.assign(new Error(message), { statusCode })

/** Punctuation, `#` included, only separates words. */
const wordsIn = (text: string) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []

/** Algolia's REST API for the index `posts`, on loopback, written from its documentation. */
export async function startAlgoliaStandIn() {
  const server = Fastify({ forceCloseConnections: true })
  const state = {
    records: new Map(),
    settings: {},
    searches: [],
    health: 'up' as 'up' | 'down' | 'hanging',
    /** Runs once, after the next batch has arrived and before it is accepted. */
    beforeNextBatch: undefined as (() => Promise<unknown>) | undefined,
  }
  let tasks = Promise.resolve()
  let lastTaskId = 0
  let publishedTaskId = 0

  /** A write is answered at once and takes effect later, in order. */
  function addTask(apply: () => void) {
    const taskID = ++lastTaskId
    tasks = Promise.all([tasks, sleep(TASK_DELAY_MS)]).then(() => {
      apply()
      publishedTaskId = taskID
    })
    return { taskID }
  }

  function passes(record, filter: string) {
    const [, attribute, sign, value] = /^(\w+):(-|\\?)(.*)$/.exec(filter)
    const isFilterable = state.settings.attributesForFaceting?.includes(`filterOnly(${attribute})`)
    return isFilterable && [record[attribute]].flat().includes(value) !== (sign === '-')
  }

  function search(request) {
    const { query, filters, facetFilters = [], page = 0, hitsPerPage = 20 } = request
    const attributes = request.restrictSearchableAttributes ?? ['title', 'hashtags']
    if (request.indexName !== 'posts') throw failure(404, 'Index does not exist')
    if (Buffer.byteLength(query) > MAX_QUERY_BYTES) throw failure(400, 'Query is too long')
    if (!attributes.every((name) => state.settings.searchableAttributes?.includes(name))) {
      throw failure(400, 'restrictSearchableAttributes must be among searchableAttributes')
    }
    state.searches.push(request)

    const hasEveryWord = (record) => {
      const words = wordsIn(attributes.flatMap((name) => record[name]).join(' '))
      return wordsIn(query).every((asked, index, all) =>
        words.some((word) => (index === all.length - 1 ? word.startsWith(asked) : word === asked)),
      )
    }
    const conditions = [filters, ...facetFilters].filter(Boolean)
    const hits = [...state.records.values()]
      .filter((record) => hasEveryWord(record) && conditions.every((it) => passes(record, it)))
      .sort((a, b) => b.createdAt - a.createdAt)
      .slice(0, MAX_HITS)
    return {
      hits: hits.slice(page * hitsPerPage, (page + 1) * hitsPerPage),
      nbHits: hits.length,
      nbPages: Math.ceil(hits.length / hitsPerPage),
      page,
    }
  }

  server.removeAllContentTypeParsers()
  server.addContentTypeParser('text/plain', { parseAs: 'string' }, (_request, body, done) =>
    done(null, JSON.parse(body)),
  )

  server.addHook('preHandler', async ({ headers, query, url }, reply) => {
    reply.header('access-control-allow-origin', '*')
    if (state.health === 'hanging') return reply.hijack()
    if (state.health === 'down') throw failure(503, 'Service unavailable')
    // Node's client sends these as headers, and a browser's in the query.
    const given = { ...query, ...headers }
    const keys = url.startsWith(SEARCH_PATH) ? [ADMIN_KEY, SEARCH_KEY] : [ADMIN_KEY]
    if (
      given['x-algolia-application-id'] !== APP_ID ||
      !keys.includes(given['x-algolia-api-key'])
    ) {
      throw failure(403, 'Invalid Application-ID or API key')
    }
  })

  server.post('/1/indexes/:any/queries', ({ body }) => ({ results: body.requests.map(search) }))

  server.put('/1/indexes/posts/settings', ({ body }) => addTask(() => (state.settings = body)))

  server.post('/1/indexes/posts/batch', async ({ body }) => {
    const interlude = state.beforeNextBatch
    state.beforeNextBatch = undefined
    await interlude?.()
    return addTask(() => {
      for (const { action, body: record } of body.requests) {
        if (action === 'deleteObject') state.records.delete(record.objectID)
        else state.records.set(record.objectID, record)
      }
    })
  })

  server.post('/1/indexes/posts/browse', ({ body }) => {
    const ids = [...state.records.keys()].sort().filter((id) => id > (body.cursor ?? ''))
    const hits = ids.slice(0, BROWSE_PAGE).map((objectID) => ({ objectID }))
    return { hits, cursor: ids.length > BROWSE_PAGE ? hits.at(-1).objectID : undefined }
  })

  server.get('/1/indexes/posts/task/:id', ({ params }) => ({
    status: Number(params.id) <= publishedTaskId ? 'published' : 'notPublished',
  }))

  const url = await server.listen({ host: '127.0.0.1', port: 0 })

  return Object.assign(state, {
    env: {
      ALGOLIA_APP_ID: APP_ID,
      ALGOLIA_ADMIN_KEY: ADMIN_KEY,
      ALGOLIA_SEARCH_KEY: SEARCH_KEY,
      ALGOLIA_URL: url,
    },
    /** All that a holder of the search key could read, once the pending tasks are done. */
    async published() {
      await tasks
      return [...state.records.values()]
    },
    close: () => server.close(),
  })
}

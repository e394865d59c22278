/**
 * Calls the API as one person. `get`, `post` and the rest give the body and fail on any refusal;
 * `attempt` gives `{ status, body, headers, error }` whatever happens.
 */
export function createClient(serverUrl: string, token?: string) {
  const authorization = token ? { authorization: `Bearer ${token}` } : {}

  async function attempt(method: string, path: string, json?: unknown, headers = {}) {
    const response = await fetch(`${serverUrl}/api${path}`, {
      method,
      headers: {
        ...authorization,
        ...(json !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(json),
    })
    const text = await response.text()
    const body = text ? JSON.parse(text) : undefined
    return { status: response.status, headers: response.headers, body, error: body?.error }
  }

  const succeed = (method: string) => async (path: string, json?: unknown, headers?: object) => {
    const { status, body } = await attempt(method, path, json, headers)
    if (status >= 400) throw new Error(`${method} ${path} gave ${status}: ${JSON.stringify(body)}`)
    return body
  }
  const get = succeed('GET')
  const post = succeed('POST')

  return {
    token,
    authorization,
    attempt,
    get,
    post,
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),

    ask: (fields = {}) =>
      post('/posts', {
        boardType: 'country',
        countryCode: 'JP',
        title: '오사카 여행 질문',
        body: '처음 가는데 어디가 좋을까요?',
        ...fields,
      }),
    comment: (on: { id: string }, body = '난바 근처가 편해요.', fields = {}) =>
      post('/comments', { postId: on.id, body, ...fields }),

    async city(countryCode: string, nameEn: string) {
      const { items } = await get(`/countries/${countryCode}/cities`)
      return items.find((city) => city.nameEn === nameEn)
    },

    /** Every item of a list, page by page. */
    async all(path: string) {
      const items = []
      for (let cursor = ''; cursor !== null;) {
        const page = await get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`)
        items.push(...page.items)
        cursor = page.nextCursor
      }
      return items
    },
  }
}

export const ids = (items: { id: string }[]) => items.map(({ id }) => id)

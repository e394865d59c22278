import { z } from 'zod'

export const AlgoliaSettings = z.object({}).transform(() => ({
  algolia: null as {
    appId: string
    searchKey: string
    indexName: string
    url: string | null
  } | null,
}))

import { z } from 'zod'
import { allOrNone, WebAddress } from './settings'

export const AlgoliaSettings = z
  .object({
    ALGOLIA_APP_ID: z
      .string()
      .regex(/^[A-Za-z0-9]+$/, 'must be letters and digits')
      .optional(),
    ALGOLIA_ADMIN_KEY: z.string().optional(),
    ALGOLIA_SEARCH_KEY: z.string().optional(),
    ALGOLIA_INDEX: z.string().default('posts'),
    ALGOLIA_URL: WebAddress.optional(),
  })
  .superRefine(allOrNone('ALGOLIA_APP_ID', 'ALGOLIA_ADMIN_KEY', 'ALGOLIA_SEARCH_KEY'))
  .refine((env) => !env.ALGOLIA_SEARCH_KEY || env.ALGOLIA_SEARCH_KEY !== env.ALGOLIA_ADMIN_KEY, {
    path: ['ALGOLIA_SEARCH_KEY'],
    error: 'is given to every visitor, so it must be the search-only key',
  })
  .transform((env) => {
    const {
      ALGOLIA_APP_ID: appId,
      ALGOLIA_ADMIN_KEY: adminKey,
      ALGOLIA_SEARCH_KEY: searchKey,
    } = env
    if (!appId || !adminKey || !searchKey) return { algolia: null }
    const url = env.ALGOLIA_URL ?? null
    return { algolia: { appId, adminKey, searchKey, indexName: env.ALGOLIA_INDEX, url } }
  })

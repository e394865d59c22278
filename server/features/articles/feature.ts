import type { Feature } from '#server/platform/feature'
import { articleRoutes } from './routes'
import { loadShippedArticles } from './service'

export const articles: Feature = { prepare: loadShippedArticles, api: articleRoutes }

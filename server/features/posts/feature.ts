import type { Feature } from '#server/platform/feature'
import { postRoutes } from './routes'

export const posts: Feature = { api: postRoutes }

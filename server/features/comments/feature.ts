import type { Feature } from '#server/platform/feature'
import { commentRoutes } from './routes'

export const comments: Feature = { api: commentRoutes }

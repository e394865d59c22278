import type { Feature } from '#server/platform/feature'
import { statusRoutes } from './routes'

export const status: Feature = { api: statusRoutes }

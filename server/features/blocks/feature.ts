import type { Feature } from '#server/platform/feature'
import { blockRoutes } from './routes'

export const blocks: Feature = { api: blockRoutes }

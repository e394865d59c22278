import type { Feature } from '#server/platform/feature'
import { pushRoutes } from './routes'

export const push: Feature = { api: pushRoutes }

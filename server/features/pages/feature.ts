import type { Feature } from '#server/platform/feature'
import { pageRoutes } from './routes'

export const pages: Feature = { pages: pageRoutes }

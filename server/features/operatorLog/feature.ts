import type { Feature } from '#server/platform/feature'
import { operatorLogRoutes } from './routes'

export const operatorLog: Feature = { api: operatorLogRoutes }

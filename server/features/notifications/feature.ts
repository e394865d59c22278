import type { Feature } from '#server/platform/feature'
import { pushHandlers } from './pushing'
import { notificationRoutes } from './routes'

export const notifications: Feature = { api: notificationRoutes, jobs: pushHandlers }

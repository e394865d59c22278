import type { Feature } from '#server/platform/feature'
import { appLinkRoutes } from './routes'

export const appLinks: Feature = { pages: appLinkRoutes }

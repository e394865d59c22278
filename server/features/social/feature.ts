import type { Feature } from '#server/platform/feature'
import { appleRoutes } from './appleRoutes'
import { disconnect, disconnectJob } from './disconnection'
import { socialRoutes } from './routes'

export const social: Feature = {
  api(router, platform) {
    socialRoutes(router, platform)
    appleRoutes(router, platform)
  },
  jobs: (platform) => [disconnectJob.handle((connection) => disconnect(platform, connection))],
}

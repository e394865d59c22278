import { HOUR } from '#server/platform/clock'
import type { Feature } from '#server/platform/feature'
import { recurringJob } from '#server/platform/jobs/job'
import { sweepScratch } from '#server/platform/storage/scratch'
import { expireUnusedUploads, removeFiles } from './erasing'
import { fileRoutes } from './fileRoutes'
import { mediaRoutes } from './routes'

export const media: Feature = {
  prepare: ({ config, clock }) => sweepScratch(config.dataDir, clock.now()),
  api: mediaRoutes,
  pages: fileRoutes,
  jobs: (platform) => [
    removeFiles.handle(async ({ keys }) => {
      for (const key of keys) await platform.storage.remove(key)
    }),
    recurringJob('expire unused uploads', HOUR, async () => {
      await expireUnusedUploads(platform)
      await sweepScratch(platform.config.dataDir, platform.clock.now())
    }),
  ],
}

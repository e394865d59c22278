import { MINUTE } from '#server/platform/clock'
import { scrubErasedRows } from '#server/platform/database/scrub'
import type { Feature } from '#server/platform/feature'
import { RetryLater } from '#server/platform/jobs/job'
import { deletionRoutes } from './routes'
import { scrubJob } from './service'

export const deletion: Feature = {
  api: deletionRoutes,
  jobs: (platform) => [
    scrubJob.handle(async () => {
      if (!(await scrubErasedRows(platform))) throw new RetryLater(10 * MINUTE)
    }),
  ],
}

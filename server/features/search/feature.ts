import { HOUR } from '#server/platform/clock'
import type { Feature } from '#server/platform/feature'
import { recurringJob } from '#server/platform/jobs/job'
import { algoliaJobs, setUpAlgolia } from './algoliaSync'
import { compactSearchIndex } from './indexing'
import { searchRoutes } from './routes'

export const search: Feature = {
  prepare: setUpAlgolia,
  api: searchRoutes,
  jobs: (platform) => [
    recurringJob('compact the search index', HOUR, () => compactSearchIndex(platform.write)),
    ...algoliaJobs(platform),
  ],
}

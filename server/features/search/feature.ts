import type { Feature } from '#server/platform/feature'
import { algoliaJobs, setUpAlgolia } from './algoliaSync'
import { searchRoutes } from './routes'

export const search: Feature = { prepare: setUpAlgolia, api: searchRoutes, jobs: algoliaJobs }

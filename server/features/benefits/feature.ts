import type { Feature } from '#server/platform/feature'
import { benefitRoutes } from './routes'

export const benefits: Feature = { api: benefitRoutes }

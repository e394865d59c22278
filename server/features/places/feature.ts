import type { Feature } from '#server/platform/feature'
import { placeRoutes } from './routes'
import { loadShippedCities } from './service'

export const places: Feature = { prepare: loadShippedCities, api: placeRoutes }

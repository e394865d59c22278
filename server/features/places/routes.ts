import { z } from 'zod'
import { COUNTRIES, findCountry } from '#content/places/countries'
import { CountryCode } from '#contract/schemas/common'
import { City, Country } from '#contract/schemas/places'
import { found } from '#server/platform/errors'
import { PUBLIC } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import { listCities } from './service'

const Cities = z.object({ items: z.array(City) })

export const placeRoutes: Routes = (router, { db }) => {
  router.get(
    '/countries',
    {
      config: PUBLIC,
      schema: {
        summary: 'Every country',
        response: { 200: z.object({ items: z.array(Country) }) },
      },
    },
    () => ({ items: COUNTRIES }),
  )

  router.get(
    '/countries/:code/cities',
    {
      config: PUBLIC,
      schema: {
        summary: 'A country’s cities, most visited first',
        params: z.object({ code: CountryCode }),
        response: { 200: Cities },
      },
    },
    async ({ params }) => ({ items: await listCities(db, found(findCountry(params.code)).code) }),
  )

  router.get(
    '/cities',
    { config: PUBLIC, schema: { summary: 'Every city', response: { 200: Cities } } },
    async () => ({ items: await listCities(db) }),
  )
}

import { IDEMPOTENCY_HEADER } from '#contract/headers'
import { Benefit, NewBenefit } from '#contract/schemas/benefits'
import {
  IdempotencyHeaders,
  IdParams,
  NoContent,
  pageOf,
  PageQuery,
} from '#contract/schemas/common'
import { CountryQuery } from '#contract/schemas/countryQuery'
import { OPERATOR, PUBLIC } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import {
  createBenefit,
  deleteBenefit,
  editBenefit,
  getBenefit,
  listBenefits,
  listRunningBenefits,
} from './service'

const benefitList = { 200: pageOf(Benefit) }
const oneBenefit = { 200: Benefit }

export const benefitRoutes: Routes = (router, platform) => {
  router.get(
    '/benefits',
    {
      config: PUBLIC,
      schema: {
        summary: 'The deals that run today, newest first',
        querystring: CountryQuery,
        response: benefitList,
      },
    },
    ({ query }) => listRunningBenefits(platform, query),
  )

  router.get(
    '/benefits/:id',
    {
      config: PUBLIC,
      schema: { summary: 'A deal, running or not', params: IdParams, response: oneBenefit },
    },
    ({ params }) => getBenefit(platform.db, params.id),
  )

  router.get(
    '/operator/benefits',
    {
      config: OPERATOR,
      schema: {
        summary: 'Every deal, running or not',
        querystring: PageQuery,
        response: benefitList,
      },
    },
    ({ query }) => listBenefits(platform.db, query),
  )

  router.post(
    '/benefits',
    {
      config: OPERATOR,
      schema: {
        summary: 'Adds a deal',
        headers: IdempotencyHeaders,
        body: NewBenefit,
        response: oneBenefit,
      },
    },
    ({ member, body, headers }) =>
      createBenefit(platform, member, body, headers[IDEMPOTENCY_HEADER]),
  )

  router.put(
    '/benefits/:id',
    {
      config: OPERATOR,
      schema: {
        summary: 'Replaces a deal',
        params: IdParams,
        body: NewBenefit,
        response: oneBenefit,
      },
    },
    ({ member, params, body }) => editBenefit(platform, member, params.id, body),
  )

  router.delete(
    '/benefits/:id',
    {
      config: OPERATOR,
      schema: { summary: 'Deletes a deal', params: IdParams, response: { 204: NoContent } },
    },
    async ({ member, params }, reply) => {
      await deleteBenefit(platform, member, params.id)
      return reply.code(204).send(null)
    },
  )
}

import { IdParams, NoContent, pageOf, PageQuery } from '#contract/schemas/common'
import {
  AccountQuery,
  ActiveAccount,
  InboxInquiry,
  NewSuspensions,
  QueueItem,
  SuspensionOutcome,
  Workload,
} from '#contract/schemas/moderation'
import { OPERATOR } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import { searchAccounts } from './accounts'
import { listInquiries } from './inquiries'
import { listQueue, measureWorkload } from './queue'
import { reinstate, suspend } from './suspension'

export const operatorRoutes: Routes = (router, platform) => {
  router.get(
    '/operator/workload',
    {
      config: OPERATOR,
      schema: { summary: 'How much is waiting for an operator', response: { 200: Workload } },
    },
    () => measureWorkload(platform),
  )

  router.get(
    '/operator/queue',
    {
      config: OPERATOR,
      schema: {
        summary: 'Posts and comments with open reports, hidden ones first',
        querystring: PageQuery,
        response: { 200: pageOf(QueueItem) },
      },
    },
    ({ query }) => listQueue(platform, query),
  )

  router.get(
    '/operator/inquiries',
    {
      config: OPERATOR,
      schema: {
        summary: 'Every inquiry, unanswered ones first',
        querystring: PageQuery,
        response: { 200: pageOf(InboxInquiry) },
      },
    },
    ({ member, query }) => listInquiries(platform, member, query),
  )

  router.get(
    '/operator/members',
    {
      config: OPERATOR,
      schema: {
        summary: 'Members by nickname, newest first',
        querystring: AccountQuery,
        response: { 200: pageOf(ActiveAccount) },
      },
    },
    ({ query }) => searchAccounts(platform, query),
  )

  router.post(
    '/operator/suspensions',
    {
      config: OPERATOR,
      schema: {
        summary: 'Suspends accounts and voids their open reports',
        body: NewSuspensions,
        response: { 200: SuspensionOutcome },
      },
    },
    ({ member, body }) => suspend(platform, member, body),
  )

  router.delete(
    '/operator/suspensions/:id',
    {
      config: OPERATOR,
      schema: {
        summary: 'Reinstates the account of this id',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async ({ member, params }, reply) => {
      await reinstate(platform, member, params.id)
      return reply.code(204).send(null)
    },
  )
}

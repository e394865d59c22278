import { pageOf, PageQuery } from '#contract/schemas/common'
import { LogEntry } from '#contract/schemas/operatorLog'
import { OPERATOR } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import { listLog } from './service'

export const operatorLogRoutes: Routes = (router, platform) => {
  router.get(
    '/operator/log',
    {
      config: OPERATOR,
      schema: {
        summary: 'What operators did, newest first',
        querystring: PageQuery,
        response: { 200: pageOf(LogEntry) },
      },
    },
    ({ query }) => listLog(platform, query),
  )
}

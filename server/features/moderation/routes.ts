import { IdParams, NoContent } from '#contract/schemas/common'
import { NewReport, StatusChange, TargetType } from '#contract/schemas/moderation'
import { OPERATOR } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import { report } from './reporting'
import { decide } from './verdicts'

export const reportRoutes: Routes = (router, platform) => {
  for (const type of TargetType.options) {
    router.post(
      `/${type}s/:id/report`,
      {
        schema: {
          summary: `Reports a ${type}; reporting it again changes nothing`,
          params: IdParams,
          body: NewReport,
          response: { 204: NoContent },
        },
      },
      async ({ member, params: { id }, body }, reply) => {
        await report(platform, member, { type, id }, body.reason)
        return reply.code(204).send(null)
      },
    )

    router.patch(
      `/${type}s/:id/status`,
      {
        config: OPERATOR,
        schema: {
          summary: `Restores or deletes a ${type}, and closes its reports`,
          params: IdParams,
          body: StatusChange,
          response: { 204: NoContent },
        },
      },
      async ({ member, params: { id }, body }, reply) => {
        await decide(platform, member, { type, id }, body.status)
        return reply.code(204).send(null)
      },
    )
  }
}

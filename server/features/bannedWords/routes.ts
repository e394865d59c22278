import { BannedWord, NewBannedWord } from '#contract/schemas/bannedWords'
import { IdParams, NoContent, pageOf, PageQuery } from '#contract/schemas/common'
import { OPERATOR } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import { banWord, listWords, unbanWord } from './service'

export const bannedWordRoutes: Routes = (router, platform) => {
  router.get(
    '/operator/bannedWords',
    {
      config: OPERATOR,
      schema: {
        summary: 'The banned words, newest first',
        querystring: PageQuery,
        response: { 200: pageOf(BannedWord) },
      },
    },
    ({ query }) => listWords(platform, query),
  )

  router.post(
    '/operator/bannedWords',
    {
      config: OPERATOR,
      schema: {
        summary: 'Bans a word from new posts, comments and nicknames',
        body: NewBannedWord,
        response: { 200: BannedWord },
      },
    },
    ({ member, body }) => banWord(platform, member, body.word),
  )

  router.delete(
    '/operator/bannedWords/:id',
    {
      config: OPERATOR,
      schema: { summary: 'Allows a word again', params: IdParams, response: { 204: NoContent } },
    },
    async ({ member, params }, reply) => {
      await unbanWord(platform, member, params.id)
      return reply.code(204).send(null)
    },
  )
}

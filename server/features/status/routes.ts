import { sql } from 'kysely'
import { z } from 'zod'
import { AppConfig } from '#contract/schemas/config'
import { PUBLIC } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'

export const statusRoutes: Routes = (router, { db, config }) => {
  router.get(
    '/health',
    {
      config: PUBLIC,
      schema: {
        summary: 'Answers 200 while the database does',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db)
      return { status: 'ok' as const }
    },
  )

  router.get(
    '/config',
    {
      config: PUBLIC,
      schema: { summary: 'What this install offers', response: { 200: AppConfig } },
    },
    () => ({
      consularNumber: config.consularNumber,
      contactEmail: config.contactEmail,
      publicUrl: config.publicUrl,
      providers: { kakao: !!config.kakao, google: !!config.google, apple: !!config.apple },
      mail: !!config.mail,
      push: !!config.fcm,
      // Field by field, so that the admin key beside them can never slip out.
      algolia: config.algolia && {
        appId: config.algolia.appId,
        searchKey: config.algolia.searchKey,
        indexName: config.algolia.indexName,
        url: config.algolia.url,
      },
    }),
  )
}

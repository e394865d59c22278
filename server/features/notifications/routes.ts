import { IdParams, pageOf, PageQuery } from '#contract/schemas/common'
import { Notification, UnreadCount } from '#contract/schemas/notifications'
import { EVEN_IF_SUSPENDED } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import { countUnread, listNotifications, markAllRead, markRead } from './reading'

export const notificationRoutes: Routes = (router, platform) => {
  router.get(
    '/notifications',
    {
      schema: {
        summary: 'One’s alerts, newest first',
        querystring: PageQuery,
        response: { 200: pageOf(Notification) },
      },
    },
    ({ member, query }) => listNotifications(platform, member.id, query),
  )

  router.get(
    '/notifications/unreadCount',
    { schema: { summary: 'How many alerts are unread', response: { 200: UnreadCount } } },
    ({ member }) => countUnread(platform, member.id),
  )

  router.post(
    '/notifications/:id/read',
    {
      config: EVEN_IF_SUSPENDED,
      schema: { summary: 'Marks one alert read', params: IdParams, response: { 200: UnreadCount } },
    },
    ({ member, params }) => markRead(platform, member.id, params.id),
  )

  router.post(
    '/notifications/read',
    {
      config: EVEN_IF_SUSPENDED,
      schema: { summary: 'Marks every alert read', response: { 200: UnreadCount } },
    },
    ({ member }) => markAllRead(platform, member.id),
  )
}

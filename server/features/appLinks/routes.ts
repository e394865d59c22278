import { APP_ID, APP_LINK_PATHS } from '#contract/nativeApp'
import { found } from '#server/platform/errors'
import { PUBLIC } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'

/** What iOS and Android read before they let this server's links open the app. */
export const appLinkRoutes: Routes = (router, { config }) => {
  const options = { config: PUBLIC, schema: { hide: true } }

  router.get('/.well-known/apple-app-site-association', options, () => {
    const appIDs = [`${found(config.iosTeamId ?? config.apple?.teamId)}.${APP_ID}`]
    const components = APP_LINK_PATHS.map((path) => ({ '/': path }))
    return { applinks: { details: [{ appIDs, components }] } }
  })

  router.get('/.well-known/assetlinks.json', options, () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: found(config.androidCertFingerprints),
      },
    },
  ])
}

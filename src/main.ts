import '@/components/theme/index.scss'
import { IonicVue } from '@ionic/vue'
import { VueQueryPlugin } from '@tanstack/vue-query'
import { createApp } from 'vue'
import { refreshProfile } from '@/api/me'
import { startOfflineStore } from '@/api/offline/start'
import { queryClient } from '@/api/queryClient'
import { restoreScope } from '@/api/scope'
import { followOtherTabs, restoreSession } from '@/api/session'
import { createAppRouter } from '@/router'
import { manageScreenCode } from '@/router/screenCode'
import { startDeviceIntegration } from '@/router/startDeviceIntegration'
import { slide } from '@/router/transition'
import { restoreLanguage } from '@/utils/i18n/chosenLanguage'
import App from './App.vue'

async function start() {
  await Promise.all([restoreSession(), restoreScope(), restoreLanguage()])
  followOtherTabs()
  startOfflineStore()

  const router = createAppRouter()
  const animated = !matchMedia('(prefers-reduced-motion: reduce)').matches
  const app = createApp(App)
    // One look on every platform; see LOOK.md.
    .use(IonicVue, { mode: 'ios', animated, navAnimation: slide })
    .use(VueQueryPlugin, { queryClient })
    .use(router)

  await router.isReady()
  app.mount('#app')
  manageScreenCode(router)
  void refreshProfile()
  await startDeviceIntegration(router)
}

void start()

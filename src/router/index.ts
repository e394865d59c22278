import { createRouter, createWebHistory } from '@ionic/vue-router'
import { installGuards } from './guards'
import { routes } from './routes'

export function createAppRouter() {
  const router = createRouter({ history: createWebHistory(), routes })
  installGuards(router)
  return router
}

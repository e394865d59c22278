import { subscribe, unsubscribe } from 'node:diagnostics_channel'
import { startServer } from './server'

/** Starts the server, and gives with it every route that it has: `{ method, url, access }`. */
export async function startServerWithRoutes() {
  const routes = []
  const listen = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url, config }) => {
      for (const one of [method].flat()) routes.push({ method: one, url, access: config?.access })
    })
  subscribe('fastify.initialization', listen)
  const server = await startServer().finally(() => unsubscribe('fastify.initialization', listen))
  return { ...server, routes }
}

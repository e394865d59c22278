import type { Plugin } from 'vite'

const NAME = 'head-start'

/** Builds `startFirstRequest` as a script of its own, which runs long before the app has loaded. */
export function headStart(): Plugin {
  return {
    name: NAME,
    apply: 'build',
    buildStart() {
      this.emitFile({ type: 'chunk', name: NAME, id: 'src/api/startFirstRequest.ts' })
    },
    transformIndexHtml(_html, { bundle = {} }) {
      const script = Object.values(bundle).find(({ name }) => name === NAME)
      const attrs = { type: 'module', async: true, src: `/${script?.fileName}` }
      return [{ tag: 'script', attrs, injectTo: 'head' }]
    },
  }
}

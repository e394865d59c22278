import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import vue from '@vitejs/plugin-vue'
import { defineConfig, type Plugin } from 'vite'
import countries from './content/places/countries.json' with { type: 'json' }

const fromRoot = (path: string) => fileURLToPath(new URL(path, import.meta.url))
const DEV_SERVER = 'http://127.0.0.1:3000'

/** Flags keep their plain names, so the app needs no table of 244 hashed URLs. */
function flags(): Plugin {
  return {
    name: 'flags',
    generateBundle() {
      for (const { code } of countries) {
        const name = `${code.toLowerCase()}.svg`
        const source = readFileSync(fromRoot(`node_modules/flag-icons/flags/1x1/${name}`))
        this.emitFile({ type: 'asset', fileName: `flags/${name}`, source })
      }
    },
  }
}

export default defineConfig({
  plugins: [vue(), flags()],
  cacheDir: '.cache/vite',
  resolve: { alias: { '@': fromRoot('src') } },
  define: {
    __VUE_I18N_FULL_INSTALL__: false,
    __VUE_I18N_LEGACY_API__: false,
    __INTLIFY_PROD_DEVTOOLS__: false,
  },
  server: { proxy: { '/api': DEV_SERVER, '/media': DEV_SERVER } },
  build: {
    outDir: 'dist/app',
    reportCompressedSize: false,
    rolldownOptions: {
      treeshake: {
        // Ionic ships whole unless its components are known to be free of side effects.
        moduleSideEffects: [{ test: /@ionic[\\/]core[\\/]components/, sideEffects: false }],
      },
    },
  },
})

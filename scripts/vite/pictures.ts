import { readFile } from 'node:fs/promises'
import sharp from 'sharp'
import type { Plugin } from 'vite'
import countries from '../../content/places/countries.json' with { type: 'json' }

export const ICON_SIZES = [192, 512]

export const iconFile = (size: number) => `icon-${size}.png`
export const flagFile = (code: string) => `flags/${code.toLowerCase()}.svg`

/** Adds the home-screen icons and the flags. Flags keep plain names, so the app needs no table of them. */
export function pictures(): Plugin {
  return {
    name: 'pictures',
    async generateBundle() {
      for (const size of ICON_SIZES) {
        const source = await sharp('public/icon.svg').resize(size).png().toBuffer()
        this.emitFile({ type: 'asset', fileName: iconFile(size), source })
      }
      for (const { code } of countries) {
        const source = await readFile(`node_modules/flag-icons/flags/1x1/${code.toLowerCase()}.svg`)
        this.emitFile({ type: 'asset', fileName: flagFile(code), source })
      }
    },
  }
}

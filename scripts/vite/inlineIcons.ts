import * as icons from 'ionicons/icons'
import type { Plugin } from 'vite'

const ICON_IMPORT = /import\s*\{([^}]*)\}\s*from\s*['"]ionicons\/icons['"]/g

function declare(specifier: string) {
  const [name, alias = name] = specifier.split(/\s+as\s+/)
  return `const ${alias} = ${JSON.stringify(icons[name as keyof typeof icons])};`
}

/** The icons are one module, so every screen's icons would otherwise join the first download. */
export function inlineIcons(): Plugin {
  return {
    name: 'inline-icons',
    apply: 'build',
    enforce: 'post',
    transform: {
      filter: { id: { exclude: /node_modules/ }, code: 'ionicons/icons' },
      handler: (code) =>
        code.replace(ICON_IMPORT, (_, names: string) =>
          names
            .split(',')
            .map((name) => name.trim())
            .filter(Boolean)
            .map(declare)
            .join(''),
        ),
    },
  }
}

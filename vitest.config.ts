import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

const onDatabase = (dialect: string) => ({
  extends: true,
  test: { name: dialect, include: ['server/**/*.test.ts'], env: { TEST_DIALECT: dialect } },
})

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    setupFiles: ['server/testing/seedProperties.ts'],
    projects: [
      { extends: true, test: { name: 'rules', include: ['{contract,content,src}/**/*.test.ts'] } },
      onDatabase('sqlite'),
      ...(process.env.TEST_DATABASE_URL ? [onDatabase('postgres')] : []),
    ],
  },
})

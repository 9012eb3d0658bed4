import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
    resolve: { alias: { '@/': fileURLToPath(new URL('./frontend/', import.meta.url)) } },
    test: { include: ['{domain,backend,frontend}/**/__tests__/**/*.test.ts'], testTimeout: 60_000 },
})

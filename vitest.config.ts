import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'
import { BRIEF_RUN } from './scripts/tools'

const IN_BROWSER = { expect: { poll: { timeout: 30_000 } } }

// The time-outs only end a hung test, so they allow for two slow cores that CI’s other lanes share.
export default defineConfig({
    resolve: { alias: { '@/': fileURLToPath(new URL('./frontend/', import.meta.url)) } },
    test: {
        testTimeout: 400_000,
        hookTimeout: 120_000,
        // Loading the backend anew for each file would take longer than most files' tests. So no test mocks a module.
        isolate: false,
        maxWorkers: '100%',
        restoreMocks: true,
        unstubGlobals: true,
        execArgv: BRIEF_RUN,
        projects: [
            { extends: true, test: { name: 'unit', include: ['**/__tests__/**/*.test.ts'] } },
            {
                extends: true,
                test: {
                    name: 'e2e',
                    include: ['e2e/*.test.ts'],
                    ...IN_BROWSER,
                    sequence: { groupOrder: 1 },
                },
            },
            { extends: true, test: { name: 'package', include: ['e2e/package/*.test.ts'], ...IN_BROWSER } },
        ],
    },
})

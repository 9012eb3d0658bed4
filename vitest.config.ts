import { availableParallelism } from 'node:os'
import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'
import { BaseSequencer, type TestSpecification } from 'vitest/node'

const IN_BROWSER = { expect: { poll: { timeout: 30_000 } } }

const SLOW = /\/(access|workingDay|colleagues|simulation|crashes|leaks|anyRequest|shortages|storage)\.test\.ts$/

/** In a fresh clone Vitest goes by a file’s size, and a small, slow one would run on alone at the end. */
class SlowFirst extends BaseSequencer {
    override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
        const rank = ({ moduleId }: TestSpecification): number => (SLOW.test(moduleId) ? 0 : 1)
        return (await super.sort(files)).sort((a, b) => rank(a) - rank(b))
    }
}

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
        // The flags that scripts/tools.ts gives Node.
        execArgv: process.execArgv,
        sequence: { sequencer: SlowFirst },
        projects: [
            { extends: true, test: { name: 'unit', include: ['**/__tests__/**/*.test.ts'] } },
            {
                extends: true,
                test: {
                    name: 'e2e',
                    include: ['e2e/*.test.ts'],
                    ...IN_BROWSER,
                    // A browser test spends a fifth of its time waiting.
                    maxWorkers: Math.round(availableParallelism() * 1.25),
                    sequence: { groupOrder: 1 },
                },
            },
            { extends: true, test: { name: 'package', include: ['e2e/package/*.test.ts'], ...IN_BROWSER } },
        ],
    },
})

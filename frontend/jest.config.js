const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset')

/** Packages that ship only as ES modules, or as source, beyond those that the preset knows. */
const TO_TRANSFORM = ['uuid']
/** Large files that Node runs as they are. */
const AS_THEY_ARE = ['/react-native/Libraries/Renderer/implementations/', '/expo/virtual/streams\\.js$']

function project({ watchPlugins: _rootOnly, ...preset }) {
    const [untransformed, ...others] = preset.transformIgnorePatterns
    return {
        ...preset,
        testMatch: ['**/__tests__/**/*.native.test.tsx'],
        transformIgnorePatterns: [
            untransformed.replace('(?!(', `(?!(${TO_TRANSFORM.join('|')}|`),
            ...others,
            ...AS_THEY_ARE,
        ],
        moduleNameMapper: {
            ...preset.moduleNameMapper,
            // The presets have no XMLHttpRequest, so requests go through Node.
            '^axios$': require.resolve('axios'),
        },
        setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    }
}

module.exports = {
    globalSetup: '<rootDir>/test/startBackendProcess.ts',
    projects: [project(getIOSPreset()), project(getAndroidPreset())],
    // The first render transforms most of React Native, which is slow on a cold cache.
    testTimeout: 400_000,
    // One for each platform. More would all transform the same files at once.
    maxWorkers: 2,
}

import { readdirSync } from 'node:fs'
import { defineConfig, globalIgnores } from 'eslint/config'
import expo from 'eslint-config-expo/flat.js'

const TESTS = ['**/__tests__/**', 'frontend/test/**', 'e2e/**']

const workspace = (name) => ({
    regex: `^(@advocate-diary/|(\\.\\./)+)${name}(/|$)`,
    message: 'Imports run one way: the backend and the frontend each import the domain, and nothing else of ours.',
})
const NODE = { group: ['node:*'], message: 'This code also runs on phones and in browsers.' }
const FRAMEWORKS = {
    group: ['react', 'react-*', 'expo', 'expo-*', '@/*', 'fastify', 'kysely', 'axios'],
    message: 'The domain is pure TypeScript.',
}
const PLUMBING = {
    group: [
        'axios',
        'idb-keyval',
        'expo-secure-store',
        '@react-native-async-storage/*',
        '**/platform/textStore',
        '**/platform/tokenStore',
    ],
    message: 'Screens reach the backend and storage through src/data.',
}

function forbidImports(files, patterns, ignores = TESTS) {
    return { files, ignores, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

/** The feature modules, lowest first. A module imports only from the rows above its own. */
const LAYERS = [
    ['kit'],
    ['sync'],
    ['firm', 'export', 'reminders'],
    ['dates', 'recovery'],
    ['lists', 'fees'],
    ['clients', 'closures', 'deadlines'],
    ['hearings', 'messages'],
    ['clashes', 'colleagues', 'printing'],
    ['attention', 'caseImport'],
    ['cases', 'incomplete'],
    ['day', 'account'],
    ['calendar', 'preferences', 'shell'],
]
const MODULES = readdirSync(new URL('frontend/src/modules', import.meta.url))

function allButLower(module) {
    const layer = LAYERS.findIndex((names) => names.includes(module))
    if (layer < 0) throw new Error(`Give the module ${module} a place in LAYERS.`)
    const allowed = [module, ...LAYERS.slice(0, layer).flat()]
    return {
        regex: `^(@/src/modules/|(\\.\\./)+)(${MODULES.filter((name) => !allowed.includes(name)).join('|')})/`,
        message: 'Feature modules import one way: see LAYERS in eslint.config.js.',
    }
}
const SCREENS = { regex: '(^|/)modules/', message: 'Feature modules import this code, never the other way.' }

const HERMES = 'Hermes, the phones’ engine, lacks this.'
const lacking = (object, properties) => properties.map((property) => ({ object, property, message: HERMES }))
const ITERATOR_HELPERS = 'map|filter|flatMap|reduce|toArray|forEach|some|every|find|take|drop'

export default defineConfig([
    globalIgnores(['**/dist', '**/.cache', '**/.expo', 'frontend/android', 'frontend/ios']),
    expo,
    {
        // The compiler and fallow check these, and far faster.
        rules: {
            'import/no-unresolved': 'off',
            'import/namespace': 'off',
            'import/default': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    forbidImports(['domain/**'], [workspace('backend'), workspace('frontend')], []),
    forbidImports(['domain/**'], [workspace('backend'), workspace('frontend'), NODE, FRAMEWORKS]),
    forbidImports(['backend/**'], [workspace('frontend')], []),
    forbidImports(['frontend/src/**'], [workspace('backend'), NODE, SCREENS]),
    forbidImports(['frontend/app/**'], [workspace('backend'), NODE, PLUMBING]),
    MODULES.map((name) =>
        forbidImports([`frontend/src/modules/${name}/**`], [workspace('backend'), NODE, PLUMBING, allButLower(name)]),
    ),
    {
        // Node has all of these, so no test would catch them.
        files: ['domain/**', 'frontend/{app,src}/**'],
        ignores: [...TESTS, '**/*.web.*'],
        rules: {
            'no-restricted-globals': [
                'error',
                { name: 'crypto', message: HERMES },
                { name: 'Iterator', message: HERMES },
            ],
            'no-restricted-properties': [
                'error',
                { property: 'toSorted', message: HERMES },
                ...lacking('Object', ['groupBy']),
                ...lacking('Map', ['groupBy']),
                ...lacking('Intl', ['PluralRules', 'Segmenter', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames']),
            ],
            'no-restricted-syntax': [
                'error',
                { selector: 'Literal[regex.flags=/v/]', message: HERMES },
                {
                    selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]`,
                    message: HERMES,
                },
            ],
        },
    },
])

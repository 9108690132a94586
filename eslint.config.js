const expoConfig = require('eslint-config-expo/flat')
const jestPlugin = require('eslint-plugin-jest')
const { defineConfig, globalIgnores } = require('eslint/config')
const globals = require('globals')

const APP_FILES = ['index.js', 'App.js', 'app/**/*.js']

// Imports go one way: screens, components, store, domain. Only index.js imports the platform adapters.
const RESTRICTED_ZONES = [
  { target: ['./app', './App.js', './index.js'], from: ['./dev', './test', './scripts'] },
  { target: './app/domain', from: './app', except: ['./domain'] },
  { target: './app/store', from: './app', except: ['./store', './domain'] },
  { target: ['./app/components', './app/hooks', './app/context', './app/style'], from: './app/screens' },
  { target: ['./App.js', './app/!(platform)/**'], from: './app/platform' },
]

// Node has these APIs and Hermes does not, so no test would detect their use.
const HERMES_MESSAGE = 'Hermes does not implement this API.'
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  ...['PluralRules', 'ListFormat', 'Segmenter', 'Locale'].map(property => ({ object: 'Intl', property })),
]
const ITERATOR_HELPER_SELECTOR = [
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]',
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]',
  '[object.callee.object.name!="Object"]',
].join('')

const CONCURRENT_RENDER_IMPORTS = {
  name: 'react',
  importNames: ['useDeferredValue', 'useTransition', 'startTransition'],
  message: 'FlashList throws when its render is interrupted. Use useNextFrameValue.',
}

module.exports = defineConfig([
  globalIgnores(['build/', 'ios/', 'android/', '**/.expo/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones: RESTRICTED_ZONES }],
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket', 'Iterator'],
      'no-restricted-imports': ['error', CONCURRENT_RENDER_IMPORTS],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES.map(api => ({ ...api, message: HERMES_MESSAGE }))],
      'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE }],
    },
  },
  {
    files: ['app/domain/**/*.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo|mobx)' }] }],
    },
  },
  {
    files: ['**/*.config.js', 'scripts/**', 'plugins/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**/*.js'],
    extends: [jestPlugin.configs['flat/recommended']],
  },
])

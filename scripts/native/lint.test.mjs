import { test } from 'node:test'

import { runCommand } from './commands.mjs'
import { listSourcePaths } from './sourceFiles.js'

// `runCommand` throws if its command reports a problem.

test('every Swift file parses', () => {
  runCommand('swiftc', ['-parse', ...listSourcePaths('.swift')])
})

test('every Swift file passes swift-format', () => {
  runCommand('swift', ['format', 'lint', '--strict', ...listSourcePaths('.swift')])
})

test('every Kotlin file parses and passes ktlint', () => {
  runCommand('ktlint', ['--relative', ...listSourcePaths('.kt')])
})

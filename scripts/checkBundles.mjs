// Exports the production entry for each platform, and checks the sources and the size of the export.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'

import { buildDirectory, projectDirectory } from './preview/paths.mjs'

const MAX_EXPORT_BYTES = 9_000_000
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//

// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64')

/** Returns the paths of the exported files. */
function exportPlatform(platform) {
  const outputDirectory = path.join(buildDirectory, 'bundles', platform)
  const options = ['--platform', platform, '--source-maps', '--output-dir', outputDirectory]
  if (!HAS_HERMES_COMPILER) options.push('--no-bytecode')
  execFileSync('npx', ['expo', 'export', ...options], { cwd: projectDirectory, stdio: ['ignore', 'ignore', 'inherit'] })
  return fs
    .readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
}

function checkSources(platform, mapPaths) {
  const sources = mapPaths.flatMap(mapPath => JSON.parse(fs.readFileSync(mapPath, 'utf8')).sources)
  // This also confirms the path format that DEVELOPMENT_SOURCE_PATTERN assumes.
  assert.ok(sources.includes('/index.js'), `${platform}: sources lack "/index.js"`)
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))
  assert.equal(developmentSources.length, 0, `${platform}: the bundle contains ${developmentSources.join(', ')}`)
}

function checkSize(platform, filePaths) {
  const sumBytes = paths => paths.reduce((byteCount, filePath) => byteCount + fs.statSync(filePath).size, 0)
  const totalBytes = sumBytes(filePaths)
  const codeBytes = sumBytes(filePaths.filter(filePath => /\.(hbc|js)$/.test(filePath)))
  console.log(
    `${platform}: ${totalBytes.toLocaleString('en')} bytes, of which ${codeBytes.toLocaleString('en')} are code`,
  )
  assert.ok(totalBytes <= MAX_EXPORT_BYTES, `${platform}: size is ${totalBytes}, expected at most ${MAX_EXPORT_BYTES}`)
}

function isSourceMap(filePath) {
  return filePath.endsWith('.map')
}

for (const platform of ['ios', 'android']) {
  const filePaths = exportPlatform(platform)
  const shippedPaths = filePaths.filter(filePath => !isSourceMap(filePath))
  checkSources(platform, filePaths.filter(isSourceMap))
  checkSize(platform, shippedPaths)
}

import fs from 'node:fs'
import path from 'node:path'

import { projectDirectory } from '../preview/paths.mjs'
import { createTemporaryDirectory, runCommand } from './commands.mjs'

export const TEST_TEAM_ID = 'ABCDE12345'

const PREBUILD_INPUTS = ['app', 'app.config.js', 'assets', 'modules', 'package.json', 'plugins', 'scripts', 'targets']

/** Generates the native project of `platform` in a temporary copy of the project. Returns the copy's directory. */
export function runPrebuild(platform) {
  const directory = createTemporaryDirectory()
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(projectDirectory, name), path.join(directory, name), { recursive: true })
  }
  fs.symlinkSync(path.join(projectDirectory, 'node_modules'), path.join(directory, 'node_modules'))
  runCommand('npx', ['expo', 'prebuild', '--no-install', '--platform', platform], {
    cwd: directory,
    env: { ...process.env, APPLE_TEAM_ID: TEST_TEAM_ID },
  })
  return directory
}

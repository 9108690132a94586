import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { projectDirectory } from '../preview/paths.mjs'

/** Runs a command from PATH and returns its standard output. Throws with all of its output if it fails. */
export function runCommand(command, commandArguments, options = {}) {
  const result = spawnSync(command, commandArguments, { cwd: projectDirectory, encoding: 'utf8', ...options })
  if (result.error?.code === 'ENOENT') throw new Error(`command "${command}" is not on PATH; see docs/native-builds.md`)
  if (result.error) throw result.error
  if (result.status !== 0) throw new Error(`${command}: status is ${result.status}\n${result.stdout}${result.stderr}`)
  return result.stdout
}

/** Returns the path of an empty directory that is removed when the process exits. */
export function createTemporaryDirectory() {
  const directory = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'starladle-native-')))
  process.on('exit', () => fs.rmSync(directory, { recursive: true }))
  return directory
}

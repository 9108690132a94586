// Exports the dev entry as a static site, for the browser tests, the screenshots and the interface benchmark.
import { execFileSync } from 'node:child_process'
import path from 'node:path'

import { previewDirectory, projectDirectory } from './paths.mjs'

execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', previewDirectory], {
  cwd: path.join(projectDirectory, 'dev'),
  stdio: ['ignore', 'ignore', 'inherit'],
})

// Usage: node scripts/question/run.mjs <script> [argument ...]
// Bundles a script of this directory and runs it, because Node cannot resolve the app's imports by itself.
import { build } from 'esbuild'
import { execFileSync } from 'node:child_process'
import path from 'node:path'

const [scriptName, ...scriptArguments] = process.argv.slice(2)
const entryPoints = [path.join(import.meta.dirname, `${scriptName}.js`)]
const { outputFiles } = await build({ entryPoints, bundle: true, platform: 'node', write: false })

execFileSync(process.execPath, ['-', ...scriptArguments], {
  input: outputFiles[0].text,
  stdio: ['pipe', 'inherit', 'inherit'],
})

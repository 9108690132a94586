// Usage: npm run screenshots [-- --scene <pattern> --sheet <pattern>]
// Writes every variant of every scene to build/screenshots/<scene>/, and overview sheets to build/screenshots/.
import { availableParallelism } from 'node:os'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { buildDirectory } from '../preview/paths.mjs'
import { startPreview } from '../preview/startPreview.mjs'
import { loadScenes, openScene } from './loadScenes.mjs'
import { VARIANTS_BY_SHEET } from './variants.mjs'

const THEME_TRANSITION_MS = 300
const SHEET_STYLE =
  'display:flex;flex-wrap:wrap;align-items:start;gap:8px;width:max-content;max-width:3200px;background:#888'

const { values: filters } = parseArgs({
  options: { scene: { type: 'string', default: '' }, sheet: { type: 'string', default: '' } },
})
const outputDirectory = path.join(buildDirectory, 'screenshots')
const preview = await startPreview()

async function captureVariant(scene, { colorSchemes, ...options }) {
  const page = await openScene(preview, scene, options)
  const images = []
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme })
    await page.waitForTimeout(THEME_TRANSITION_MS)
    const fileName = `${options.device.viewport.width}-${colorScheme}-${options.fontScale}x-${options.nameLang}.png`
    images.push(
      await page.screenshot({ path: path.join(outputDirectory, scene.name, fileName), animations: 'disabled' }),
    )
  }
  await page.close()
  return images
}

async function writeSheet(scene, sheetName) {
  const images = []
  for (const variant of VARIANTS_BY_SHEET[sheetName]) images.push(...(await captureVariant(scene, variant)))

  const page = await preview.browser.newPage()
  const imageTags = images.map(image => `<img src="data:image/png;base64,${image.toString('base64')}">`)
  await page.setContent(`<main style="${SHEET_STYLE}">${imageTags.join('')}</main>`)
  const sheetPath = path.join(outputDirectory, `${scene.name}.${sheetName}.png`)
  await page.locator('main').screenshot({ path: sheetPath })
  await page.close()
  console.log(path.relative(process.cwd(), sheetPath))
}

const scenes = (await loadScenes()).filter(scene => scene.name.match(filters.scene))
const sheetNames = Object.keys(VARIANTS_BY_SHEET).filter(sheetName => sheetName.match(filters.sheet))
const jobs = scenes.flatMap(scene => sheetNames.map(sheetName => ({ scene, sheetName })))

async function runJobs() {
  while (jobs.length > 0) {
    const { scene, sheetName } = jobs.shift()
    try {
      await writeSheet(scene, sheetName)
    } catch (error) {
      console.error(`scene "${scene.name}", sheet "${sheetName}": ${error.message}`)
      process.exitCode = 1
    }
  }
}

await Promise.all(Array.from({ length: availableParallelism() }, runJobs))
await preview.stop()

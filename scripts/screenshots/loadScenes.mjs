import { readdirSync } from 'node:fs'

const sceneDirectory = new URL('scenes/', import.meta.url)

/**
 * Returns the `scenes` of every file in scenes/. A scene is one state of one screen: `{ name, path, records,
 * prepare(page), showsError }`, of which only `name` is required. `prepare` must work in every name language and layout.
 */
export async function loadScenes() {
  const modules = await Promise.all(
    readdirSync(sceneDirectory).map(fileName => import(new URL(fileName, sceneDirectory))),
  )
  return modules.flatMap(module => module.scenes)
}

const SETTLE_DELAY_MS = 400
const ERROR_SCREEN_TITLE = 'Something went wrong'

/** Returns a page that shows `scene`. `options` are those of `preview.openPage`, and `nameLang`. */
export async function openScene(preview, scene, { nameLang = 'en', ...options } = {}) {
  const settings = { nameLang, appearance: 'system', datasetVersion: '' }
  const page = await preview.openPage({ ...options, path: scene.path, records: { settings, ...scene.records } })
  await scene.prepare?.(page)
  await page.waitForTimeout(SETTLE_DELAY_MS)
  if (!scene.showsError && (await page.getByText(ERROR_SCREEN_TITLE).isVisible())) {
    throw new Error(`scene "${scene.name}" shows the error screen`)
  }
  return page
}

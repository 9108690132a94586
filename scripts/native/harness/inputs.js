// The input data for Swift. foundationSwift.test.mjs bundles this file, because Node cannot import the app's source.
import { dataset } from '../../../app/dataset'
import { createCatalog } from '../../../app/domain/catalog/catalog'
import { createWidgetSnapshot } from '../../../app/domain/system/widgetSnapshot'
import { encodeWidgetSnapshot } from '../../../app/domain/system/encodeWidgetSnapshot'
import { createSearchEntry } from '../../../app/domain/system/searchEntries'

export { parseDeepLink } from '../../../app/domain/links/deepLinks'

const catalog = createCatalog(dataset)

/** Returns a snapshot that has a pin for every recipe. */
export function createSnapshotJson(nameLang, codePointsByIconKey) {
  const pins = catalog.recipes.flatMap(recipe => createWidgetSnapshot(catalog, [recipe], nameLang).pins)
  return encodeWidgetSnapshot({ pins }, codePointsByIconKey)
}

export function createSearchEntries(nameLang) {
  return catalog.items.map(item => createSearchEntry(catalog, item, nameLang))
}

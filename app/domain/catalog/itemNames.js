import { groupByKeys } from '../collections'
import { getName } from '../language/localizedText'

/** Returns a Map from item id to distinguishing text, for the items whose `nameLang` name is not unique. */
function createQualifiers(items, nameLang) {
  const qualifiersByItemId = new Map()
  for (const namesakes of groupByKeys(items, item => [getName(item, nameLang)]).values()) {
    if (namesakes.length === 1) continue
    for (const item of namesakes) qualifiersByItemId.set(item.id, item.variant ?? item.names.en)
  }
  return qualifiersByItemId
}

/** Returns the item's display name. A name that several items share gets a qualifier: "Ciasto (Dough)". */
export function getItemName(catalog, itemId, nameLang) {
  catalog.qualifiersByLang[nameLang] ??= createQualifiers(catalog.items, nameLang)
  const qualifier = catalog.qualifiersByLang[nameLang].get(itemId)
  const name = getName(catalog.itemsById.get(itemId), nameLang)
  return qualifier ? `${name} (${qualifier})` : name
}

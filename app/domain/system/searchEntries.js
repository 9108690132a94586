import { createCookbookAnswer } from '../ask/cookbookAnswer'
import { getProducingRecipes } from '../catalog/catalog'
import { getItemName } from '../catalog/itemNames'
import { removeDuplicates } from '../collections'
import { getName } from '../language/localizedText'
import { createItemUrl } from '../links/deepLinks'
import { formatPlainText } from '../text/itemLinks'

/** Returns the record of `item` for system search and the voice assistant. SearchEntry.swift decodes it. */
export function createSearchEntry(catalog, item, nameLang) {
  const title = getItemName(catalog, item.id, nameLang)
  const answer = createCookbookAnswer(catalog, { intent: 'make', itemIds: [item.id], quantity: null })
  return {
    itemId: item.id,
    url: createItemUrl(item.id),
    title,
    groupName: getName(catalog.groupsById.get(item.group), nameLang),
    names: removeDuplicates([title, getName(item, nameLang), item.names.en]),
    spokenSummary: formatPlainText(answer.text, catalog, nameLang),
    hasRecipe: getProducingRecipes(catalog, item.id).length > 0,
  }
}

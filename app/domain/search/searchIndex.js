import { sortByKeys } from '../collections'
import { getName } from '../language/localizedText'
import { sortItemsByName } from './alphabeticalOrder'
import { createLineTable } from './lineTable'
import { foldWords, listSpellings, removeSpaces } from './normalization'
import { stemWords } from './stemming'

/**
 * A field holds the names of one language, one per line. Line `n` of `foldedText`, `keys` and `stemKeys` belongs to
 * `items[n]`, so an item with several spellings occurs several times.
 */
function createField(sourceItems, langCode, listNames) {
  const items = []
  const names = []
  sourceItems.forEach(item => {
    listNames(item).forEach(name => {
      items.push(item)
      names.push(name)
    })
  })
  const foldedText = foldWords(names.join('\n'))
  const stemmedText = stemWords(foldedText, langCode)
  return {
    langCode,
    items,
    names,
    foldedText,
    stemmedLines: stemmedText.split('\n'),
    keys: createLineTable(removeSpaces(foldedText)),
    stemKeys: createLineTable(removeSpaces(stemmedText)),
  }
}

function listEnglishNames(item) {
  return item.usName ? [item.names.en, item.usName] : [item.names.en]
}

/** Indexes the item names of `catalog` in `nameLang` and in English, and the element symbols. `sortedItems` is A to Z. */
export function createSearchIndex(catalog, nameLang) {
  const sortedItems = sortItemsByName(catalog.items, nameLang)
  const nameFields = [createField(sortedItems, 'en', listEnglishNames)]
  if (nameLang !== 'en') {
    nameFields.unshift(createField(sortedItems, nameLang, item => listSpellings(getName(item, nameLang))))
  }
  // A shared symbol means the plain element first: Cu is Copper, then Activated Copper.
  const symbolItems = sortByKeys(
    sortedItems.filter(item => item.symbol),
    item => [item.names.en.length],
  )
  const symbolField = createField(symbolItems, 'und', item => [item.symbol])
  return { catalog, nameLang, sortedItems, nameFields, symbolField }
}

import { getName } from '../language/localizedText'
import { createCollation, removeQuotes } from './collation'

// Gives every index the same number of digits.
const INDEX_OFFSET = 1_000_000

function joinUnquotedNames(items, nameLang) {
  return removeQuotes(items.map(item => getName(item, nameLang)).join('\n'))
}

/** Returns a copy of `items` in the alphabetical order of `nameLang`. Items with equal names keep their order. */
export function sortItemsByName(items, nameLang) {
  const { getSortText, sortKeys } = createCollation(nameLang)
  const keys = getSortText(joinUnquotedNames(items, nameLang)).split('\n')
  // Each key carries its item index, so that the engine can sort strings without calling back for each comparison.
  const indexedKeys = items.map((item, index) => `${keys[index]}\t${INDEX_OFFSET + index}`)
  return sortKeys(indexedKeys).map(key => items[key.slice(key.lastIndexOf('\t') + 1) - INDEX_OFFSET])
}

/** Splits alphabetically `sortedItems` into `[{ initial, items }]`. `initial` is null for a group with no heading. */
export function groupItemsByInitial({ nameLang }, sortedItems) {
  const initials = createCollation(nameLang).listInitials(joinUnquotedNames(sortedItems, nameLang).split('\n'))
  const groups = []
  sortedItems.forEach((item, index) => {
    if (initials[index] === initials[index - 1]) groups[groups.length - 1].items.push(item)
    else groups.push({ initial: initials[index], items: [item] })
  })
  return groups
}

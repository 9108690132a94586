import { getName } from '../language/localizedText'
import { createCollation, removeQuotes } from './collation'

function joinUnquotedNames(items, nameLang) {
  return removeQuotes(items.map(item => getName(item, nameLang)).join('\n'))
}

/** Returns a copy of `items` in the alphabetical order of `nameLang`. Items with equal names keep their order. */
export function sortItemsByName(items, nameLang) {
  const { getSortText, compareKeys } = createCollation(nameLang)
  const sortKeys = getSortText(joinUnquotedNames(items, nameLang)).split('\n')
  return items
    .map((item, index) => index)
    .sort((indexA, indexB) => compareKeys(sortKeys[indexA], sortKeys[indexB]) || indexA - indexB)
    .map(index => items[index])
}

/** Returns every item, A to Z. The array belongs to `searchIndex` and must not be modified. */
export function listItemsAlphabetically(searchIndex) {
  return searchIndex.sortedItems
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

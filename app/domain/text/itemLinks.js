import { getItemName } from '../catalog/itemNames'
import { formatList, formatNumber } from './format'
import { ITEM_LINK_PATTERN } from './markup'

export function formatItemLink(itemId) {
  return `[[${itemId}]]`
}

/** ("salt", 1200) gives "1,200 [[salt]]". */
export function formatStack(itemId, qty) {
  return `${formatNumber(qty)} ${formatItemLink(itemId)}`
}

/** Lists `stacks`, each `{ itemId, qty }`: "2 [[salt]] and 1 [[oxygen]]". */
export function formatStackList(stacks) {
  return formatList(stacks.map(({ itemId, qty }) => formatStack(itemId, qty)))
}

/** Splits `linkedText` into `{ text }` and `{ itemId }` segments. */
export function parseItemLinks(linkedText) {
  return linkedText
    .split(ITEM_LINK_PATTERN)
    .map((part, index) => (index % 2 === 0 ? { text: part } : { itemId: part }))
    .filter(segment => segment.text !== '')
}

/** Replaces each link with the item's name. A link to an item that is not in `catalog` becomes its id. */
export function formatPlainText(linkedText, catalog, nameLang) {
  return parseItemLinks(linkedText)
    .map(({ text, itemId }) =>
      catalog.itemsById.has(itemId) ? getItemName(catalog, itemId, nameLang) : (text ?? itemId),
    )
    .join('')
}

import { getStackValue } from '../catalog/values'
import { formatNumber, formatUnits } from '../text/format'
import { formatItemLink, formatStack } from '../text/itemLinks'
import { joinAsClauses, joinSentences } from './phrases'

function formatValue(catalog, { id: itemId, baseValue }, qty) {
  if (baseValue === null) return `${formatItemLink(itemId)} is a currency of its own, so it has no value in units.`
  if (qty === 1) return `The value of ${formatItemLink(itemId)} is ${formatUnits(baseValue)}.`
  const totalValue = getStackValue(catalog, { itemId, qty })
  return `The value of ${formatStack(itemId, qty)} is ${formatUnits(totalValue)}, at ${formatNumber(baseValue)} each.`
}

/** Answers "how much is X worth", for each item in the question. */
export function createValueAnswer(catalog, { itemIds, quantity, secondItemQuantity }) {
  const items = itemIds.map(itemId => catalog.itemsById.get(itemId))
  const quantities = [quantity, secondItemQuantity]
  return {
    text: joinSentences(
      joinAsClauses(items.map((item, index) => formatValue(catalog, item, quantities[index] ?? 1))),
      items.some(item => item.baseValue !== null) && 'Prices vary by star system.',
    ),
    citations: [],
  }
}

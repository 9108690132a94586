import { getStackValue, isCurrency } from '../catalog/values'
import { formatNumber, formatUnits } from '../text/format'
import { formatItemLink, formatStack } from '../text/itemLinks'
import { joinAsClauses, joinSentences } from './phrases'

function formatValue(catalog, itemId, qty) {
  if (isCurrency(catalog, itemId))
    return `${formatItemLink(itemId)} is a currency of its own, so it has no value in units.`
  const { baseValue } = catalog.itemsById.get(itemId)
  if (qty === 1) return `The value of ${formatItemLink(itemId)} is ${formatUnits(baseValue)}.`
  const totalValue = getStackValue(catalog, { itemId, qty })
  return `The value of ${formatStack(itemId, qty)} is ${formatUnits(totalValue)}, at ${formatNumber(baseValue)} each.`
}

/** Answers "how much is X worth", for each item in the question. */
export function createValueAnswer(catalog, { itemIds, quantity, secondItemQuantity }) {
  const quantities = [quantity, secondItemQuantity]
  return {
    text: joinSentences(
      joinAsClauses(itemIds.map((itemId, index) => formatValue(catalog, itemId, quantities[index] ?? 1))),
      itemIds.some(itemId => !isCurrency(catalog, itemId)) && 'Prices vary by star system.',
    ),
    citations: [],
  }
}

import { getProducingRecipes } from '../catalog/catalog'
import { STATIONS } from '../catalog/stations'
import { asksForYield, findProduct, isIngredientList, isItemList, listMentions } from './mentions'
import { hasRole, includesRole, isUnknown } from './terms'

function classifyWithoutItem(terms) {
  if (includesRole(terms, 'profit')) return 'profit'
  // "How much money is my ship worth" and "best price for zzqx" ask about something that is not an item.
  const hasOtherSubject = includesRole(terms, 'otherTopic') || terms.some(isUnknown)
  if (includesRole(terms, 'money')) return hasOtherSubject && includesRole(terms, 'howMuch') ? 'unknown' : 'profit'
  if (includesRole(terms, 'best') && includesRole(terms, 'yield', ...STATIONS) && !hasOtherSubject) return 'profit'
  if (!includesRole(terms, 'value') || includesRole(terms, 'otherTopic')) return 'unknown'
  return includesRole(terms, 'best') || (includesRole(terms, 'what') && !hasOtherSubject) ? 'profit' : 'unknown'
}

function classifyMoneyQuestion(terms) {
  if (includesRole(terms, 'profit')) return 'profit'
  if (includesRole(terms, 'value') && !includesRole(terms, 'use')) return 'value'
  if (!includesRole(terms, 'money')) return undefined
  return includesRole(terms, 'howMuch') || !includesRole(terms, 'make', 'best', 'with', 'from', 'for', 'into')
    ? 'value'
    : 'profit'
}

/** True for "what is X for" and "X turns into what". */
function endsWithOpenTarget(terms, item) {
  const laterTerms = terms.slice(terms.findIndex(term => term.item === item) + 1)
  const lastTerm = laterTerms.filter(term => !hasRole(term, 'what') && !isUnknown(term)).pop()
  // The unknown word of "what do I need X for lol" is noise, but that of "need X for Nada" is the target.
  const ignoresUnknownTerms = includesRole(terms, 'what') && !includesRole(terms, 'make', 'best')
  return hasRole(lastTerm, 'for', 'into') && (ignoresUnknownTerms || !laterTerms.some(isUnknown))
}

/** "Refine X" asks how to make X, unless no refiner makes it or the question is what comes out. */
function asksToRefineItem(catalog, terms, { item, before, after }) {
  if (!includesRole(terms, 'refiner') || hasRole(before, 'into') || includesRole(terms, 'need')) return false
  if (includesRole(terms, 'what')) return !hasRole(after, 'make', 'makeSuffix', 'from')
  const isRefinerOutput = getProducingRecipes(catalog, item.id).some(recipe => recipe.station === 'refiner')
  return !isRefinerOutput && !includesRole(terms, 'make', 'makeSuffix')
}

/** True for "what can I use to get X", where the use belongs to something else. */
function isNamedAsProduct(terms, { before }) {
  const useIndex = terms.findIndex(term => hasRole(term, 'use'))
  return useIndex !== -1 && hasRole(before, 'make') && !hasRole(before, 'recipe') && useIndex < terms.indexOf(before)
}

function asksForUses(catalog, terms, mention) {
  const { item, before, after, isIngredient } = mention
  const isOpenQuestion = includesRole(terms, 'what') && !includesRole(terms, 'need')
  if (includesRole(terms, 'use') || endsWithOpenTarget(terms, item)) return !isNamedAsProduct(terms, mention)
  if (hasRole(before, 'make', 'need', 'for') && !isIngredient) return false
  // "I have 5 carbon, how do I get more" asks for the item.
  if (hasRole(before, 'have')) return isOpenQuestion
  if (isIngredient || includesRole(terms, 'combine')) return !hasRole(before, 'into', 'yield')
  return (isOpenQuestion && hasRole(after, 'yield')) || asksToRefineItem(catalog, terms, mention)
}

function classifyWithOneItem(catalog, terms, mention) {
  if (asksForUses(catalog, terms, mention)) return 'use'
  const asksForAmount = includesRole(terms, 'howMuch') && !includesRole(terms, 'make', 'makeSuffix', 'need', 'refiner')
  return asksForAmount ? 'value' : 'make'
}

/** Returns `{ intent, items }` with the subject first. `make` may add `excludedItems` and `hasSeveralProducts`. */
export function classifyIntent(catalog, terms) {
  const mentions = listMentions(terms)
  const items = mentions.map(mention => mention.item)
  if (items.length === 0) return { intent: classifyWithoutItem(terms), items }
  if (asksForYield(catalog, mentions)) return { intent: 'make', items }

  const moneyIntent = classifyMoneyQuestion(terms)
  if (moneyIntent) return { intent: moneyIntent, items }
  if (items.length === 1) return { intent: classifyWithOneItem(catalog, terms, mentions[0]), items }

  const product = findProduct(catalog, mentions, terms)
  if (!product) return { intent: 'combine', items }
  if (product === mentions[0] && isItemList(mentions)) {
    if (isIngredientList(catalog, mentions, terms)) return { intent: 'combine', items }
    return { intent: 'make', items, hasSeveralProducts: true }
  }

  const otherMentions = mentions.filter(mention => mention !== product)
  const ingredients = otherMentions.filter(mention => !mention.isExcluded).map(mention => mention.item)
  const excludedItems = otherMentions.filter(mention => mention.isExcluded).map(mention => mention.item)
  return { intent: 'make', items: [product.item, ...ingredients], excludedItems }
}

import { getProducingRecipes } from '../catalog/catalog'
import { findProduct, listMentions } from './mentions'
import { hasRole, includesRole, isUnknown } from './terms'

function classifyWithoutItem(terms) {
  if (includesRole(terms, 'profit')) return 'profit'
  // "How much money is my ship worth" and "best price for zzqx" ask about something that is not an item.
  const hasOtherSubject = includesRole(terms, 'otherTopic') || terms.some(isUnknown)
  if (includesRole(terms, 'money')) return hasOtherSubject && includesRole(terms, 'howMuch') ? 'unknown' : 'profit'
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

function asksForUses(catalog, terms, { item, before, after, isIngredient }) {
  if (includesRole(terms, 'use')) return true
  if (hasRole(before, 'make', 'need', 'for')) return false
  // "I have no carbon" and "I have 5 carbon, how do I get more" ask for the item.
  if (hasRole(before, 'have')) return includesRole(terms, 'what') && !includesRole(terms, 'need')
  if (isIngredient || includesRole(terms, 'combine')) return !hasRole(before, 'into', 'yield')

  const laterTerms = terms.slice(terms.findIndex(term => term.item === item) + 1)
  const lastTerm = laterTerms.filter(term => !hasRole(term, 'what') && !isUnknown(term)).pop()
  if (hasRole(lastTerm, 'for', 'into') && (includesRole(terms, 'what') || !laterTerms.some(isUnknown))) return true
  if (includesRole(terms, 'what') && hasRole(after, 'yield')) return true
  // "Refine X" asks how to make X, unless no refiner makes it.
  const isRefined = getProducingRecipes(catalog, item.id).some(recipe => recipe.station === 'refiner')
  if (!includesRole(terms, 'refiner') || hasRole(before, 'into') || includesRole(terms, 'need')) return false
  return includesRole(terms, 'what')
    ? !hasRole(after, 'make', 'makeSuffix')
    : !isRefined && !includesRole(terms, 'make', 'makeSuffix')
}

/** Returns `{ intent, items }` for `terms`. The subject is the first of `items`. */
export function classifyIntent(catalog, terms) {
  const mentions = listMentions(terms)
  const items = mentions.map(mention => mention.item)
  if (items.length === 0) return { intent: classifyWithoutItem(terms), items }

  const moneyIntent = classifyMoneyQuestion(terms)
  if (moneyIntent) return { intent: moneyIntent, items }
  if (items.length === 1) return { intent: asksForUses(catalog, terms, mentions[0]) ? 'use' : 'make', items }

  const product = findProduct(mentions, terms)?.item
  if (!product) return { intent: 'combine', items }
  return { intent: 'make', items: [product, ...items.filter(item => item !== product)] }
}

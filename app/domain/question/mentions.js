import { hasRole, includesRole, isNumber, isUnknown } from './terms'

/** Drops the terms that can stand between an item and the phrase that governs it: "make 5 shiny X", "recette de X". */
function selectGrammarTerms(terms) {
  return terms.filter((term, index) => {
    if (isNumber(term)) return false
    if (isUnknown(term)) return !terms[index + 1]?.item
    return !(hasRole(term, 'of') && hasRole(terms[index - 1], 'make', 'need', 'howMuch', 'have', 'with', 'and', 'for'))
  })
}

/**
 * Returns `[{ item, before, after, isIngredient }]`, one per distinct item. `before` and `after` are the neighbouring
 * terms. A phrase that marks an ingredient applies to a whole list: "from gold and silver", "金と銀で".
 */
export function listMentions(allTerms) {
  const terms = selectGrammarTerms(allTerms)
  const findListNeighbour = (index, step) => {
    while (terms[index]?.item || (hasRole(terms[index], 'and') && terms[index + step]?.item)) index += step
    return terms[index]
  }
  const mentions = []
  terms.forEach(({ item }, index) => {
    if (!item || mentions.some(mention => mention.item === item)) return
    const isIngredient =
      hasRole(findListNeighbour(index, -1), 'from', 'with', 'have') ||
      hasRole(findListNeighbour(index, 1), 'fromSuffix')
    mentions.push({ item, before: terms[index - 1], after: terms[index + 1], isIngredient })
  })
  return mentions
}

/** Returns the mention of the item to produce from the others, or undefined if they are all ingredients. */
export function findProduct(mentions, terms) {
  const isCombining = includesRole(terms, 'combine')
  const hasNeed = includesRole(terms, 'need')
  // "Add oxygen to chlorine" names no product.
  const canConvert = !isCombining || mentions.length > 2
  const markedProduct =
    mentions.find(
      ({ before }, index) => hasRole(before, 'for') || (canConvert && index > 0 && hasRole(before, 'into')),
    ) ?? mentions.find(({ before, isIngredient }) => hasRole(before, 'make') && !isIngredient)
  if (markedProduct) return markedProduct
  if (isCombining || (includesRole(terms, 'what', 'use') && !hasNeed)) return undefined

  // "How much copper does a warp cell need" asks about an ingredient.
  const candidates = mentions.filter(
    ({ before, isIngredient }) => !isIngredient && !hasRole(before, 'of') && !(hasNeed && hasRole(before, 'howMuch')),
  )
  const verbObject = candidates.find(
    ({ after }) => hasRole(after, 'make', 'makeSuffix', 'intoSuffix') && !hasRole(after, 'yield'),
  )
  // "Gold with silver" is a list, while "gold from silver" has a direction.
  const hasDirection = mentions.some(mention => !candidates.includes(mention) && !hasRole(mention.before, 'with'))
  return verbObject ?? (hasDirection || hasNeed || includesRole(terms, 'howMuch') ? candidates[0] : undefined)
}

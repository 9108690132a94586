import { getConsumingRecipes } from '../catalog/catalog'
import { hasRole, includesRole, isNumber, isUnknown } from './terms'

const FROM_TERM = { roles: ['from'] }

/** Drops the terms that can stand between an item and the phrase that governs it: "make 5 shiny X", "recette de X". */
function selectGrammarTerms(terms) {
  const isOpenQuestion = includesRole(terms, 'what') && !includesRole(terms, 'recipe', 'need', 'best', 'for')
  return terms.flatMap((term, index) => {
    if (isNumber(term) || (isUnknown(term) && (terms[index + 1]?.item || hasRole(terms[index + 1], 'of')))) return []
    if (!hasRole(term, 'of')) return [term]
    const previousTerm = terms[isUnknown(terms[index - 1]) ? index - 2 : index - 1]
    // "Qué se obtiene de X" asks what X makes, while "comment obtenir du X" asks for X.
    if (isOpenQuestion && hasRole(previousTerm, 'make', 'what')) return [FROM_TERM]
    return hasRole(previousTerm, 'make', 'need', 'howMuch', 'have', 'with', 'and', 'for') ? [] : [term]
  })
}

/** "Chromatic metal with copper" names a product and its input. "Salt with oxygen" names two inputs of one recipe. */
function isMadeFrom(catalog, product, ingredient) {
  const recipes = getConsumingRecipes(catalog, ingredient.id)
  const productRecipes = new Set(getConsumingRecipes(catalog, product.id))
  return (
    recipes.some(recipe => recipe.output.itemId === product.id) && !recipes.some(recipe => productRecipes.has(recipe))
  )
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
    const [before, after] = [terms[index - 1], terms[index + 1]]
    const isInIngredientList =
      hasRole(findListNeighbour(index, -1), 'from', 'with', 'have') ||
      hasRole(findListNeighbour(index, 1), 'fromSuffix')
    // In "aus Salz Chlor machen" the second item is the object of the verb, not part of a list.
    const isVerbObject = before?.item && hasRole(after, 'make') && !includesRole(terms, 'what')
    mentions.push({ item, before, after, isIngredient: isInIngredientList && !isVerbObject })
  })
  return mentions
}

/** Returns the mention of the item to produce from the others, or undefined if they are all ingredients. */
export function findProduct(catalog, mentions, terms) {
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
  const hasSource = mentions.some(mention => !candidates.includes(mention) && !hasRole(mention.before, 'with'))
  const [first, second] = mentions
  const hasDirection =
    hasSource ||
    hasNeed ||
    includesRole(terms, 'howMuch') ||
    (second.isIngredient && isMadeFrom(catalog, first.item, second.item))
  return verbObject ?? (hasDirection ? candidates[0] : undefined)
}

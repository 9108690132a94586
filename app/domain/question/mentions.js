import { getConsumingRecipes } from '../catalog/catalog'
import { NANITE_ITEM_ID } from '../catalog/values'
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

function isInputOf(catalog, ingredient, product) {
  return getConsumingRecipes(catalog, ingredient.id).some(recipe => recipe.output.itemId === product.id)
}

function areInputsOfOneRecipe(catalog, firstItem, secondItem) {
  const firstRecipes = new Set(getConsumingRecipes(catalog, firstItem.id))
  return getConsumingRecipes(catalog, secondItem.id).some(recipe => firstRecipes.has(recipe))
}

/** "Chromatic metal with copper" names a product and its input. "Salt with oxygen" names two inputs of one recipe. */
function isMadeFrom(catalog, product, ingredient) {
  return isInputOf(catalog, ingredient, product) && !areInputsOfOneRecipe(catalog, product, ingredient)
}

/**
 * Returns `[{ item, before, after, isIngredient, isExcluded }]`, one per distinct item. `before` and `after` are the
 * neighbouring terms. A phrase that marks an ingredient applies to a whole list: "from gold and silver", "金と銀で".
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
    const isExcluded = hasRole(findListNeighbour(index, -1), 'without')
    mentions.push({ item, before, after, isIngredient: isInIngredientList && !isVerbObject, isExcluded })
  })
  return mentions
}

/** True for "how much glass for 400 frost crystals", whose first item can only be the output of the second. */
export function asksForYield(catalog, mentions) {
  if (mentions.length !== 2 || !hasRole(mentions[0].before, 'howMuch') || hasRole(mentions[0].after, 'and'))
    return false
  const [first, second] = mentions.map(mention => mention.item)
  if (isInputOf(catalog, first, second)) return false
  return first.id === NANITE_ITEM_ID || isInputOf(catalog, second, first)
}

/** True if nothing but commas and conjunctions separates `mentions`. */
export function isItemList(mentions) {
  const joinsPrevious = ({ before }) => before.item || hasRole(before, 'and')
  return hasRole(mentions.at(-1).before, 'and') && mentions.slice(1).every(joinsPrevious)
}

/** True for the lists of "cook flour and yeast" and "recipe gold + silver", but not of "make glass and lubricant". */
export function isIngredientList(catalog, [first, second], terms) {
  const suggestsInputs = includesRole(terms, 'what', 'cooking') || second.before.text === '+'
  return suggestsInputs && !includesRole(terms, 'need') && areInputsOfOneRecipe(catalog, first.item, second.item)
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
  const subject = candidates.find(mention => !mention.isExcluded) ?? candidates[0]
  return verbObject ?? (hasDirection ? subject : undefined)
}

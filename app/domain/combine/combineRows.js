import { getIngredientLabel } from '../catalog/recipeSummary'
import { isCurrency } from '../catalog/values'
import { removeDuplicates } from '../collections'
import { createHeadingRow } from '../rows/rows'
import { formatCount, formatList } from '../text/format'

/** Returns the match's recipe with each held any-of input replaced by the option that prices it. */
function applyHeldOptions({ recipe, optionIds, missingInputs }) {
  const inputs = recipe.inputs.map((ingredient, index) => {
    const isMissing = missingInputs.some(missingInput => missingInput.ingredient === ingredient)
    return isMissing ? ingredient : { kind: 'item', itemId: optionIds[index], qty: ingredient.qty }
  })
  return { ...recipe, inputs }
}

/** `margin` is null if the output is a currency, which has no value in units. */
function createMatchRow(catalog, match) {
  return {
    type: 'match',
    key: match.recipe.id,
    recipe: applyHeldOptions(match),
    missingInputs: match.missingInputs,
    margin: isCurrency(catalog, match.recipe.output.itemId) ? null : match.margin,
  }
}

/** Returns the non-empty sections. Recipes that lack two items appear only if none lacks just one. */
function listSections({ completeMatches, oneMissingMatches, twoMissingMatches }) {
  const incompleteSection =
    oneMissingMatches.length > 0
      ? { title: 'One item short', matches: oneMissingMatches }
      : { title: 'Two items short', matches: twoMissingMatches }
  return [{ title: 'Make now', matches: completeMatches }, incompleteSection].filter(
    ({ matches }) => matches.length > 0,
  )
}

/** Returns the rows of the Combine list for `heldMatches`, the result of `matchHeldItems`. */
export function buildCombineRows(catalog, heldMatches) {
  return listSections(heldMatches).flatMap(({ title, matches }) => [
    createHeadingRow(title, formatCount(matches.length, 'recipe')),
    ...matches.map(match => createMatchRow(catalog, match)),
  ])
}

/** Returns "Make now: 3 recipes. One item short: 1 recipe" for the rows of the Combine list. */
export function formatMatchCounts(rows) {
  const headings = rows.filter(row => row.type === 'heading')
  return headings.map(({ title, caption }) => `${title}: ${caption}`).join('. ')
}

/** Returns "Needs Oxygen", or null if `missingInputs` is empty. */
export function formatMissingInputs(catalog, missingInputs, nameLang) {
  if (missingInputs.length === 0) return null
  const labels = missingInputs.map(({ ingredient, itemId }) =>
    getIngredientLabel(catalog, ingredient, nameLang, [itemId]),
  )
  return `Needs ${formatList(removeDuplicates(labels))}`
}

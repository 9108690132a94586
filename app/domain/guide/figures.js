import { getDefaultOptionId } from '../catalog/ingredients'
import { getInputValue, getMargin, getStackValue } from '../catalog/values'
import { buildPlan } from '../plan/buildPlan'
import { getBatchesPerHour } from '../profit/rankings'
import { formatNumber, formatUnits } from '../text/format'
import { formatStack, formatStackList } from '../text/itemLinks'
import { FIGURE_PATTERN } from '../text/markup'

function formatInputs(recipe, batchCount) {
  const stacks = recipe.inputs.map(input => ({
    itemId: getDefaultOptionId(input),
    qty: Math.round(input.qty * batchCount),
  }))
  return formatStackList(stacks)
}

export const ITEM_FIGURES = {
  value: (catalog, itemId) => formatUnits(getStackValue(catalog, { itemId, qty: 1 })),
  materials: (catalog, itemId) => formatStackList(buildPlan(catalog, { targets: [{ itemId, qty: 1 }] }).materials),
}

export const RECIPE_FIGURES = {
  inputs: (catalog, recipe) => formatInputs(recipe, 1),
  output: (catalog, recipe) => formatStack(recipe.output.itemId, recipe.output.qty),
  inputValue: (catalog, recipe) => formatUnits(getInputValue(catalog, recipe)),
  outputValue: (catalog, recipe) => formatUnits(getStackValue(catalog, recipe.output)),
  margin: (catalog, recipe) => formatUnits(getMargin(catalog, recipe)),
  inputsPerHour: (catalog, recipe) => formatInputs(recipe, getBatchesPerHour(recipe)),
  outputPerHour: (catalog, recipe) => formatNumber(Math.round(recipe.output.qty * getBatchesPerHour(recipe))),
}

/** Replaces each figure in `guideText` with its value in `catalog`. The result is linked text. */
export function resolveFigures(catalog, guideText) {
  return guideText.replace(FIGURE_PATTERN, (_, name, id) =>
    name in ITEM_FIGURES ? ITEM_FIGURES[name](catalog, id) : RECIPE_FIGURES[name](catalog, catalog.recipesById.get(id)),
  )
}

import { formatDuration, formatUnits } from '../text/format'
import { getInputValue, getMargin, getStackValue, isCurrency } from './values'

/** Returns `[{ label, text }]` for `batchCount` batches. A currency output has no value in units, and so no margin. */
export function listRecipeFigures(catalog, recipe, batchCount) {
  const figures = []
  if (recipe.timeSec !== null) figures.push({ label: 'Time', text: formatDuration(recipe.timeSec * batchCount) })
  figures.push({ label: 'Ingredients worth', text: formatUnits(getInputValue(catalog, recipe) * batchCount) })

  if (!isCurrency(catalog, recipe.output.itemId)) {
    const margin = getMargin(catalog, recipe) * batchCount
    figures.push(
      { label: 'Output worth', text: formatUnits(getStackValue(catalog, recipe.output) * batchCount) },
      { label: margin < 0 ? 'Loss' : 'Margin', text: formatUnits(Math.abs(margin)) },
    )
  }
  return figures
}

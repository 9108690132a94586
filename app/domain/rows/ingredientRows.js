/**
 * Returns the rows of the Recipe Page's ingredient panel: one per input, then one per option of each input whose index
 * is in `expandedIndexes`. The list is flat so that it can be virtualised: an input can have 239 options.
 */
export function buildIngredientRows(recipe, expandedIndexes) {
  return recipe.inputs.flatMap((ingredient, inputIndex) => {
    const optionIds = expandedIndexes.includes(inputIndex) ? ingredient.options : []
    return [
      { type: ingredient.kind, key: `${inputIndex}`, ingredient, inputIndex },
      ...optionIds.map((itemId, optionIndex) => ({
        type: 'option',
        key: `${inputIndex}:${itemId}`,
        itemId,
        isFirst: optionIndex === 0,
        isLast: optionIndex === optionIds.length - 1,
      })),
    ]
  })
}

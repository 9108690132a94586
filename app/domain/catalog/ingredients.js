/** Returns the id of every item that satisfies `ingredient`, the usual option first. */
export function getOptionIds(ingredient) {
  return ingredient.kind === 'anyOf' ? ingredient.options : [ingredient.itemId]
}

export function getDefaultOptionId(ingredient) {
  return ingredient.kind === 'anyOf' ? ingredient.options[0] : ingredient.itemId
}

/** Returns the first of `preferredItemIds` that satisfies `ingredient`, otherwise its default option. */
export function selectOptionId(ingredient, preferredItemIds) {
  const optionIds = getOptionIds(ingredient)
  return preferredItemIds.find(itemId => optionIds.includes(itemId)) ?? optionIds[0]
}

export function hasAnyOfInput(recipe) {
  return recipe.inputs.some(ingredient => ingredient.kind === 'anyOf')
}

/** True if `recipe` cannot run without the item that it produces. */
export function requiresOwnOutput(recipe) {
  return recipe.inputs.some(ingredient => ingredient.itemId === recipe.output.itemId)
}

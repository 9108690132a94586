import { countBatchesForOutput } from './batches'

/** A citation is one recipe card of an answer. */
export function createCitation(recipe, batchCount = 1) {
  return { recipeId: recipe.id, batchCount }
}

/** Cites each of `recipes` with the batches that yield `quantity`. */
export function citeForOutput(recipes, quantity) {
  return recipes.map(recipe => createCitation(recipe, countBatchesForOutput(recipe, quantity)))
}

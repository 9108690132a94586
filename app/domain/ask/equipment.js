import { REFINER_LABELS } from '../catalog/stations'

const MACHINE_NAMES = { refiner: 'a refiner', cooking: 'the Nutrient Processor' }

function matchesEquipment(recipe, { station, refinerSize }) {
  if (refinerSize) return recipe.station === 'refiner' && recipe.refinerSize <= refinerSize
  return !station || recipe.station === station
}

/** Names the machine in a question. Players say "craft" for every station, so crafting gives undefined. */
export function getMachineName({ station, refinerSize }) {
  return refinerSize ? `a ${REFINER_LABELS[refinerSize]}` : MACHINE_NAMES[station]
}

/**
 * Narrows `allRecipes` to the station or refiner size in `parsedQuestion`. If none matches, `recipes` is all of them
 * and `unsuitableMachine` names the machine that the player asked about.
 */
export function narrowToEquipment(allRecipes, parsedQuestion) {
  const recipes = allRecipes.filter(recipe => matchesEquipment(recipe, parsedQuestion))
  return recipes.length > 0 ? { recipes } : { recipes: allRecipes, unsuitableMachine: getMachineName(parsedQuestion) }
}

import { getItemName } from '../catalog/itemNames'
import { formatRecipeSentence, summarizeRecipe } from '../catalog/recipeSummary'
import { groupByKeys } from '../collections'
import { MAX_QUANTITY } from '../quantity'
import { formatCount, formatDuration, formatNumber, NO_BREAK_SPACE, preventLineBreaks } from '../text/format'
import { ItemCounter } from './ItemCounter'
import { isChecked } from './planState'
import { getResolvedRecipe } from './production'

const SPACE_BEFORE_UNIT_PATTERN = / (?=[a-z])/g

/** Returns `{ number, recipe, batchCount, note }` for each step. `note` has the round and the leftover, or is empty. */
export function describeSteps({ steps, leftovers, graph }) {
  const leftoverCounter = new ItemCounter(leftovers)
  const roundsByRecipeId = groupByKeys(steps, step => [step.recipeId])

  return steps.map((step, index) => {
    const { itemId } = step.output
    const rounds = roundsByRecipeId.get(step.recipeId)
    const roundNumber = rounds.indexOf(step) + 1
    const leftoverQty = roundNumber === rounds.length ? leftoverCounter.get(itemId) : 0
    const notes = [
      rounds.length > 1 && preventLineBreaks(`Round ${roundNumber} of ${rounds.length}`),
      leftoverQty > 0 && `${formatNumber(leftoverQty)} left over`,
    ]
    return {
      number: index + 1,
      recipe: getResolvedRecipe(graph.productions.get(itemId)),
      batchCount: step.batchCount,
      note: notes.filter(Boolean).join(' · '),
    }
  })
}

/** Returns "4 steps · 18 s of refining". */
export function formatStepTotals(catalog, steps) {
  const refinerTimeSec = steps.reduce(
    (total, step) => total + (catalog.recipesById.get(step.recipeId).timeSec ?? 0) * step.batchCount,
    0,
  )
  const countText = formatCount(steps.length, 'step')
  if (refinerTimeSec === 0) return countText
  const durationText = formatDuration(refinerTimeSec).replace(SPACE_BEFORE_UNIT_PATTERN, NO_BREAK_SPACE)
  return `${countText} · ${durationText} of refining`
}

/** Returns the toast message for adding `addedQty` to a target that had `previousQty`. */
export function formatAddedMessage(itemName, previousQty, addedQty) {
  const totalQty = previousQty + addedQty
  if (totalQty > MAX_QUANTITY) return `Plan is at its limit of ${formatNumber(MAX_QUANTITY)} ${itemName}`
  if (previousQty > 0) return `Plan now has ${formatNumber(totalQty)} ${itemName}`
  return `Added ${formatNumber(addedQty)} ${itemName}`
}

/** Returns the plan as plain text for sharing, with item names in `nameLang`. */
export function formatPlanText(catalog, state, plan, nameLang) {
  const formatStack = ({ itemId, qty }) => `${formatNumber(qty)} ${getItemName(catalog, itemId, nameLang)}`
  const formatMaterial = material => `${isChecked(state, material) ? '☑' : '☐'} ${formatStack(material)}`

  function formatStep({ number, recipe, batchCount }) {
    const sentence = formatRecipeSentence(summarizeRecipe(catalog, recipe, nameLang, { batchCount }))
    return `${number}. Make ${sentence}, ${formatCount(batchCount, 'batch', 'batches')}`
  }

  const sections = [
    { title: 'Starladle plan', lines: state.targets.map(formatStack) },
    { title: 'Gather', lines: plan.materials.map(formatMaterial) },
    { title: 'Already have', lines: plan.held.map(formatStack) },
    { title: 'Steps', lines: describeSteps(plan).map(formatStep) },
    { title: 'Left over', lines: plan.leftovers.map(formatStack) },
  ]
  return sections
    .filter(section => section.lines.length > 0)
    .map(({ title, lines }) => [title, ...lines].join('\n'))
    .join('\n\n')
}

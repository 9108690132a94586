const { FIGURE_PATTERN } = require('../../app/domain/text/markup')
const { isText } = require('./checks')

const PRICED_ITEM = {
  expected: 'an item with a baseValue',
  acceptsId: (id, { itemsById }) => Number.isFinite(itemsById.get(id)?.baseValue),
}
const PRODUCIBLE_ITEM = {
  expected: 'an item with a defaultRecipeId',
  acceptsId: (id, { itemsById }) => isText(itemsById.get(id)?.defaultRecipeId),
}
const RECIPE = {
  expected: 'a recipe',
  acceptsId: (id, { recipesById }) => recipesById.has(id),
}
const PRICED_RECIPE = {
  expected: 'a recipe whose output has a baseValue',
  acceptsId: (id, indexes) => PRICED_ITEM.acceptsId(indexes.recipesById.get(id)?.output?.itemId, indexes),
}
const TIMED_RECIPE = {
  expected: 'a recipe with a timeSec',
  acceptsId: (id, { recipesById }) => recipesById.get(id)?.timeSec > 0,
}

/** The record that the id of each figure must name. */
const SUBJECT_BY_FIGURE_NAME = new Map([
  ['value', PRICED_ITEM],
  ['materials', PRODUCIBLE_ITEM],
  ['inputs', RECIPE],
  ['output', RECIPE],
  ['inputValue', RECIPE],
  ['outputValue', PRICED_RECIPE],
  ['margin', PRICED_RECIPE],
  ['inputsPerHour', TIMED_RECIPE],
  ['outputPerHour', TIMED_RECIPE],
])

/** Checks each `{{name:id}}` in `guideText`. `indexes` is `{ itemsById, recipesById }`. */
function checkFigures(fieldPath, guideText, indexes) {
  if (!isText(guideText)) return []
  const errors = [...guideText.matchAll(FIGURE_PATTERN)].flatMap(([figure, name, id]) => {
    const subject = SUBJECT_BY_FIGURE_NAME.get(name)
    if (!subject) return [`${fieldPath} has the unknown figure "${name}"`]
    return subject.acceptsId(id, indexes) ? [] : [`${fieldPath} has ${figure}, expected the id of ${subject.expected}`]
  })
  if (/[{}]/.test(guideText.replace(FIGURE_PATTERN, ''))) errors.push(`${fieldPath} has a malformed figure`)
  return errors
}

module.exports = { checkFigures, SUBJECT_BY_FIGURE_NAME }

const { STATIONS } = require('../../app/domain/catalog/stations')
const { indexById } = require('../../app/domain/collections')
const { checkField, checkItemId, checkItemIdList, checkOneOf, checkRecords, toArray } = require('./checks')
const { RECIPE_COUNT } = require('./constants')

const MAX_INPUT_COUNT = 3

function checkQuantity(fieldPath, qty) {
  return checkField(fieldPath, qty, Number.isInteger(qty) && qty >= 1, 'an integer of at least 1')
}

function checkCategory(fieldPath, { categoryId, options }, categoriesById) {
  if (categoryId === undefined) return []
  const category = categoriesById.get(categoryId)
  if (!category) return [`${fieldPath}.categoryId is "${categoryId}", expected the id of a category`]
  const optionIds = toArray(options)
  const memberIds = toArray(category.itemIds)
  const differingIds = [
    ...optionIds.filter(id => !memberIds.includes(id)),
    ...memberIds.filter(id => !optionIds.includes(id)),
  ]
  return differingIds.map(itemId => `${fieldPath}.options and category "${categoryId}" differ in "${itemId}"`)
}

function checkIngredientItems(fieldPath, ingredient, { itemsById, categoriesById }) {
  switch (ingredient?.kind) {
    case 'item':
      return checkItemId(`${fieldPath}.itemId`, ingredient.itemId, itemsById)
    case 'anyOf':
      return [
        ...checkItemIdList(`${fieldPath}.options`, ingredient.options, itemsById),
        ...checkCategory(fieldPath, ingredient, categoriesById),
      ]
    default:
      return checkOneOf(`${fieldPath}.kind`, ingredient?.kind, ['item', 'anyOf'])
  }
}

function checkInputs(recipe, indexes) {
  const inputs = toArray(recipe.inputs)
  const isCountValid = inputs.length >= 1 && inputs.length <= MAX_INPUT_COUNT
  return [
    ...checkField('inputs.length', inputs.length, isCountValid, `1 to ${MAX_INPUT_COUNT}`),
    ...inputs.flatMap((ingredient, index) => [
      ...checkIngredientItems(`inputs[${index}]`, ingredient, indexes),
      ...checkQuantity(`inputs[${index}].qty`, ingredient?.qty),
    ]),
  ]
}

function checkRefinerFields({ station, inputs, timeSec, refinerSize }) {
  if (station !== 'refiner') {
    return [
      ...checkField('timeSec', timeSec, timeSec === null, 'null outside the refiner'),
      ...checkField('refinerSize', refinerSize, refinerSize === null, 'null outside the refiner'),
    ]
  }
  const inputCount = toArray(inputs).length
  return [
    ...checkField('timeSec', timeSec, Number.isFinite(timeSec) && timeSec > 0, 'a number above 0'),
    ...checkField('refinerSize', refinerSize, refinerSize === inputCount, `${inputCount}, the input count`),
  ]
}

function validateRecipes({ recipes, items, categories }) {
  const indexes = { itemsById: indexById(items), categoriesById: indexById(categories) }
  return [
    ...checkField('recipes.length', recipes.length, recipes.length === RECIPE_COUNT, RECIPE_COUNT),
    ...checkRecords('recipe', recipes, recipe => [
      ...checkOneOf('station', recipe.station, STATIONS),
      ...checkInputs(recipe, indexes),
      ...checkItemId('output.itemId', recipe.output?.itemId, indexes.itemsById),
      ...checkQuantity('output.qty', recipe.output?.qty),
      ...checkRefinerFields(recipe),
    ]),
  ]
}

module.exports = { validateRecipes }

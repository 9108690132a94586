const { validateCategories } = require('./validateCategories')
const { validateDefaultRecipes } = require('./validateDefaultRecipes')
const { validateGroups } = require('./validateGroups')
const { validateGuide } = require('./validateGuide')
const { validateItems } = require('./validateItems')
const { validateManifest } = require('./validateManifest')
const { validateRecipes } = require('./validateRecipes')

const VALIDATORS = [
  validateManifest,
  validateItems,
  validateRecipes,
  validateCategories,
  validateGroups,
  validateDefaultRecipes,
  validateGuide,
]

/** Returns every error message for `dataset`. The list is empty if the dataset is valid. */
function validateDataset(dataset) {
  return VALIDATORS.flatMap(validate => validate(dataset))
}

module.exports = { validateDataset }

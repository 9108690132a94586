const { STATIONS } = require('../../app/domain/catalog/stations')
const { indexById } = require('../../app/domain/collections')
const { checkField, checkLocalizedText, checkRecords } = require('./checks')

function checkStations(group, recipes, itemsById) {
  const groupRecipes = recipes.filter(recipe => itemsById.get(recipe.output?.itemId)?.group === group.id)
  const expected = JSON.stringify(STATIONS.filter(station => groupRecipes.some(recipe => recipe.station === station)))
  return checkField('stations', group.stations, JSON.stringify(group.stations) === expected, expected)
}

function validateGroups({ groups, items, recipes }) {
  const itemsById = indexById(items)
  return checkRecords('group', groups, group => [
    ...checkLocalizedText('names', group.names),
    ...(items.some(item => item.group === group.id) ? [] : ['has no items']),
    ...checkStations(group, recipes, itemsById),
  ])
}

module.exports = { validateGroups }

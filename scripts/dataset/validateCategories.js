const { indexById } = require('../../app/domain/collections')
const { checkItemIdList, checkLocalizedText, checkRecords } = require('./checks')

function validateCategories({ categories, items }) {
  const itemsById = indexById(items)
  return checkRecords('category', categories, category => [
    ...checkLocalizedText('names', category.names),
    ...checkItemIdList('itemIds', category.itemIds, itemsById),
  ])
}

module.exports = { validateCategories }

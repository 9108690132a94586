const { indexById } = require('../../app/domain/collections')
const { SYMBOL_ICON_KEYS } = require('../../app/domain/itemIcon')
const {
  checkField,
  checkItemLinks,
  checkLocalizedText,
  checkOneOf,
  checkRecords,
  findDuplicates,
  isText,
} = require('./checks')
const { GLYPH_MAP } = require('./icons')

const AVAILABILITIES = ['common', 'rare', 'none']
const COLOR_PATTERN = /^#[0-9a-f]{6}$/

function checkIcon({ iconKey, symbol }) {
  if (SYMBOL_ICON_KEYS.includes(iconKey)) {
    return checkField('symbol', symbol, isText(symbol), `a non-empty string, because iconKey is "${iconKey}"`)
  }
  const expected = `${SYMBOL_ICON_KEYS.join(', ')} or a MaterialCommunityIcons name`
  return checkField('iconKey', iconKey, Object.hasOwn(GLYPH_MAP, iconKey), expected)
}

function checkDescription({ description }, itemsById) {
  return [
    ...checkLocalizedText('description', description),
    ...Object.entries(description ?? {}).flatMap(([langCode, text]) =>
      checkItemLinks(`description.${langCode}`, text, itemsById),
    ),
  ]
}

function checkBaseValue({ baseValue }) {
  const isValid = baseValue === null || (Number.isFinite(baseValue) && baseValue >= 0)
  return checkField('baseValue', baseValue, isValid, 'null or a number of at least 0')
}

function checkVariant(item, itemsWithSharedName) {
  const { variant, names } = item
  const sameNameItems = itemsWithSharedName.filter(other => other !== item && other.names?.en === names?.en)
  if (sameNameItems.length === 0) {
    return checkField('variant', variant, variant === undefined, 'none, because names.en is unique')
  }
  const isUnique = isText(variant) && sameNameItems.every(other => other.variant !== variant)
  return checkField('variant', variant, isUnique, `a label that is unique among the items named "${names?.en}"`)
}

function validateItems({ items, groups }) {
  const itemsById = indexById(items)
  const groupsById = indexById(groups)
  const sharedNames = findDuplicates(items.map(item => item.names?.en))
  const itemsWithSharedName = items.filter(item => sharedNames.includes(item.names?.en))

  return checkRecords('item', items, item => [
    ...checkLocalizedText('names', item.names),
    ...checkVariant(item, itemsWithSharedName),
    ...checkField('group', item.group, groupsById.has(item.group), 'the id of a group'),
    ...checkField('color', item.color, COLOR_PATTERN.test(item.color), 'lowercase #rrggbb'),
    ...checkIcon(item),
    ...checkDescription(item, itemsById),
    ...checkBaseValue(item),
    ...checkOneOf('availability', item.availability, AVAILABILITIES),
  ])
}

module.exports = { validateItems }

// Checks that the validators share. Each returns a list of error messages, which is empty for a valid value.
const { LANG_CODES } = require('../../app/domain/language/languages')
const { ITEM_LINK_PATTERN } = require('../../app/domain/text/markup')

const ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/
const LINK_WITH_SUFFIX_PATTERN = new RegExp(`${ITEM_LINK_PATTERN.source}([a-z]*)`, 'g')

function isText(value) {
  return typeof value === 'string' && value.trim() !== ''
}

/** Returns `value` if it is an array, otherwise an empty array, so that a malformed record cannot stop validation. */
function toArray(value) {
  return Array.isArray(value) ? value : []
}

function findDuplicates(values) {
  return [...new Set(values.filter((value, index) => values.indexOf(value) !== index))]
}

function checkField(fieldPath, value, isValid, expected) {
  return isValid ? [] : [`${fieldPath} is ${JSON.stringify(value)}, expected ${expected}`]
}

function checkOneOf(fieldPath, value, allowedValues) {
  return checkField(fieldPath, value, allowedValues.includes(value), `one of ${allowedValues.join(', ')}`)
}

function checkItemId(fieldPath, itemId, itemsById) {
  return checkField(fieldPath, itemId, itemsById.has(itemId), 'the id of an item')
}

/** Checks that `itemIds` holds at least 2 distinct, known item ids. */
function checkItemIdList(fieldPath, itemIds, itemsById) {
  const ids = toArray(itemIds)
  return [
    ...checkField(`${fieldPath}.length`, ids.length, ids.length >= 2, 'at least 2'),
    ...ids.flatMap((itemId, index) => checkItemId(`${fieldPath}[${index}]`, itemId, itemsById)),
    ...findDuplicates(ids).map(itemId => `${fieldPath} repeats "${itemId}"`),
  ]
}

/** Only English is required, because the app falls back to it. */
function checkLocalizedText(fieldPath, textByLangCode) {
  return Object.entries({ en: undefined, ...textByLangCode }).flatMap(([langCode, text]) =>
    LANG_CODES.includes(langCode)
      ? checkField(`${fieldPath}.${langCode}`, text, isText(text), 'a non-empty string')
      : [`${fieldPath} has the unknown language code "${langCode}"`],
  )
}

/** Checks each `[[item-id]]` in `linkedText`. A suffix is an error, because the name may be in any language. */
function checkItemLinks(fieldPath, linkedText, itemsById) {
  if (!isText(linkedText)) return []
  const errors = []
  for (const [, itemId, suffix] of linkedText.matchAll(LINK_WITH_SUFFIX_PATTERN)) {
    if (!itemsById.has(itemId)) errors.push(`${fieldPath} links to the unknown item "${itemId}"`)
    if (suffix) errors.push(`${fieldPath} appends "${suffix}" to the link to "${itemId}"`)
  }
  if (/[[\]]/.test(linkedText.replace(ITEM_LINK_PATTERN, ''))) errors.push(`${fieldPath} has a malformed link`)
  return errors
}

/** Checks the ids of `records`, runs `checkRecord` on each, and prefixes every message with the record's name. */
function checkRecords(recordType, records, checkRecord) {
  const seenIds = new Set()
  return records.flatMap((record, index) => {
    const { id } = record
    const errors = [
      ...checkField('id', id, isText(id) && ID_PATTERN.test(id), 'a kebab-case string'),
      ...(seenIds.has(id) ? ['duplicate id'] : []),
      ...checkRecord(record),
    ]
    seenIds.add(id)
    const recordName = isText(id) ? `${recordType} "${id}"` : `${recordType} at index ${index}`
    return errors.map(error => `${recordName}: ${error}`)
  })
}

module.exports = {
  checkField,
  checkItemId,
  checkItemIdList,
  checkItemLinks,
  checkLocalizedText,
  checkOneOf,
  checkRecords,
  findDuplicates,
  isText,
  toArray,
}

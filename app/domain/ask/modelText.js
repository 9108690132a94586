import { selectOptionId } from '../catalog/ingredients'
import { getItemName } from '../catalog/itemNames'
import { removeDuplicates } from '../collections'
import { formatItemLink } from '../text/itemLinks'

/** Matches ids outside the context too, so that an invented one is never shown. */
const RECIPE_ID_PATTERN = /\b(?:(?:refiner|cooking)-\d+|crafting(?:-[a-z0-9]+)+)/gi
/** An unclosed bracket with the rest of the text, or brackets that hold only ids or numbers. */
const MARKER_PATTERN = /\s*(?:\[+[^\]]*$|\[+(?:[a-z0-9,;:# -]*[-\d][a-z0-9,; -]*)\]+)/g
const EMPTY_GROUP_PATTERN = /[([](?:see|recipes?|ids?|and|[\s,;:])*[)\]]/gi
const MARKUP_PATTERN = /[[\]*`#]/g
/** The last word of a stream may be the start of an id. */
const UNFINISHED_WORD_PATTERN = /\(?[a-z0-9-]*$/i
const LETTER_PATTERN = /\p{L}/u
/** Scripts without case have no word boundaries to respect. */
const CASED_LETTER = '[\\p{Lu}\\p{Ll}-]'

function removeMarkers(modelText) {
  return modelText
    .replace(MARKER_PATTERN, '')
    .replace(RECIPE_ID_PATTERN, '')
    .replace(EMPTY_GROUP_PATTERN, '')
    .replace(MARKUP_PATTERN, '')
    .replace(/\s+/g, ' ')
    .replace(/[ ,]+([.,。])/g, '$1')
    .trim()
}

function escapeRegExp(text) {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
}

/** Returns the items that the model's context names. */
function listContextItemIds(catalog, { contextCitations, itemIds }) {
  return contextCitations.flatMap(({ recipeId }) => {
    const { inputs, output } = catalog.recipesById.get(recipeId)
    return [output.itemId, ...inputs.map(ingredient => selectOptionId(ingredient, itemIds))]
  })
}

function linkItemNames(text, { catalog, nameLang }, itemIds) {
  const itemIdsByName = new Map(itemIds.map(itemId => [getItemName(catalog, itemId, nameLang), itemId]))
  const names = [...itemIdsByName.keys()].sort((nameA, nameB) => nameB.length - nameA.length)
  const pattern = new RegExp(
    `(?<!${CASED_LETTER})(?:${names.map(escapeRegExp).join('|')})(?=s?(?!${CASED_LETTER}))`,
    'gu',
  )
  return text.replace(pattern, name => formatItemLink(itemIdsByName.get(name)))
}

/**
 * Returns `{ text, citations }` for the model's reply to `cookbookAnswer.contextCitations`. `text` is linked text with
 * no ids or markers, and is empty if the reply has no words. Citations outside the context are dropped.
 */
export function parseModelText(searchIndex, cookbookAnswer, modelText) {
  const plainText = removeMarkers(modelText)
  const itemIds = listContextItemIds(searchIndex.catalog, cookbookAnswer)
  const citedIds = removeDuplicates(modelText.toLowerCase().match(RECIPE_ID_PATTERN) ?? [])
  return {
    text: LETTER_PATTERN.test(plainText) ? linkItemNames(plainText, searchIndex, itemIds) : '',
    citations: citedIds.flatMap(id => cookbookAnswer.contextCitations.filter(({ recipeId }) => recipeId === id)),
  }
}

/** Returns the linked text to show while `partialText` is still growing. */
export function formatStreamedText(searchIndex, cookbookAnswer, partialText) {
  return parseModelText(searchIndex, cookbookAnswer, partialText.replace(UNFINISHED_WORD_PATTERN, '')).text
}

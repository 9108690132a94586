const { indexById } = require('../../app/domain/collections')
const { CHAPTERS } = require('../../app/domain/guide/chapters')
const { checkFigures } = require('./checkFigures')
const {
  checkField,
  checkItemId,
  checkItemLinks,
  checkLocalizedText,
  checkOneOf,
  checkRecords,
  toArray,
} = require('./checks')
const { RANKING_IDS } = require('./constants')

const CHAPTER_IDS = CHAPTERS.map(chapter => chapter.id)

function checkTextBlock(fieldPath, { text }, indexes) {
  return [
    ...checkLocalizedText(`${fieldPath}.text`, text),
    ...Object.entries(text ?? {}).flatMap(([langCode, guideText]) => [
      ...checkItemLinks(`${fieldPath}.text.${langCode}`, guideText, indexes.itemsById),
      ...checkFigures(`${fieldPath}.text.${langCode}`, guideText, indexes),
    ]),
  ]
}

function takesInputsInOrder(recipe, itemIds) {
  const optionLists = toArray(recipe.inputs).map(input => [input?.itemId, ...toArray(input?.options)])
  return optionLists.length === itemIds.length && itemIds.every((itemId, index) => optionLists[index].includes(itemId))
}

/** Checks that the children of each node are all the inputs of one of its recipes, in order. */
function checkTreeNode(fieldPath, node, indexes) {
  const children = toArray(node?.children)
  const childIds = children.map(child => child?.itemId)
  const matchesNode = recipe => recipe.output?.itemId === node.itemId && takesInputsInOrder(recipe, childIds)
  const hasValidEdges = children.length === 0 || [...indexes.recipesById.values()].some(matchesNode)
  return [
    ...checkItemId(`${fieldPath}.itemId`, node?.itemId, indexes.itemsById),
    ...checkField(`${fieldPath}.children`, node?.children, Array.isArray(node?.children), 'an array'),
    ...checkField(`${fieldPath}.children`, childIds, hasValidEdges, `the inputs of a recipe for "${node?.itemId}"`),
    ...children.flatMap((child, index) => checkTreeNode(`${fieldPath}.children[${index}]`, child, indexes)),
  ]
}

function checkNotEmpty(fieldPath, values) {
  const { length } = toArray(values)
  return checkField(`${fieldPath}.length`, length, length > 0, 'at least 1')
}

function checkTreeBlock(fieldPath, block, indexes) {
  return [...checkNotEmpty(`${fieldPath}.children`, block.children), ...checkTreeNode(fieldPath, block, indexes)]
}

function checkRecipeBlock(fieldPath, { recipeId }, { recipesById }) {
  return checkField(`${fieldPath}.recipeId`, recipeId, recipesById.has(recipeId), 'the id of a recipe')
}

function checkRankingBlock(fieldPath, { rankingId }) {
  return checkOneOf(`${fieldPath}.rankingId`, rankingId, RANKING_IDS)
}

const CHECK_BY_BLOCK_KIND = {
  text: checkTextBlock,
  tree: checkTreeBlock,
  recipe: checkRecipeBlock,
  ranking: checkRankingBlock,
}

function checkBlock(fieldPath, block, indexes) {
  const kindErrors = checkOneOf(`${fieldPath}.kind`, block?.kind, Object.keys(CHECK_BY_BLOCK_KIND))
  return kindErrors.length > 0 ? kindErrors : CHECK_BY_BLOCK_KIND[block.kind](fieldPath, block, indexes)
}

function checkOrder(section, guide) {
  const { chapter, order } = section
  const isUnique = guide.every(other => other === section || other.chapter !== chapter || other.order !== order)
  return checkField('order', order, Number.isInteger(order) && isUnique, 'an integer that is unique in its chapter')
}

function validateGuide({ guide, items, recipes }) {
  const indexes = { itemsById: indexById(items), recipesById: indexById(recipes) }
  const emptyChapterIds = CHAPTER_IDS.filter(chapterId => guide.every(section => section.chapter !== chapterId))
  return [
    ...emptyChapterIds.map(chapterId => `guide chapter "${chapterId}": has no sections`),
    ...checkRecords('guide section', guide, section => [
      ...checkOneOf('chapter', section.chapter, CHAPTER_IDS),
      ...checkOrder(section, guide),
      ...checkLocalizedText('title', section.title),
      ...checkNotEmpty('body', section.body),
      ...toArray(section.body).flatMap((block, index) => checkBlock(`body[${index}]`, block, indexes)),
    ]),
  ]
}

module.exports = { validateGuide }

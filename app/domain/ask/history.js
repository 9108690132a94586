import { parseItemLinks } from '../text/itemLinks'
import { answerQuestion } from './answers'
import { UNKNOWN_ITEM_TEXT } from './cookbookAnswer'

const MAX_HISTORY_LENGTH = 20

/** Returns the fields of an `AskEntry` other than `id` and `createdAt`. */
export function serializeAnswer({ question, text, source, citations }) {
  return { question, answer: text, source, citedRecipeIds: citations.map(citation => citation.recipeId) }
}

/** Keeps the first entry of each question, up to the history's length. `entries` are newest first. */
export function trimHistory(entries) {
  const questions = entries.map(entry => entry.question.toLowerCase())
  return entries.filter((_, index) => questions.indexOf(questions[index]) === index).slice(0, MAX_HISTORY_LENGTH)
}

/**
 * Returns the answer that `entry` stores. An entry has no batch counts or plan target, so they come from answering its
 * question again, unless another name language or dataset has changed its recipes.
 */
export function restoreAnswer(searchIndex, entry) {
  const { catalog } = searchIndex
  const currentAnswer = answerQuestion(searchIndex, entry.question)
  const hasMissingItem = parseItemLinks(entry.answer).some(({ itemId }) => itemId && !catalog.itemsById.has(itemId))
  if (entry.answer === currentAnswer.text || entry.answer === UNKNOWN_ITEM_TEXT || hasMissingItem) return currentAnswer

  const storedAnswer = { ...currentAnswer, source: entry.source, text: entry.answer }
  const currentCitations = [...currentAnswer.citations, ...currentAnswer.contextCitations]
  const citations = entry.citedRecipeIds.map(id => currentCitations.find(({ recipeId }) => recipeId === id))
  if (citations.length > 0 && citations.every(Boolean)) return { ...storedAnswer, citations }

  const recipeIds = entry.citedRecipeIds.filter(recipeId => catalog.recipesById.has(recipeId))
  return {
    ...storedAnswer,
    intent: null,
    itemIds: [],
    planTarget: null,
    citations: recipeIds.map(recipeId => ({ recipeId, batchCount: 1 })),
  }
}

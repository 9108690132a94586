import { parseQuestion } from '../question/parseQuestion'
import { suggestItems } from '../question/suggestItems'
import { createCookbookAnswer } from './cookbookAnswer'
import { parseModelText } from './modelText'

/** Returns the result of `createCookbookAnswer` with `question`, `source`, `intent`, `itemIds` and `suggestedItemIds`. */
export function answerQuestion(searchIndex, question) {
  const parsedQuestion = parseQuestion(searchIndex, question)
  const { intent, itemIds } = parsedQuestion
  return {
    ...createCookbookAnswer(searchIndex.catalog, parsedQuestion),
    question,
    source: 'cookbook',
    intent,
    itemIds,
    suggestedItemIds: intent === 'unknown' ? suggestItems(searchIndex, question).map(item => item.id) : [],
  }
}

/** Returns `cookbookAnswer` itself if `modelText` is empty. A reply that cites nothing keeps the cookbook's cards. */
export function applyModelText(searchIndex, cookbookAnswer, modelText) {
  const { text, citations } = parseModelText(searchIndex, cookbookAnswer, modelText)
  if (text === '') return cookbookAnswer
  return {
    ...cookbookAnswer,
    source: 'model',
    text,
    citations: citations.length > 0 ? citations : cookbookAnswer.citations,
  }
}

import { answerQuestion } from '../../../app/domain/ask/answers'
import { createModelContext, formatModelPrompt, MODEL_INSTRUCTIONS } from '../../../app/domain/ask/modelPrompt'
import { sortByKeys } from '../../../app/domain/collections'
import { LANG_CODES } from '../../../app/domain/language/languages'
import { MAX_QUESTION_LENGTH } from '../../../app/domain/question/parseQuestion'
import { getSearchIndex } from '../../fixtures/searchIndexes'
import { catalog } from '../../support/catalog'

const CONTEXT_TOKEN_COUNT = 4096
const REPLY_TOKEN_COUNT = 512

test('the context has at most 10 recipes', () => {
  expect(answerQuestion(getSearchIndex('en'), 'how do I make chromatic metal').contextCitations).toHaveLength(10)
})

test('the prompt lists each recipe by id, then the question on one line', () => {
  const recipes = createModelContext(catalog, [{ recipeId: 'refiner-124', batchCount: 2 }], 'de', [])
  expect(formatModelPrompt('10\nChlor', recipes)).toBe(
    'Recipes:\n[refiner-124] 10 Chlor from 4 Salz and 4 Sauerstoff, Medium Refiner, 0.72 s\n\nQuestion: 10 Chlor',
  )
})

test('an any-of names the item in the question and counts the others', () => {
  const [{ text }] = createModelContext(catalog, [{ recipeId: 'refiner-141', batchCount: 1 }], 'en', ['pugneum'])
  expect(text).toContain('1 Pugneum or 3 others')
})

test.each(LANG_CODES)('the longest %s prompt fits the context window at one token per character', nameLang => {
  const citations = catalog.recipes.map(recipe => ({ recipeId: recipe.id, batchCount: 9999 }))
  const recipes = sortByKeys(createModelContext(catalog, citations, nameLang, []), ({ id, text }) => [
    -id.length - text.length,
  ])
  const prompt = formatModelPrompt('x'.repeat(MAX_QUESTION_LENGTH), recipes.slice(0, 10))
  expect(MODEL_INSTRUCTIONS.length + prompt.length).toBeLessThan(CONTEXT_TOKEN_COUNT - REPLY_TOKEN_COUNT)
})

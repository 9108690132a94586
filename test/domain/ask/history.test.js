import { answerQuestion, applyModelText } from '../../../app/domain/ask/answers'
import { restoreAnswer, serializeAnswer } from '../../../app/domain/ask/history'
import { getSearchIndex } from '../../fixtures/searchIndexes'

const searchIndex = getSearchIndex('en')
const cookbookAnswer = answerQuestion(searchIndex, 'how do I make 600 chlorine')
const modelAnswer = applyModelText(searchIndex, cookbookAnswer, 'Refine Salt [refiner-124].')

test.each([cookbookAnswer, modelAnswer])('a $source answer is restored whole', answer => {
  expect(restoreAnswer(searchIndex, serializeAnswer(answer))).toEqual(answer)
})

test('an entry keeps its batch counts and plan target after a release rewords the answer', () => {
  const earlierAnswer = { ...cookbookAnswer, text: 'Refine [[salt]] into 600 [[chlorine]].' }
  expect(restoreAnswer(searchIndex, serializeAnswer(earlierAnswer))).toEqual(earlierAnswer)
})

test('an entry keeps its text and recipes after a change of name language', () => {
  const entry = serializeAnswer(answerQuestion(getSearchIndex('ru'), 'как сделать антиматерию'))
  expect(restoreAnswer(searchIndex, entry)).toMatchObject({
    text: entry.answer,
    citations: [{ recipeId: 'crafting-antimatter', batchCount: 1 }],
  })
})

test('a cited recipe that is missing from the dataset is dropped', () => {
  const entry = { ...serializeAnswer(modelAnswer), citedRecipeIds: ['refiner-9999'] }
  expect(restoreAnswer(searchIndex, entry).citations).toEqual([])
})

test('an entry that links an item missing from the dataset is answered again', () => {
  const entry = { ...serializeAnswer(modelAnswer), answer: 'Refine [[removed-item]].' }
  expect(restoreAnswer(searchIndex, entry)).toEqual(cookbookAnswer)
})

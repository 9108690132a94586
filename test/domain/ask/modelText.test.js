import { answerQuestion, applyModelText } from '../../../app/domain/ask/answers'
import { formatStreamedText } from '../../../app/domain/ask/modelText'
import { formatPlainText } from '../../../app/domain/text/itemLinks'
import { getSearchIndex } from '../../fixtures/searchIndexes'
import { catalog } from '../../support/catalog'

const searchIndex = getSearchIndex('en')
const cookbookAnswer = answerQuestion(searchIndex, 'how do I make 600 chlorine')
const applyReply = modelText => applyModelText(searchIndex, cookbookAnswer, modelText)

test('a citation keeps the batch count of the context', () => {
  expect(applyReply('Refine it [refiner-124].').citations).toEqual([{ recipeId: 'refiner-124', batchCount: 120 }])
})

test('citations outside the context and repeated citations are dropped', () => {
  const { citations } = applyReply('One [refiner-141], two [crafting-warp-cell], three [refiner-9999, refiner-141].')
  expect(citations.map(citation => citation.recipeId)).toEqual(['refiner-141'])
})

test('a reply that cites nothing keeps the citations of the cookbook', () => {
  expect(applyReply('Refine it.').citations).toEqual(cookbookAnswer.citations)
})

test.each([
  'Refine it [refiner-124].',
  'Refine it. [refiner-124, refiner-141]',
  'Refine it [[refiner-124]].',
  'Refine it [Recipe: Refiner-124].',
  'Refine it (see refiner-124).',
  'Refine it, refiner-124.',
  'Refine it [invented-id].',
  'Refine it [1].',
  '**Refine** it. [refin',
])('ids and markup are removed from %j', modelText => {
  expect(applyReply(modelText).text).toBe('Refine it.')
})

test.each(['', ' \n', '[refiner-124].'])('the reply %j leaves the cookbook answer', modelText => {
  expect(applyReply(modelText)).toBe(cookbookAnswer)
})

test('no prefix of a reply shows part of an id or a marker', () => {
  const reply = 'Use Salt [refiner-124]. Or Kelp Sac (refiner-141), not crafting-warp-cell today.'
  const texts = [...reply].map((_, index) => formatStreamedText(searchIndex, cookbookAnswer, reply.slice(0, index + 1)))
  expect(texts.map(text => formatPlainText(text, catalog, 'en')).join('\n')).not.toMatch(/[[\]()-]|ref|cra/)
})

test('only whole item names become links', () => {
  expect(applyReply('Salty Kelp Sacs and Salt.').text).toBe('Salty [[kelp-sac]]s and [[salt]].')
})

test('the longest name is linked in a language without spaces', () => {
  const { text } = applyModelText(getSearchIndex('ja'), cookbookAnswer, '塩から塩素を作ります[refiner-124]。')
  expect(text).toBe('[[salt]]から[[chlorine]]を作ります。')
})

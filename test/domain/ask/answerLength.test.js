import { catalog } from '../../support/catalog'
import { createAnswer } from './answerHelpers'

const MAX_SENTENCE_COUNT = 2
/** Item names are links here, so a full stop inside a name is not counted. */
const SENTENCE_END_PATTERN = /\.(?: |$)/g

const MODIFIERS = [
  {},
  { quantity: 7 },
  { secondItemQuantity: 7 },
  { station: 'refiner' },
  { station: 'refiner', refinerSize: 1, quantity: 1 },
  { station: 'cooking' },
]

function countSentences(linkedText) {
  return linkedText.match(SENTENCE_END_PATTERN).length
}

test.each([
  ['how to make an item', 'make', [], {}],
  ['how to make an item from an ingredient', 'make', ['carbon'], {}],
  ['how to make an item without an ingredient', 'make', [], { excludedItemIds: ['carbon'] }],
  ['how to multiply an item', 'make', [], { asksToMultiply: true }],
  ['how to make two items', 'make', ['gold'], { hasSeveralProducts: true }],
  ['how to make three items', 'make', ['gold', 'glass'], { hasSeveralProducts: true }],
  ['what an item is for', 'use', [], {}],
  ['what two items make', 'combine', ['gold'], {}],
  ['what three items make', 'combine', ['salt', 'oxygen'], {}],
  ['what an item is worth', 'value', [], {}],
  ['what three items are worth', 'value', ['gold', 'nanite-cluster'], {}],
  ['how to profit from an item', 'profit', [], {}],
])('the answer to %s has at most two sentences, for every item', (description, intent, otherItemIds, fields) => {
  const subjectItems = catalog.items.filter(item => !otherItemIds.includes(item.id))
  const texts = subjectItems.flatMap(item =>
    MODIFIERS.map(modifier => createAnswer(intent, [item.id, ...otherItemIds], { ...fields, ...modifier }).text),
  )

  expect(texts.filter(text => countSentences(text) > MAX_SENTENCE_COUNT)).toEqual([])
})

import { getText } from './answerHelpers'

test('recommends a recipe that avoids the excluded ingredient', () => {
  expect(getText('make', ['glass'], { excludedItemIds: ['frost-crystal'] })).toMatch(/^Refine 40 Silicate Powder/)
})

test('names another option of an any-of that lists the excluded ingredient', () => {
  expect(getText('make', ['refined-flour'], { excludedItemIds: ['heptaploid-wheat'] })).toMatch(/^Put 1 Glass Grains/)
})

test('says when every recipe takes the excluded ingredient', () => {
  expect(getText('make', ['bread'], { excludedItemIds: ['dough'] })).toMatch(/^No recipe makes Bread without Dough\./)
})

test('recommends the recipe that multiplies the item', () => {
  expect(getText('make', ['chlorine'], { asksToMultiply: true })).toMatch(/^Refine 1 Chlorine and 2 Oxygen into 6 /)
})

test('says when no recipe multiplies the item', () => {
  expect(getText('make', ['bread'], { asksToMultiply: true })).toMatch(/^No single recipe multiplies Bread\./)
})

test('says where to get a gathered item that no recipe multiplies', () => {
  expect(getText('make', ['storm-crystal'], { asksToMultiply: true })).toMatch(/Analysis Visor .* storm is raging\.$/)
})

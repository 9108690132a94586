import { parseQuestion } from '../../../app/domain/question/parseQuestion'
import { getSearchIndex } from '../../fixtures/searchIndexes'

const parse = (question, nameLang = 'en') => parseQuestion(getSearchIndex(nameLang), question)

describe('items', () => {
  test.each([
    ['prefers the longest name', 'en', 'how is living glass made', ['living-glass']],
    ['prefers a misspelled long name to the exact name inside it', 'en', 'livng glass', ['living-glass']],
    ['prefers the longest name without spaces', 'ja', '塩素の作り方', ['chlorine']],
    ['splits names at a comma', 'en', 'nitrogen, salt', ['nitrogen', 'salt']],
    ['keeps a comma that belongs to a name', 'en', 'thick, sweet batter', ['thick-sweet-batter']],
    ['accepts two edits in a name of 5 or more characters', 'en', 'how to make karbun', ['carbon']],
    ['rejects three edits', 'en', 'how to make karbuun', []],
    ['rejects a typo in a shorter name', 'en', 'how to make gpld', []],
    ['does not take an everyday word for a typo', 'en', 'how to make grass', []],
    ['does not take an everyday word of the name language for a typo', 'de', 'wie mache ich das selber', []],
    ['does not take two everyday words for a typo', 'en', 'better for me than you', []],
    ['accepts a word that only one name has', 'en', 'where do i find heptaploid', ['heptaploid-wheat']],
    ['rejects a word that several names have', 'en', 'where do i find quantum', []],
    ['reads a trailing plus sign as part of a symbol', 'en', 'fe+ + o2', ['pure-ferrite', 'oxygen']],
    ['reads a plus sign between symbols as a conjunction', 'en', 'na+o2', ['sodium', 'oxygen']],
    ['reads a word as a symbol beside a plus sign', 'en', 'u + h', ['uranium', 'di-hydrogen']],
    ['lists a repeated item once', 'en', 'gold, i need gold', ['gold']],
    ['accepts English with another name language', 'ko', 'how do i make glass', ['glass']],
    ['accepts an inflected German name', 'de', 'mit reinem ferrit', ['pure-ferrite']],
    ['accepts an inflected Polish name', 'pl', 'cena żywego szkła', ['living-glass']],
    ['accepts an inflected Russian name', 'ru', 'цена сжатого углерода', ['condensed-carbon']],
    ['does not take the Korean particle 은 for Silver', 'ko', '소금은 얼마야', ['salt']],
    ['does not take お金 for Gold', 'ja', 'お金がない', []],
    ['does not take どう for Dough', 'ja', 'パンはどう作る', ['bread']],
  ])('%s', (description, nameLang, question, expectedItemIds) => {
    expect(parse(question, nameLang).itemIds).toEqual(expectedItemIds)
  })
})

describe('make', () => {
  test.each([
    ['en', 'chromatic metal without copper or gold', ['copper', 'gold']],
    ['en', 'i have no copper how do i make chromatic metal', ['copper']],
    ['en', 'i have no copper and need chromatic metal', ['copper']],
    ['en', 'i have no chromatic metal', []],
    ['de', 'chromatisches metall ohne kupfer', ['copper']],
    ['fr', 'métal chromatique sans cuivre', ['copper']],
  ])('in %s "%s" excludes %j', (nameLang, question, excludedItemIds) => {
    expect(parse(question, nameLang)).toMatchObject({ intent: 'make', itemIds: ['chromatic-metal'], excludedItemIds })
  })

  test.each([
    ['need 5 warp cells and 3 antimatter', true],
    ['make platinum from gold and silver', false],
  ])('for "%s" hasSeveralProducts is %s', (question, expected) => {
    expect(parse(question).hasSeveralProducts).toBe(expected)
  })

  test.each(['how do i dupe chlorine', 'chlorine loop'])('"%s" sets asksToMultiply', question => {
    expect(parse(question)).toMatchObject({ intent: 'make', asksToMultiply: true })
  })
})

describe('quantity', () => {
  test.each([
    ['en', '1,500 glass', 1500],
    ['de', '1.500 glas', 1500],
    ['en', '1.1k glass', 1100],
    ['en', 'glass x3', 3],
    ['en', 'two hundred and fifty glass', 250],
    ['zh-Hans', '两千五百个玻璃', 2500],
    ['ja', 'ガラス１０個', 10],
    ['en', 'a glass', null],
    ['en', '0 glass', null],
    ['en', '1.5 glass', null],
    ['en', 'glass in 2 hours', null],
    ['en', 'frigate fuel 50 tonnes', null],
  ])('in %s "%s" is %s', (nameLang, question, expectedQuantity) => {
    expect(parse(question, nameLang).quantity).toBe(expectedQuantity)
  })

  test('reports the number of the second item as secondItemQuantity', () => {
    expect(parse('turn 500 copper into chromatic')).toMatchObject({
      itemIds: ['chromatic-metal', 'copper'],
      quantity: null,
      secondItemQuantity: 500,
    })
  })
})

describe('station', () => {
  test.each([
    ['en', 'best way to make money', null, null],
    ['en', 'which food makes the most profit', 'cooking', null],
    ['en', 'what should i craft for money', 'crafting', null],
    ['en', 'best portable refiner profit', 'refiner', 1],
    ['en', 'big profit', null, null],
    ['es', 'lo más rentable en la refinería grande', 'refiner', 3],
    ['ja', '中型精製機で金策', 'refiner', 2],
  ])('in %s "%s" is %s with refinerSize %s', (nameLang, question, station, refinerSize) => {
    expect(parse(question, nameLang)).toMatchObject({ intent: 'profit', station, refinerSize })
  })
})

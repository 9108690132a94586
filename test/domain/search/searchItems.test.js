import * as fc from 'fast-check'

import { groupByKeys } from '../../../app/domain/collections'
import { LANG_CODES } from '../../../app/domain/language/languages'
import { createSearchIndex } from '../../../app/domain/search/searchIndex'
import { matchItems, MAX_QUERY_LENGTH, searchItems } from '../../../app/domain/search/searchItems'
import { generateImperfectQueries } from '../../fixtures/imperfectQueries'
import { junkText } from '../../fixtures/junkText'
import searchExamples from '../../fixtures/searchExamples.json'
import { getSearchIndex } from '../../fixtures/searchIndexes'
import { catalog } from '../../support/catalog'

const englishIndex = getSearchIndex('en')
const searchIds = (searchIndex, query) => searchItems(searchIndex, query).map(item => item.id)

function createIndexOfNames(nameLang, namesByItem) {
  return createSearchIndex({ items: namesByItem.map(names => ({ id: names.en, names })) }, nameLang)
}

describe('ranking', () => {
  test('orders exact, prefix and substring matches, each alphabetically', () => {
    const names = ['Sea Salt', 'Salty Juice', 'Basalt', 'Salt', 'Salt Cake'].map(en => ({ en }))
    expect(searchIds(createIndexOfNames('en', names), 'salt')).toEqual([
      'Salt',
      'Salt Cake',
      'Salty Juice',
      'Basalt',
      'Sea Salt',
    ])
  })

  test('ranks a name in the name language above an equal English name', () => {
    const searchIndex = createIndexOfNames('nl', [
      { en: 'Room', nl: 'Kamer' },
      { en: 'Cream', nl: 'Room' },
    ])
    expect(searchIds(searchIndex, 'room')).toEqual(['Cream', 'Room'])
  })

  test('ranks a name above an equal symbol', () => {
    const items = [
      { id: 'aronium', names: { en: 'Aronium' }, symbol: 'Or' },
      { id: 'gold', names: { en: 'Gold', fr: 'Or' } },
    ]
    expect(searchIds(createSearchIndex({ items }, 'fr'), 'or')).toEqual(['gold', 'aronium'])
  })

  test('ranks the plain element first for a shared symbol', () => {
    expect(searchIds(englishIndex, 'cu').slice(0, 2)).toEqual(['copper', 'activated-copper'])
  })

  test('finds an item with no translation by its English name', () => {
    expect(searchIds(createIndexOfNames('de', [{ en: 'Salt' }]), 'salt')).toEqual(['Salt'])
  })

  test.each(searchExamples)(
    'lists $expectedFirstItemId first for "$query"',
    ({ query, nameLang, expectedFirstItemId }) => {
      expect(searchIds(getSearchIndex(nameLang), query)[0]).toBe(expectedFirstItemId)
    },
  )
})

describe('direct matches', () => {
  test.each([
    ['ae for ä', 'de', 'stasegeraet', 'stasis-device'],
    ['ss for ß', 'de', 'cremige sosse', 'creamy-sauce'],
    ['oe for œ', 'fr', 'oeuf de creature', 'creature-egg'],
    ['ё for е', 'ru', 'солёный червь', 'briny-worm'],
    ['и for й', 'ru', 'натрии', 'sodium'],
    ['a missing long-vowel mark', 'ja', 'ワプセル', 'warp-cell'],
    ['a pending romaji consonant', 'ja', 'わーぷｓ', 'warp-cell'],
    ['initial consonants', 'ko', 'ㅇㅅㄱㅅ', 'chromatic-metal'],
    ['donut for doughnut', 'en', 'jam donuts', 'jam-doughnut'],
    ['an -ies plural', 'en', 'ion batteries', 'ion-battery'],
    ['a plural in every word', 'es', 'metales cromáticos', 'chromatic-metal'],
    ['a doubled consonant in a plural', 'nl', 'warpcellen', 'warp-cell'],
    ['missing quotes', 'en', 'apple roll', 'apple-roll'],
  ])('accepts %s', (description, nameLang, query, expectedItemId) => {
    const { items, isApproximate } = matchItems(getSearchIndex(nameLang), query)
    expect([items[0].id, isApproximate]).toEqual([expectedItemId, false])
  })

  test.each(['ㅇ', '우', '워', '웦', '워프', '워픗', '워프세', '워프셀'])(
    'keeps 워프 셀 listed at the keystroke %s',
    query => {
      const { items, isApproximate } = matchItems(getSearchIndex('ko'), query)
      expect(isApproximate).toBe(false)
      expect(items).toContain(catalog.itemsById.get('warp-cell'))
    },
  )

  test('finds the singular of a plural inside longer names', () => {
    expect(searchIds(englishIndex, 'eggs')).toEqual(expect.arrayContaining(['baked-eggs', 'creature-egg']))
  })
})

describe('closest matches', () => {
  test.each([
    ['swapped letters', 'en', 'slat', 'salt'],
    ['two typos', 'en', 'cromatik metal', 'chromatic-metal'],
    ['a typo and a missing space', 'en', 'statisdevice', 'stasis-device'],
    ['a typo in an unfinished name', 'en', 'microprs', 'microprocessor'],
    ['the parts of a compound in another order', 'de', 'staub ferrit', 'ferrite-dust'],
    ['a spelled-out abbreviation', 'ru', 'хроматический металл', 'chromatic-metal'],
    ['swapped Hangul syllables', 'ko', '아스이크림', 'ice-cream'],
  ])('accepts %s', (description, nameLang, query, expectedItemId) => {
    const { items, isApproximate } = matchItems(getSearchIndex(nameLang), query)
    expect([items[0].id, isApproximate]).toEqual([expectedItemId, true])
  })
})

describe('filter', () => {
  test('narrows the list of all items', () => {
    expect(matchItems(englishIndex, '', item => item.id === 'gold').items).toEqual([catalog.itemsById.get('gold')])
  })

  test('gives closest matches when it excludes every direct match', () => {
    const searchIndex = createIndexOfNames('en', [{ en: 'Cream' }, { en: 'Dream' }])
    expect(matchItems(searchIndex, 'cream', item => item.id === 'Dream')).toMatchObject({
      items: [{ id: 'Dream' }],
      isApproximate: true,
    })
  })
})

describe('queries without a name', () => {
  test.each(['', '  '])('lists every item alphabetically for %j', query => {
    expect(searchItems(englishIndex, query)).toEqual(englishIndex.sortedItems)
  })

  test.each(['zzqx', '???', '+', '.*', '🧪', '\ud83d'])('matches nothing for %j', query => {
    expect(matchItems(englishIndex, query)).toEqual({ items: [], isApproximate: false })
  })

  test.each([MAX_QUERY_LENGTH + 1, 100_000])('matches nothing for %i characters', length => {
    expect(searchItems(englishIndex, 'salt'.padEnd(length))).toEqual([])
  })

  test('returns distinct catalog items for any text', () => {
    fc.assert(
      fc.property(fc.constantFrom(...LANG_CODES), junkText, (nameLang, query) => {
        const itemIds = searchIds(getSearchIndex(nameLang), query)
        expect([...new Set(itemIds)].filter(itemId => catalog.itemsById.has(itemId))).toEqual(itemIds)
      }),
      { numRuns: 400 },
    )
  })
})

describe('accuracy', () => {
  test.each(LANG_CODES)('finds every item by its %s name', nameLang => {
    const isFound = item => searchItems(getSearchIndex(nameLang), item.names[nameLang]).includes(item)
    expect(catalog.items.filter(item => !isFound(item))).toEqual([])
  })

  test('lists the intended item first for 99% of generated queries', () => {
    const results = LANG_CODES.flatMap(nameLang => {
      const queriesByKind = groupByKeys(generateImperfectQueries(catalog.items, nameLang, 1), ({ kind }) => [kind])
      return [...queriesByKind.values()]
        .flatMap(queries => queries.filter((query, index) => index % 40 === 0))
        .map(
          ({ query, expectedName }) =>
            searchItems(getSearchIndex(nameLang), query)[0]?.names[nameLang] === expectedName,
        )
    })
    expect(results.filter(Boolean).length / results.length).toBeGreaterThanOrEqual(0.99)
  })
})

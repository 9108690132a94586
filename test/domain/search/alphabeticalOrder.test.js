import { LANG_CODES } from '../../../app/domain/language/languages'
import { groupItemsByInitial } from '../../../app/domain/search/alphabeticalOrder'
import { removeQuotes } from '../../../app/domain/search/collation'
import { createSearchIndex } from '../../../app/domain/search/searchIndex'
import { getSearchIndex } from '../../fixtures/searchIndexes'
import { catalog } from '../../support/catalog'

const groupAllItems = searchIndex => groupItemsByInitial(searchIndex, searchIndex.sortedItems)

describe.each(LANG_CODES)('%s', nameLang => {
  test('sorts names as Intl.Collator does', () => {
    const names = getSearchIndex(nameLang).sortedItems.map(item => removeQuotes(item.names[nameLang]))
    expect(names).toEqual([...names].sort(new Intl.Collator(nameLang).compare))
  })

  test('puts every item in exactly one group', () => {
    const itemIds = groupAllItems(getSearchIndex(nameLang)).flatMap(group => group.items.map(item => item.id))
    expect(itemIds.sort()).toEqual(catalog.items.map(item => item.id).sort())
  })

  test('uses each heading once', () => {
    const initials = groupAllItems(getSearchIndex(nameLang)).map(group => group.initial)
    expect(initials).toEqual([...new Set(initials)])
  })
})

test.each([
  ['ignores leading quotes', 'en', ['Bread', "'Apple' Roll", 'Acid'], ["A: Acid, 'Apple' Roll", 'B: Bread']],
  ['lists an umlaut under its base letter', 'de', ['Ozean', 'Öl'], ['O: Öl, Ozean']],
  [
    'gives Polish letters their own headings',
    'pl',
    ['Żel', 'Łata', 'Złoto', 'Lody'],
    ['L: Lody', 'Ł: Łata', 'Z: Złoto', 'Ż: Żel'],
  ],
  ['capitalises a Cyrillic heading', 'ru', ['череп', 'Азот'], ['А: Азот', 'Ч: череп']],
  [
    'uses kana rows and one heading for kanji',
    'ja',
    ['塩', 'コバルト', '銅', 'ガラス'],
    ['か: ガラス, コバルト', '漢: 塩, 銅'],
  ],
  ['uses Hangul initial consonants', 'ko', ['빵', '반물질', '금'], ['ㄱ: 금', 'ㅂ: 반물질, 빵']],
  ['uses pinyin initials', 'zh-Hans', ['盐', '碳', '铜'], ['T: 碳, 铜', 'Y: 盐']],
  ['uses stroke order with no heading', 'zh-Hant', ['鹽', '金'], ['null: 金, 鹽']],
])('%s', (description, nameLang, names, expectedGroups) => {
  const items = names.map(name => ({ id: name, names: { en: name, [nameLang]: name } }))
  const groups = groupAllItems(createSearchIndex({ items }, nameLang))
  expect(groups.map(group => `${group.initial}: ${group.items.map(item => item.id).join(', ')}`)).toEqual(
    expectedGroups,
  )
})

test('returns no group for no items', () => {
  expect(groupItemsByInitial(getSearchIndex('en'), [])).toEqual([])
})

import { dataset } from '../../../app/dataset'
import { getConsumingRecipes } from '../../../app/domain/catalog/catalog'
import { buildChapterRows } from '../../../app/domain/guide/chapterRows'
import { CHAPTERS, listSections } from '../../../app/domain/guide/chapters'
import { buildRankingRows, RANKINGS } from '../../../app/domain/guide/rankingRows'
import { catalog } from '../../support/catalog'

const OPTIONS = { nameLang: 'en', refinerSize: 3, expandedRankingIds: [] }

describe.each(CHAPTERS)('$title', ({ id, coverItemIds }) => {
  const sections = listSections(dataset.guide, id)

  test('has at least five sections', () => {
    expect(sections.length).toBeGreaterThanOrEqual(5)
  })

  test('has unique row keys', () => {
    const keys = buildChapterRows(catalog, sections, OPTIONS).map(row => row.key)
    expect(keys).toEqual([...new Set(keys)])
  })

  test('has a cover on which each item is an input of the next', () => {
    for (const [index, itemId] of coverItemIds.slice(1).entries()) {
      expect(getConsumingRecipes(catalog, coverItemIds[index]).map(recipe => recipe.output.itemId)).toContain(itemId)
    }
  })
})

test('only the section about former prices has literal numbers', () => {
  const hasLiteralNumber = block => block.kind === 'text' && /\d/.test(block.text.en.replace(/\{\{.*?\}\}/g, ''))
  const sections = dataset.guide.filter(section => section.body.some(hasLiteralNumber))
  expect(sections.map(section => section.id)).toEqual(['outdated-advice'])
})

test.each([
  ['a translated paragraph is shown in the name language', { en: 'Dig.', de: 'Grabe.' }, 'Grabe.', false],
  ['an untranslated paragraph marks its section as English', { en: 'Dig.' }, 'Dig.', true],
])('%s', (_, text, expectedText, isFallback) => {
  const section = { id: 'salt', title: { en: 'Salt', de: 'Salz' }, body: [{ kind: 'text', text }] }
  expect(buildChapterRows(catalog, [section], { ...OPTIONS, nameLang: 'de' })).toMatchObject([
    { title: 'Salz', isFallback },
    { text: expectedText },
  ])
})

test.each(Object.keys(RANKINGS))('the highest score of %s fills its bar', rankingId => {
  const entryRows = buildRankingRows(catalog, rankingId, OPTIONS).filter(row => row.type === 'rankingEntry')
  expect(Math.max(...entryRows.map(row => row.fraction))).toBe(1)
})

test('a long ranking shows five entries and counts the rest', () => {
  expect(buildRankingRows(catalog, 'craftingProfit', OPTIONS).slice(5)).toEqual([
    { type: 'showMore', rankingId: 'craftingProfit', hiddenCount: 15 },
  ])
})

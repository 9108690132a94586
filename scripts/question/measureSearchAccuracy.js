// Usage: node scripts/question/run.mjs measureSearchAccuracy [seed]
// Prints how often the intended item is first for generated imperfect queries, over all items and languages.
import { groupByKeys } from '../../app/domain/collections'
import { LANG_CODES } from '../../app/domain/language/languages'
import { searchItems } from '../../app/domain/search/searchItems'
import { generateImperfectQueries } from '../../test/fixtures/imperfectQueries'
import { getSearchIndex } from '../../test/fixtures/searchIndexes'
import { catalog } from '../../test/support/catalog'
import { createMiniSearch } from '../bench/miniSearch'
import { formatShare } from './formatShare'

const DEFAULT_SEED = 965
const seed = Number(process.argv[2] ?? DEFAULT_SEED)

const results = LANG_CODES.flatMap(langCode => {
  const miniSearch = createMiniSearch(catalog.items, langCode)
  return generateImperfectQueries(catalog.items, langCode, seed).map(({ kind, query, expectedName }) => ({
    langCode,
    kind,
    isFirst: searchItems(getSearchIndex(langCode), query)[0]?.names[langCode] === expectedName,
    isFirstInBaseline: catalog.itemsById.get(miniSearch.search(query)[0]?.id)?.names[langCode] === expectedName,
  }))
})

for (const getLabel of [result => result.kind, result => result.langCode, () => 'all']) {
  const groups = [...groupByKeys(results, result => [getLabel(result)])]
  console.table(
    groups.map(([label, group]) => ({
      label,
      queries: group.length,
      Starladle: formatShare(group, result => result.isFirst),
      MiniSearch: formatShare(group, result => result.isFirstInBaseline),
    })),
  )
}

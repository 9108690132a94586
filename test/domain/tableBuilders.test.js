import { LANG_CODES } from '../../app/domain/language/languages'
import { createSearchIndex } from '../../app/domain/search/searchIndex'
import { searchItems } from '../../app/domain/search/searchItems'
import { listTableBuilders } from '../../app/domain/tableBuilders'
import { catalog } from '../support/catalog'

test.each(LANG_CODES)('a typo finds its item after the tables for %s are built', nameLang => {
  const searchIndex = createSearchIndex(catalog, nameLang)

  listTableBuilders(searchIndex).forEach(buildTable => buildTable())

  expect(searchItems(searchIndex, 'cromatic metl')[0].id).toBe('chromatic-metal')
})

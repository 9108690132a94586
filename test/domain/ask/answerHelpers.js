import { createCookbookAnswer } from '../../../app/domain/ask/cookbookAnswer'
import { formatPlainText } from '../../../app/domain/text/itemLinks'
import { catalog } from '../../support/catalog'

export function createAnswer(intent, itemIds, fields) {
  return createCookbookAnswer(catalog, { intent, itemIds, quantity: null, ...fields })
}

export function getText(...question) {
  return formatPlainText(createAnswer(...question).text, catalog, 'en')
}

import { removeDuplicates } from '../collections'
import { forEachMatchingLine } from '../search/lineTable'
import { removeSpaces } from '../search/normalization'
import { stemWords } from '../search/stemming'
import { getLexicon } from './lexicon'
import { hasRole, isUnknown } from './terms'

const MIN_WORD_LENGTH = 4
// A shorter text must be a whole word of the name. A longer one may be part of a compound.
const MIN_COMPOUND_PART_LENGTH = 7
const HAN_WORD_PATTERN = /[\u3400-\u9fff].|[\u30a1-\u30fa].{3}/
const CONNECTOR_ROLES = ['and', 'with', 'from', 'into', 'fromSuffix']

function findItemsContaining(field, text) {
  const stems = stemWords(text, field.langCode)
  const canBeCompoundPart =
    (field.langCode !== 'en' && text.length >= MIN_COMPOUND_PART_LENGTH) || HAN_WORD_PATTERN.test(text)
  const items = []
  if (text.length < MIN_WORD_LENGTH && !canBeCompoundPart) return items
  const stemList = stems.split(' ')
  forEachMatchingLine(field.stemKeys, stemList[0], lineIndex => {
    const line = field.stemmedLines[lineIndex]
    const hasEveryWord = stemList.every(stem => ` ${line} `.includes(` ${stem} `))
    if (hasEveryWord || (canBeCompoundPart && removeSpaces(line).includes(removeSpaces(stems))))
      items.push(field.items[lineIndex])
  })
  return removeDuplicates(items)
}

function findOnlyItem(searchIndex, text) {
  const items = searchIndex.nameFields.map(field => findItemsContaining(field, text)).find(list => list.length > 0)
  return items?.length === 1 ? items[0] : getLexicon(searchIndex).meaningsBySymbol.get(text)?.item
}

/**
 * Turns unknown terms that are part of exactly one name ("heptaploid", "metal chromatic") into items. Such a word is
 * weak evidence, so this applies only if it explains the whole question.
 */
export function resolvePartialNames(searchIndex, terms) {
  const hasFullName = terms.some(term => term.item)
  const isConnected = index =>
    [-1, 1].some(step => hasRole(terms[index + step], ...CONNECTOR_ROLES) && terms[index + 2 * step]?.item)
  if (!hasFullName && terms.some(term => hasRole(term, 'otherTopic', 'profit', 'money'))) return terms

  const resolvedTerms = [...terms]
  for (let index = 0; index < terms.length; index++) {
    if (!isUnknown(terms[index])) continue
    const item = (!hasFullName || isConnected(index)) && findOnlyItem(searchIndex, terms[index].text)
    if (!item) return terms
    resolvedTerms[index] = { ...terms[index], item }
  }
  return resolvedTerms
}

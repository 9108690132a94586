import { memoize } from '../memoize'
import { foldCharacters, listSpellings, removeSpaces } from '../search/normalization'
import { getBaseLanguage, stemWords } from '../search/stemming'
import { VOCABULARIES } from './vocabulary'

const LIST_SEPARATOR_PATTERN = /,\s*/
const PUNCTUATION_PATTERN = /['-]/g

function foldList(listText) {
  return foldCharacters(listSpellings(listText).join(','))
    .replace(PUNCTUATION_PATTERN, ' ')
    .split(LIST_SEPARATOR_PATTERN)
}

function setIfAbsent(map, key, value) {
  if (!map.has(key)) map.set(key, value)
}

function addNames(meaningsByKey, { keys, items }) {
  keys.text.split('\n').forEach((key, index) => setIfAbsent(meaningsByKey, key, { item: items[index] }))
}

function addPhrases({ meaningsByKey, meaningsByPrefix }, phrasesByRole) {
  Object.entries(phrasesByRole).forEach(([role, listText]) => {
    foldList(listText).forEach(phrase => {
      const isPrefix = phrase.endsWith('*')
      const meanings = isPrefix ? meaningsByPrefix : meaningsByKey
      const key = removeSpaces(isPrefix ? phrase.slice(0, -1) : phrase)
      if (meanings.has(key)) meanings.get(key).roles?.push(role)
      else meanings.set(key, { roles: [role] })
    })
  })
}

function addLanguage(lexicon, field, itemsById) {
  const { phrases, numbers, shortNames } = VOCABULARIES[getBaseLanguage(field.langCode)]
  const meaningsByStemKey = new Map()
  addNames(lexicon.meaningsByKey, field)
  addNames(meaningsByStemKey, { keys: field.stemKeys, items: field.items })

  Object.entries(shortNames).forEach(([itemId, listText]) => {
    if (!itemsById.has(itemId)) return
    const meaning = { item: itemsById.get(itemId) }
    foldList(listText).forEach(shortName => {
      setIfAbsent(lexicon.meaningsByKey, removeSpaces(shortName), meaning)
      setIfAbsent(meaningsByStemKey, removeSpaces(stemWords(shortName, field.langCode)), meaning)
    })
  })
  foldList(numbers).forEach(definition => {
    const [word, value] = definition.split('=')
    setIfAbsent(lexicon.meaningsByKey, removeSpaces(word), { number: Number(value) })
  })
  addPhrases(lexicon, phrases)
  lexicon.languages.push({ langCode: field.langCode, meaningsByStemKey })
}

/**
 * Returns the lookup tables of `searchIndex`, built on the first question. A meaning is `{ item }`, `{ number }` or
 * `{ roles }`. When two share a key, the name language beats English and a name beats a phrase.
 */
export const getLexicon = memoize(({ catalog, nameFields, symbolField }) => {
  const lexicon = { meaningsByKey: new Map(), meaningsByPrefix: new Map(), meaningsBySymbol: new Map(), languages: [] }
  nameFields.forEach(field => addLanguage(lexicon, field, catalog.itemsById))
  addNames(lexicon.meaningsBySymbol, symbolField)

  const maxKeyLengthByInitial = new Map()
  lexicon.meaningsByKey.forEach((meaning, key) => {
    if (key.length > (maxKeyLengthByInitial.get(key[0]) ?? 0)) maxKeyLengthByInitial.set(key[0], key.length)
  })
  return { ...lexicon, maxKeyLengthByInitial }
})

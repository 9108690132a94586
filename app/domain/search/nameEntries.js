import { groupByKeys } from '../collections'
import { memoize } from '../memoize'
import { getCharacterMask } from './editDistance'
import { splitWords } from './normalization'

// Only approximate matching reads these tables, so each is built on first use.

const SYLLABIC_LANG_CODES = ['ja', 'ko']
const NON_SYLLABLE_PATTERN = /[^\w\n\u3041-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7a3]/g

/** Returns `[{ item, name, key, words, mask }]` for the lines of `field`. */
export const getEntries = memoize(field => {
  const keys = field.keys.text.split('\n')
  const foldedLines = field.foldedText.split('\n')
  return field.items.map((item, index) => ({
    item,
    name: field.names[index],
    key: keys[index],
    words: splitWords(foldedLines[index]),
    mask: getCharacterMask(keys[index]),
  }))
})

/** Returns `[{ key, mask, entries }]` for the distinct words of `field`, with the entries that contain each. */
export const getWordEntries = memoize(field => {
  const entriesByWord = groupByKeys(getEntries(field), entry => entry.words)
  return [...entriesByWord.keys()].map(key => ({ key, mask: getCharacterMask(key), entries: entriesByWord.get(key) }))
})

/** Returns `text` with one character per syllable and without spaces or punctuation. */
export function getSyllableKey(text) {
  return text.normalize('NFKC').replace(NON_SYLLABLE_PATTERN, '')
}

/** Returns `[{ item, key, mask }]` with syllable keys. It is empty unless `field` is Japanese or Korean. */
export const getSyllableEntries = memoize(field => {
  if (!SYLLABIC_LANG_CODES.includes(field.langCode)) return []
  const keys = getSyllableKey(field.names.join('\n')).split('\n')
  return field.items.map((item, index) => ({ item, key: keys[index], mask: getCharacterMask(keys[index]) }))
})

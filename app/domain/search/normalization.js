import { JAMO_REPLACEMENTS } from './hangul'

const HIRAGANA_START = 0x3041
const HIRAGANA_END = 0x3096
const KATAKANA_OFFSET = 0x60
const SMALL_KATAKANA = 'ァィゥェォッャュョヮヵヶ'
const LARGE_KATAKANA = 'アイウエオツヤユヨワカケ'

/** Maps hiragana and small kana to large katakana. A flick keyboard types a small kana as the large one first. */
function createKanaReplacements() {
  const replacements = {}
  for (let charCode = HIRAGANA_START; charCode <= HIRAGANA_END; charCode++) {
    const katakana = String.fromCharCode(charCode + KATAKANA_OFFSET)
    const largeKatakana = LARGE_KATAKANA[SMALL_KATAKANA.indexOf(katakana)]
    replacements[String.fromCharCode(charCode)] = largeKatakana ?? katakana
    if (largeKatakana) replacements[katakana] = largeKatakana
  }
  return replacements
}

// Equivalences that NFKD does not provide.
const REPLACEMENTS = { ß: 'ss', ł: 'l', œ: 'oe', æ: 'ae', ø: 'o', ...createKanaReplacements(), ...JAMO_REPLACEMENTS }
const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g')

// Diacritics, the soft hyphen, zero-width characters and the kana long-vowel mark. Kana voicing marks are kept.
const IGNORED_PATTERN = /[\u0300-\u036f\u00ad\u200b-\u200f\u30fc]/g

/** Regular-expression ranges of folded letters: Latin and Cyrillic, then Hangul jamo, katakana and Han. */
export const ALPHABETIC_RANGES = 'a-zа-я'
export const CJK_RANGES = '\\u1100-\\u11ff\\u3099-\\u309a\\u30a1-\\u30fa\\u3005\\u3400-\\u9fff'

const APOSTROPHE_PATTERN = /['`‘’ʼ](?=s\b)/g
const SEPARATOR_PATTERN = new RegExp(`[^${ALPHABETIC_RANGES}${CJK_RANGES}0-9+\\n ]`, 'g')

/**
 * Removes differences of case, diacritics, width and kana type, and splits Hangul into keystrokes. Keeps punctuation.
 * `normalize` and `toLowerCase` cross JNI on Android, so fold many names as the lines of one `text`.
 */
export function foldCharacters(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(REPLACED_PATTERN, character => REPLACEMENTS[character])
}

/** Folds `text` and replaces punctuation with spaces. Keeps line breaks, and the plus sign of symbols such as Fe+. */
export function foldWords(text) {
  return foldCharacters(text).replace(APOSTROPHE_PATTERN, '').replace(SEPARATOR_PATTERN, ' ')
}

export function splitWords(foldedText) {
  return foldedText.match(/\S+/g) ?? []
}

/** Returns the key of `foldedText`: the form in which texts are compared. */
export function removeSpaces(foldedText) {
  return foldedText.split(' ').join('')
}

const UMLAUT_PATTERN = /[äöü]/gi

/** Returns `text` and, if it has umlauts, a spelling that folds to ae, oe and ue. */
export function listSpellings(text) {
  const digraphSpelling = text.replace(UMLAUT_PATTERN, '$&e')
  return digraphSpelling === text ? [text] : [text, digraphSpelling]
}

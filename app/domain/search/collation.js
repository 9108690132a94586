import { memoize } from '../memoize'
import { getHangulHeading } from './hangul'
import { foldCharacters } from './normalization'

const QUOTE_PATTERN = /['"`‘’“”„「」»]|«\s?/g

// Letters with their own position in the alphabet, after their base letter. Each match appends LAST_CHARACTER to the
// sort key, so ż follows ź.
const SEPARATE_LETTER_PATTERNS = { es: [/ñ/gi], 'es-419': [/ñ/gi], pl: [/[ąćęłńóśźż]/gi, /ż/gi], ru: [/й/gi] }
const LAST_CHARACTER = '\uf8ff'

// Each heading, followed by the first character that the language's collator lists under it.
const HEADING_BOUNDARIES = {
  ja: 'あぁ かゕ ささ たた なな はは まま やゃ らら わゎ 漢亜'.split(' '),
  'zh-Hans': 'A吖 B丷 C嚓 D咑 E妸 F发 G旮 H哈 J丌 K咔 L垃 M呣 N拏 O喔 P妑 Q七 R呥 S仨 T他 W屲 X夕 Y丫 Z帀'.split(' '),
  'zh-Hant': [],
}
const LATIN_INITIAL_PATTERN = /^[a-z0-9]/i

export function removeQuotes(text) {
  return text.replace(QUOTE_PATTERN, '')
}

/** Sorts by precomputed keys, because each `Intl.Collator` comparison crosses JNI on Android. */
function createAlphabetCollation(langCode) {
  const letterPatterns = SEPARATE_LETTER_PATTERNS[langCode] ?? []
  const markLetters = (text, pattern) => text.replace(pattern, `$&${LAST_CHARACTER}`)
  // Hangul syllables are encoded in dictionary order.
  const getSortText = text => (langCode === 'ko' ? text : foldCharacters(letterPatterns.reduce(markLetters, text)))
  const getHeading = memoize(character => {
    const sortKey = getSortText(character)
    const letter = sortKey.includes(LAST_CHARACTER) ? character : sortKey.charAt(0)
    return getHangulHeading(character) ?? letter.toUpperCase()
  }, new Map())
  return {
    getSortText,
    sortKeys: keys => keys.sort(),
    listInitials: sortedNames => sortedNames.map(name => getHeading(name.charAt(0))),
  }
}

/** Sorts by reading or stroke count, which only the platform's collation tables provide. */
function createHanCollation(langCode) {
  const { compare } = new Intl.Collator(langCode)
  const boundaries = HEADING_BOUNDARIES[langCode]
  const listInitials = sortedNames => {
    let nextIndex = 0
    return sortedNames.map(name => {
      if (boundaries.length > 0 && LATIN_INITIAL_PATTERN.test(name)) return '#'
      while (nextIndex < boundaries.length && compare(name, boundaries[nextIndex][1]) >= 0) nextIndex++
      return boundaries[nextIndex - 1]?.[0] ?? null
    })
  }
  return { getSortText: text => text, sortKeys: keys => keys.sort(compare), listInitials }
}

/**
 * Returns the alphabetical rules of `langCode`, for names without quotes: `getSortText(text)` converts each line to
 * its sort key, `sortKeys(keys)` sorts in place, and `listInitials(sortedNames)` returns the heading of each name.
 */
export function createCollation(langCode) {
  return HEADING_BOUNDARIES[langCode] ? createHanCollation(langCode) : createAlphabetCollation(langCode)
}

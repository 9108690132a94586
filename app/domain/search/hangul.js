const FIRST_SYLLABLE_CODE = 0xac00
const FIRST_FINAL_CODE = 0x11a8
const SYLLABLES_PER_INITIAL = 588

// In Unicode order. A doubled initial is listed under its plain consonant.
const INITIAL_HEADINGS = 'ㄱㄱㄴㄷㄷㄹㅁㅂㅂㅅㅅㅇㅈㅈㅊㅋㅌㅍㅎ'
const FINAL_KEYSTROKES =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'
// Each compound vowel, followed by its two keystrokes.
const VOWEL_KEYSTROKES = 'ㅘㅗㅏ ㅙㅗㅐ ㅚㅗㅣ ㅝㅜㅓ ㅞㅜㅔ ㅟㅜㅣ ㅢㅡㅣ'

const splitJamo = text => text.normalize('NFKD').split(' ')

/**
 * Maps final consonants and compound vowels to the jamo that type them. A half-composed text is then a prefix of the
 * finished one: the keyboard shows 굴 on the way to 구리, and both start with ㄱㅜㄹ.
 */
export const JAMO_REPLACEMENTS = Object.fromEntries([
  ...splitJamo(FINAL_KEYSTROKES).map((jamo, index) => [String.fromCharCode(FIRST_FINAL_CODE + index), jamo]),
  ...splitJamo(VOWEL_KEYSTROKES).map(jamo => [jamo[0], jamo.slice(1)]),
])

const NON_INITIAL_PATTERN = /[\u1100-\u1112](?![\u1161-\u1175])|[\u1161-\u1175]/g
const CONSONANTS_PATTERN = /^[\u1100-\u1112]{2,}$/

/** Reduces each syllable of `foldedText` to its initial consonant. */
export function extractInitialConsonants(foldedText) {
  return foldedText.replace(NON_INITIAL_PATTERN, '')
}

/** True for an abbreviation such as ㅇㅅㄱㅅ, the usual way to search for 유색 금속. */
export function isConsonantAbbreviation(key) {
  return CONSONANTS_PATTERN.test(key)
}

/** Returns the consonant under which `character` is listed, or undefined if it is not a Hangul syllable. */
export function getHangulHeading(character) {
  return INITIAL_HEADINGS[Math.floor((character.charCodeAt(0) - FIRST_SYLLABLE_CODE) / SYLLABLES_PER_INITIAL)]
}

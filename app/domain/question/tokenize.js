import { ALPHABETIC_RANGES, CJK_RANGES, foldCharacters } from '../search/normalization'

/** Text beyond this length is ignored. */
export const MAX_QUESTION_LENGTH = 300

const NUMBER = "\\d{1,3}(?:[,.'’]\\d{3}| 000)+(?!\\d)|\\d+(?:[.,]\\d\\d?(?!\\d))?"
const WORD = `[${ALPHABETIC_RANGES}]+`
const HANGUL_SYLLABLE = '[\\u1100-\\u1112][\\u1161-\\u1175]+(?:[\\u1100-\\u1112](?![\\u1161-\\u1175])){0,2}'
const SYLLABLE = `${HANGUL_SYLLABLE}|[${CJK_RANGES}][\\u3099\\u309a]?`
const OPERATOR = '[+=>→$]'
const TOKEN_PATTERN = new RegExp(`(${NUMBER})|(${WORD})|(${SYLLABLE})|${OPERATOR}`, 'g')
const COMMA_PATTERN = /[,、;&]/

const SYLLABLE_PATTERN = new RegExp(SYLLABLE, 'g')
const PRIVATE_USE_START = 0xe000
const PRIVATE_USE_LENGTH = 6397

function hashSyllable(syllable) {
  if (syllable.length === 1) return syllable
  let hash = 0
  for (let index = 0; index < syllable.length; index++)
    hash = (hash * 131 + syllable.charCodeAt(index)) % PRIVATE_USE_LENGTH
  return String.fromCharCode(PRIVATE_USE_START + hash)
}

/** Replaces each folded Hangul syllable and voiced kana with one character, so that mistyping it is one edit. */
export function compactSyllables(foldedText) {
  return foldedText.replace(SYLLABLE_PATTERN, hashSyllable)
}

export function truncateQuestion(question) {
  return question.slice(0, MAX_QUESTION_LENGTH)
}

function getTokenType([, number, word, syllable]) {
  if (number) return 'number'
  if (word) return 'word'
  return syllable ? 'syllable' : 'operator'
}

/**
 * Splits `question` into folded `{ text, type, isAttached, followsComma }` tokens. Chinese, Japanese and Korean give
 * one token per syllable, so a name can end inside a word. `isAttached` means that nothing precedes the token but the
 * previous one.
 */
export function tokenizeQuestion(question) {
  const foldedText = foldCharacters(question)
  let previousEnd = 0
  return [...foldedText.matchAll(TOKEN_PATTERN)].map(match => {
    const separator = foldedText.slice(previousEnd, match.index)
    previousEnd = match.index + match[0].length
    return {
      text: match[0],
      type: getTokenType(match),
      isAttached: match.index > 0 && separator === '',
      followsComma: COMMA_PATTERN.test(separator),
    }
  })
}

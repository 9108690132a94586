import { hasRole } from './terms'

const HANGUL_PATTERN = /^[\u1100-\u1112]/
const KATAKANA_PATTERN = /^[ァ-ヺ]/
const KATAKANA_WORD_PATTERN = /[ァ-ヺー]+/g
const SHORT_KATAKANA_NAME_PATTERN = /^[ァ-ヺー]{1,2}$/
const FILLER_MEANING = { roles: ['filler'] }

/** 은 is Silver but also a particle, and 금 is Gold but also half of 지금. */
function createKoreanFragmentTest(tokens, spans) {
  const spanStarts = new Set(spans.map(span => span.start))
  const conjunctionEnds = new Set(spans.filter(span => hasRole(span.meaning, 'and')).map(span => span.end))
  const isInsideWord = index =>
    tokens[index]?.isAttached && tokens[index].type === 'syllable' && tokens[index - 1].type === 'syllable'
  return ({ start, end, meaning }) => {
    if (meaning.roles || end - start > 1 || !HANGUL_PATTERN.test(tokens[start].text)) return false
    return (isInsideWord(start) && !conjunctionEnds.has(start)) || (isInsideWord(end) && !spanStarts.has(end))
  }
}

/** ドウ is Dough, but どう is "how" and ウィンドウ is a window. */
function createJapaneseFragmentTest(tokens, question) {
  const katakanaWords = question.normalize('NFKC').match(KATAKANA_WORD_PATTERN) ?? []
  return ({ start, meaning }) => {
    const name = meaning.item?.names.ja ?? ''
    return (
      KATAKANA_PATTERN.test(tokens[start].text) &&
      SHORT_KATAKANA_NAME_PATTERN.test(name) &&
      !katakanaWords.includes(name)
    )
  }
}

/** Turns into filler each span of a very short name that is not a word of its own in `question`. */
export function ignoreWordFragments(question, tokens, spans) {
  const fragmentTests = [createKoreanFragmentTest(tokens, spans), createJapaneseFragmentTest(tokens, question)]
  return spans.map(span =>
    fragmentTests.some(isFragment => isFragment(span)) ? { ...span, meaning: FILLER_MEANING } : span,
  )
}

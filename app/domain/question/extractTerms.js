import { sortByKeys } from '../collections'
import { findExactSpans } from './exactSpans'
import { getLexicon } from './lexicon'
import { findMisspelledSpans } from './misspelledSpans'
import { parseDigits } from './quantities'
import { isUnknown } from './terms'
import { tokenizeQuestion } from './tokenize'
import { ignoreWordFragments } from './wordFragments'

/** Returns the spans that remain when each token goes to the longest span over it, keyed by their start. */
function selectLongestSpans(tokens, spans) {
  const offsets = [0]
  tokens.forEach((token, index) => offsets.push(offsets[index] + token.text.length))
  const getLength = span => offsets[span.end] - offsets[span.start] - (span.mistypedLength ?? 0)

  const isTaken = tokens.map(() => false)
  const spansByStart = new Map()
  for (const span of sortByKeys(spans, candidate => [-getLength(candidate), candidate.cost])) {
    if (isTaken.slice(span.start, span.end).includes(true)) continue
    isTaken.fill(true, span.start, span.end)
    spansByStart.set(span.start, span)
  }
  return spansByStart
}

function joinTokens(tokens) {
  return tokens.map((token, index) => (index === 0 || token.isAttached ? token.text : ` ${token.text}`)).join('')
}

/** Returns the terms of `question` in order, without filler words. Adjacent unknown tokens form one term. */
export function extractTerms(searchIndex, question) {
  const tokens = tokenizeQuestion(question)
  const exactSpans = ignoreWordFragments(question, tokens, findExactSpans(getLexicon(searchIndex), tokens))
  const spansByStart = selectLongestSpans(tokens, [
    ...exactSpans,
    ...findMisspelledSpans(searchIndex, tokens, exactSpans),
  ])

  const terms = []
  for (let start = 0; start < tokens.length;) {
    const { text, type } = tokens[start]
    const unlistedMeaning = type === 'number' ? { number: parseDigits(text), hasDigits: true } : {}
    const { end, meaning } = spansByStart.get(start) ?? { end: start + 1, meaning: unlistedMeaning }
    const termStart = isUnknown(meaning) && isUnknown(terms[terms.length - 1]) ? terms.pop().start : start
    terms.push({ ...meaning, start: termStart, end })
    start = end
  }
  return terms
    .filter(term => !term.roles?.every(role => role === 'filler'))
    .map(term => ({ ...term, text: joinTokens(tokens.slice(term.start, term.end)) }))
}

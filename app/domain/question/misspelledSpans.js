import { SPAN_COSTS } from './exactSpans'
import { countTypos, findNamesAtStart, MAX_EDITS } from './similarNames'
import { isStopWord } from './stopWords'
import { compactSyllables } from './tokenize'

// Adjacent words often resemble a shorter name by chance: "me than" and Methane.
const MIN_SPLIT_NAME_LENGTH = 8

/** A correctly spelled word is not a typo, so it can be part of a misspelled name only if the name contains it. */
function isPlausibleTypo(nameFields, spanTokens, knownTokens, { key, name }) {
  const isEverydayWord = token =>
    knownTokens.has(token) || nameFields.some(field => isStopWord(token.text, field.langCode))
  if (spanTokens.length === 1) return !isEverydayWord(spanTokens[0])
  const wordTokens = spanTokens.filter(token => token.type !== 'syllable')
  if (wordTokens.length > name.split(/[ '’-]/).length && key.length < MIN_SPLIT_NAME_LENGTH) return false
  return wordTokens.every(token => key.includes(token.text) || !isEverydayWord(token))
}

/** Returns the spans of `tokens` that are a misspelled name. Each has a token that none of `exactSpans` explains. */
export function findMisspelledSpans({ nameFields }, tokens, exactSpans) {
  const knownTokens = new Set([
    ...tokens.filter(token => token.type === 'number'),
    ...exactSpans.flatMap(span => (span.cost < SPAN_COSTS.symbol ? tokens.slice(span.start, span.end) : [])),
  ])
  // Nothing marks the word boundaries inside a run of unknown syllables, so such a run is matched whole.
  const isUnknownSyllable = token => token?.type === 'syllable' && !knownTokens.has(token)
  const continuesRun = tokens.map(
    (token, index) => token.isAttached && isUnknownSyllable(token) && isUnknownSyllable(tokens[index - 1]),
  )
  const compactTexts = tokens.map(token => compactSyllables(token.text))
  const spans = []

  const addSpans = (start, entry) => {
    let key = ''
    let hasUnknownToken = false
    for (let end = start + 1; end <= tokens.length && key.length < entry.key.length + MAX_EDITS; end++) {
      if (tokens[end - 1].type === 'operator') return
      key += compactTexts[end - 1]
      hasUnknownToken ||= !knownTokens.has(tokens[end - 1])
      const typoCount = hasUnknownToken && !continuesRun[end] ? countTypos(key, entry) : Infinity
      if (typoCount === Infinity) continue
      const spanTokens = tokens.slice(start, end)
      if (!isPlausibleTypo(nameFields, spanTokens, knownTokens, entry)) continue
      // Mistyped characters add no length, so a span gains nothing by taking in the word beside it.
      const foldedLength = spanTokens.reduce((total, token) => total + token.text.length, 0)
      const mistypedLength = Math.ceil((typoCount * foldedLength) / key.length)
      spans.push({ start, end, cost: SPAN_COSTS.misspelled + typoCount, meaning: { item: entry.item }, mistypedLength })
    }
  }

  let remainingText = compactTexts.join('')
  compactTexts.forEach((compactText, start) => {
    const entries = continuesRun[start] ? [] : nameFields.flatMap(field => findNamesAtStart(field, remainingText))
    entries.forEach(entry => addSpans(start, entry))
    remainingText = remainingText.slice(compactText.length)
  })
  return spans
}

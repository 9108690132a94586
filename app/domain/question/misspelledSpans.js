import { SPAN_COSTS } from './exactSpans'
import { findSimilarNames, MAX_EDITS } from './similarNames'
import { isStopWord } from './stopWords'

const MAX_KEY_LENGTH = 44
// Several short words are often within two edits of a short name by chance: "car bomb" and Carbon.
const MIN_MULTIWORD_LENGTH_FOR_TWO_EDITS = 8

/** A correctly spelled word is not a typo, so it can be part of a misspelled name only if the name contains it. */
function isPlausibleTypo(nameFields, spanTokens, knownTokens, { entry, distance }) {
  const words = spanTokens.filter(token => token.type !== 'syllable')
  if (spanTokens.length === 1) return !nameFields.some(field => isStopWord(spanTokens[0].text, field.langCode))
  if (words.length > entry.words.length && distance > 1 && entry.key.length < MIN_MULTIWORD_LENGTH_FOR_TWO_EDITS)
    return false
  return words.every(
    token => !knownTokens.has(token) || entry.words.includes(token.text) || isInnerPart(token, spanTokens, entry),
  )
}

/** True for the "s" of "pilgrim's tonik" and the "di" of "di hydrogin", where the name has no such separate word. */
function isInnerPart(token, spanTokens, { key }) {
  if (token === spanTokens[0]) return key.startsWith(token.text) && !key.startsWith(spanTokens[1].text[0])
  return token !== spanTokens[spanTokens.length - 1]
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
  const spans = []

  for (let start = 0; start < tokens.length; start++) {
    if (continuesRun[start]) continue
    let key = ''
    let hasUnknownToken = false
    for (let end = start + 1; end <= tokens.length; end++) {
      const token = tokens[end - 1]
      key += token.text
      if (token.type === 'operator' || key.length > MAX_KEY_LENGTH + MAX_EDITS) break
      hasUnknownToken ||= !knownTokens.has(token)
      if (!hasUnknownToken || continuesRun[end]) continue
      for (const match of nameFields.flatMap(field => findSimilarNames(field, key))) {
        if (!isPlausibleTypo(nameFields, tokens.slice(start, end), knownTokens, match)) continue
        spans.push({
          start,
          end,
          cost: SPAN_COSTS.misspelled + match.distance,
          meaning: { item: match.entry.item },
          matchedLength: Math.min(key.length, match.entry.key.length) - match.distance / 2,
        })
      }
    }
  }
  return spans
}

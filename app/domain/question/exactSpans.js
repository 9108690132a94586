import { stemWords } from '../search/stemming'

// A span is `{ start, end, cost, meaning }` over the tokens from `start` up to `end`. Of equal spans the cheapest wins.
export const SPAN_COSTS = { exact: 0, inflected: 1, symbol: 2, misspelled: 3, loosePhrase: 6 }

const MAX_ENDINGS_LENGTH = 6
const MIN_PREFIX_LENGTH = 3
const MIN_SWAPPED_LENGTH = 5
const MAX_SWAPPED_LENGTH = 12

function containsComma(item) {
  return Object.values(item.names).some(name => name.includes(','))
}

/** Returns the cost of reading the tokens as an element symbol, or Infinity if they are likelier something else. */
function getSymbolCost(tokens, start, end) {
  const nextToken = tokens[end]
  const isContiguous = tokens.slice(start + 1, end).every(token => token.isAttached)
  // The plus sign of "na+o2" joins two items.
  const endsWithOperator = tokens[end - 1].text === '+' && nextToken?.isAttached && nextToken.type === 'word'
  if (!isContiguous || endsWithOperator) return Infinity
  // Beside a plus sign, a symbol beats the words "in", "so" and "u".
  if (tokens[start - 1]?.text === '+' && (end === tokens.length || !tokens[start - 1].isAttached)) return -1
  if (nextToken?.text === '+') return -1
  return end - start > 1 || tokens[start].text.length > 1 ? SPAN_COSTS.symbol : Infinity
}

function findPrefixMeaning({ meaningsByPrefix }, word) {
  for (let length = word.length; length >= MIN_PREFIX_LENGTH; length--) {
    const meaning = meaningsByPrefix.get(word.slice(0, length))
    if (meaning) return meaning
  }
  return undefined
}

/** Finds "value" for "vaule". Unlike other typos, swapped letters seldom spell another word. */
function findSwappedPhraseMeaning({ meaningsByKey }, word) {
  if (word.length < MIN_SWAPPED_LENGTH || word.length > MAX_SWAPPED_LENGTH) return undefined
  for (let index = 1; index < word.length - 1; index++) {
    const meaning = meaningsByKey.get(word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2))
    if (meaning?.roles) return meaning
  }
  return undefined
}

/** Returns every span of `tokens` that `lexicon` lists, as typed or with other endings. Spans may overlap. */
export function findExactSpans(lexicon, tokens) {
  const text = tokens.map(token => token.text).join(' ')
  const stemLists = lexicon.languages.map(({ langCode }) => stemWords(text, langCode).split(' '))
  const spans = []

  tokens.forEach((firstToken, start) => {
    const maxKeyLength = (lexicon.maxKeyLengthByInitial.get(firstToken.text[0]) ?? 0) + MAX_ENDINGS_LENGTH
    const stemKeys = stemLists.map(() => '')
    let key = ''
    let hasComma = false
    const addSpan = (end, cost, meaning) => {
      if (!meaning || cost === Infinity || (hasComma && !(meaning.item && containsComma(meaning.item)))) return
      spans.push({ start, end, cost, meaning })
    }

    const looseMeaning =
      findPrefixMeaning(lexicon, firstToken.text) ?? findSwappedPhraseMeaning(lexicon, firstToken.text)
    addSpan(start + 1, SPAN_COSTS.loosePhrase, looseMeaning)
    for (let end = start + 1; end <= tokens.length && key.length < maxKeyLength; end++) {
      key += tokens[end - 1].text
      hasComma ||= end > start + 1 && tokens[end - 1].followsComma
      addSpan(end, SPAN_COSTS.exact, lexicon.meaningsByKey.get(key))
      const symbolMeaning = lexicon.meaningsBySymbol.get(key)
      if (symbolMeaning) addSpan(end, getSymbolCost(tokens, start, end), symbolMeaning)
      for (let index = 0; index < stemLists.length && firstToken.type === 'word'; index++) {
        stemKeys[index] += stemLists[index][end - 1]
        // Words that have no ending spell a stem only by chance: "me than" and Methane.
        if (end > start + 1 && stemKeys[index] === key) continue
        addSpan(end, SPAN_COSTS.inflected, lexicon.languages[index].meaningsByStemKey.get(stemKeys[index]))
      }
    }
  })
  return spans
}

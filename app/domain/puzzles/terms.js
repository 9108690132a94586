/** The term of a prompt that the player must find. */
export const UNKNOWN_TERM = '?'

/** Returns the symbols of `term`. `notation` is `number`, `digit`, `word` or `glyph`; a glyph is written as its name. */
export function splitTerm(term, notation) {
  return term.split(getSeparator(notation))
}

export function joinSymbols(symbols, notation) {
  return symbols.join(getSeparator(notation))
}

function getSeparator(notation) {
  return notation === 'digit' ? '' : ' '
}

/** Returns the text for a screen reader, which must read the code 0978 digit by digit. */
export function getSpokenTerm(term, notation) {
  return term === UNKNOWN_TERM ? 'blank' : splitTerm(term, notation).join(' ')
}

export function getSpokenTerms(terms, notation) {
  return terms.map(term => getSpokenTerm(term, notation)).join(', ')
}

export function fillUnknownTerm(prompt, replacement) {
  return prompt.map(term => (term === UNKNOWN_TERM ? replacement : term))
}

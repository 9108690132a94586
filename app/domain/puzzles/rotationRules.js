import { joinSymbols, splitTerm } from './terms'

/** The number of symbols in an observatory's code. */
export const CODE_LENGTH = 4

/** `shift` is the index of the symbol that becomes the first. */
export const ROTATION_RULES = [
  { shift: 1, source: 'first', destination: 'end' },
  { shift: -1, source: 'last', destination: 'front' },
]

export function rotateTerm({ shift }, term, notation) {
  const symbols = splitTerm(term, notation)
  return joinSymbols([...symbols.slice(shift), ...symbols.slice(0, shift)], notation)
}

/** Returns the description of `rule` and, on a second line, its effect on `term`. */
export function explainRotation(rule, term, notation) {
  const description = `Each time, the ${rule.source} ${notation} moves to the ${rule.destination}.`
  const nextTerm = rotateTerm(rule, term, notation)
  const effect = notation === 'digit' ? `${term} becomes ${nextTerm}.` : `The next row is “${nextTerm}”.`
  return `${description}\n${effect}`
}

/** Returns the rules that produce all of `terms`. */
export function findRotationRules(terms, notation) {
  return ROTATION_RULES.filter(rule =>
    terms.every((term, index) => index === 0 || term === rotateTerm(rule, terms[index - 1], notation)),
  )
}

// A term is one unit of meaning in a question: `{ text }` with an `item`, a `number`, a list of `roles`, or nothing
// else if it is unknown. docs/matching.md lists the roles.

/** True if `term` exists and has one of `roles`. */
export function hasRole(term, ...roles) {
  return term?.roles !== undefined && roles.some(role => term.roles.includes(role))
}

export function includesRole(terms, ...roles) {
  return terms.some(term => hasRole(term, ...roles))
}

export function isNumber(term) {
  return term?.number !== undefined
}

export function isUnknown(term) {
  return term !== undefined && !term.item && !term.roles && !isNumber(term)
}

import { parseQuantity } from '../quantity'
import { hasRole, isNumber, isUnknown } from './terms'

const MAX_QUESTION_QUANTITY = 1e9
const MIN_GROUP_MULTIPLIER = 1000

/** Reads "1,500" and "1.500" as 1500, and "1,5" and "1.5" as 1.5. */
export function parseDigits(text) {
  return parseQuantity(text, 0, Infinity) ?? Number(text.replace(',', '.'))
}

/** A number multiplies a smaller one before it and adds to a larger one: 2, 1000, 5, 100 give 2500. */
function evaluateNumbers(numbers) {
  const parts = []
  for (const number of numbers) {
    let factor = 0
    while (parts.length > 0 && parts[parts.length - 1] < number) factor += parts.pop()
    parts.push((factor || 1) * number)
  }
  const total = parts.reduce((sum, part) => sum + part)
  // 1.1 times 1000 is not exact in floating point.
  return total >= MIN_GROUP_MULTIPLIER ? Math.round(total) : total
}

function continuesNumber(previousTerm, term) {
  return isNumber(previousTerm) && isNumber(term) && !term.hasDigits
}

/** Joins the terms of one number, such as "2 k" or "two hundred and fifty", and drops the "of" that follows it. */
export function mergeNumbers(terms) {
  const mergedTerms = []
  let numbers = []
  terms.forEach((term, index) => {
    const previousTerm = mergedTerms[mergedTerms.length - 1]
    if (hasRole(term, 'and') && !previousTerm?.hasDigits && continuesNumber(previousTerm, terms[index + 1])) return
    if (hasRole(term, 'of') && isNumber(previousTerm)) return
    if (continuesNumber(previousTerm, term)) {
      numbers.push(term.number)
      mergedTerms[mergedTerms.length - 1] = { ...previousTerm, number: evaluateNumbers(numbers), end: term.end }
    } else {
      numbers = [term.number]
      mergedTerms.push(term)
    }
  })
  return mergedTerms
}

function isQuantity({ number }) {
  return Number.isInteger(number) && number >= 1 && number <= MAX_QUESTION_QUANTITY
}

/** False for the numbers of "update 5", "2 hours" and "1000 units". */
function isFreeStanding(terms, index) {
  const neighbours = [terms[index - 1], terms[index + 1]]
  const touches = term => term.end === terms[index].start || term.start === terms[index].end
  return !neighbours.some(term => (isUnknown(term) || hasRole(term, 'otherTopic', 'money')) && touches(term))
}

/** Returns a Map from item to quantity. Digits that stand beside no item count `subject`. */
export function assignQuantities(terms, subject, doesNumberFollowNoun) {
  const quantitiesByItem = new Map()
  let freeQuantity
  terms.forEach((term, index) => {
    if (!isQuantity(term)) return
    const previousItem = isFreeStanding(terms, index) && terms[index - 1]?.item
    const nextItem = terms[index + 1]?.item
    const candidates = doesNumberFollowNoun ? [previousItem, nextItem] : [nextItem, term.hasDigits && previousItem]
    const item = candidates.find(candidate => candidate && !quantitiesByItem.has(candidate))
    if (item) quantitiesByItem.set(item, term.number)
    // The 2 of "how 2 make" is a word.
    else if (term.hasDigits && isFreeStanding(terms, index) && !hasRole(terms[index + 1], 'make')) {
      freeQuantity ??= term.number
    }
  })
  if (subject && freeQuantity && !quantitiesByItem.has(subject)) quantitiesByItem.set(subject, freeQuantity)
  return quantitiesByItem
}

import { formatCount, formatList } from '../text/format'
import { MIN_TERM_COUNT } from './solveSequence'
import { getSpokenTerm } from './terms'

function describeUnsolvedCode(termCount) {
  if (termCount < MIN_TERM_COUNT) {
    const missingCountText = formatCount(MIN_TERM_COUNT - termCount, 'more number')
    return { title: 'Keep going', message: `Type at least ${missingCountText}, after a space, comma or dash.` }
  }
  if (termCount === MIN_TERM_COUNT) {
    return { title: 'No rule fits yet', message: 'Add the next number, or check these against the terminal.' }
  }
  return { title: 'No rule fits', message: 'Check the terminal for a number you missed or mistyped.' }
}

/** Returns `{ title, message, announcement }` for the solver's result. `message` is null for a single answer. */
export function describeCodeResult(terms, solutions) {
  if (solutions.length === 0) {
    const { title, message } = describeUnsolvedCode(terms.length)
    return { title, message, announcement: `${title}. ${message}` }
  }
  if (solutions.length === 1) {
    const [{ answer, notation, explanation }] = solutions
    return {
      title: 'Answer',
      message: null,
      announcement: `Answer: ${getSpokenTerm(answer, notation)}. ${explanation}`,
    }
  }
  const answers = solutions.map(solution => solution.answer)
  const message = `It could be ${formatList(answers, 'or')}. Pick the one your game offers, or type another number.`
  return { title: 'Most likely', message, announcement: message }
}

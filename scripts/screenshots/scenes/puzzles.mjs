import { openMorePage, tapByRole } from '../../preview/touch.mjs'

/** Shows the puzzle of `seed`, answered with the option at `optionIndex` if that is given. */
function createPuzzleScene(name, seed, optionIndex) {
  async function prepare(page) {
    await openMorePage(page, 'Puzzles')
    await page.evaluate(fraction => (Math.random = () => fraction), seed / 2 ** 32)
    await tapByRole(page, 'button', 'New puzzle')
    if (optionIndex === undefined) return
    await page.getByRole('group', { name: 'Answers' }).getByRole('button').nth(optionIndex).tap()
  }
  return { name: `puzzles-${name}`, prepare }
}

function createSolverScene(name, codeText) {
  async function prepare(page) {
    await openMorePage(page, 'Code solver')
    await page.getByRole('textbox', { name: 'Numbers on the terminal' }).fill(codeText)
  }
  return { name: `puzzles-solver-${name}`, prepare }
}

export const scenes = [
  createPuzzleScene('sequence', 20),
  createPuzzleScene('incorrect', 16, 0),
  createPuzzleScene('missing-correct', 21, 3),
  createPuzzleScene('digits', 8),
  createPuzzleScene('words-incorrect', 15, 1),
  createPuzzleScene('glyphs-correct', 5, 2),
  createSolverScene('empty', ''),
  createSolverScene('too-few', '23 45'),
  createSolverScene('tower', '23 - 45 - 89 - 177 - ***'),
  createSolverScene('observatory', '9780 7809 8097'),
  createSolverScene('several', '1, 2, 4'),
  createSolverScene('largest', '1 31622 999950884'),
  createSolverScene('no-rule', '4 9 1 77 12'),
  createSolverScene('invalid', '1 2 six'),
]

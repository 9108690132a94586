import { actionBound, computed, makeObservable, observable, observableRef } from 'mobx'

import { generatePuzzle } from '../domain/puzzles/generatePuzzle'
import { solveCode } from '../domain/puzzles/solveCode'

const SEED_COUNT = 2 ** 32

function createRandomSeed() {
  return Math.floor(Math.random() * SEED_COUNT)
}

/** The practice puzzle, the streak and the solver's text. None of them outlasts the app's process. */
export class PuzzleStore {
  /** A puzzle kind, or null for a mix of all. */
  selectedKind = null
  puzzle
  /** The index of the player's answer in `puzzle.options`, or null. */
  chosenIndex = null
  streak = 0
  codeText = ''

  #createSeed

  constructor({ createSeed = createRandomSeed } = {}) {
    this.#createSeed = createSeed
    this.puzzle = generatePuzzle(createSeed())
    makeObservable(this, {
      selectedKind: observable,
      puzzle: observableRef,
      chosenIndex: observable,
      streak: observable,
      codeText: observable,
      isAnswered: computed,
      isCorrect: computed,
      codeResult: computed,
      selectKind: actionBound,
      startNewPuzzle: actionBound,
      chooseOption: actionBound,
      setCodeText: actionBound,
    })
  }

  get isAnswered() {
    return this.chosenIndex !== null
  }

  get isCorrect() {
    return this.chosenIndex === this.puzzle.answerIndex
  }

  get codeResult() {
    return solveCode(this.codeText)
  }

  selectKind(kind) {
    if (kind === this.selectedKind) return
    this.selectedKind = kind
    this.startNewPuzzle()
  }

  startNewPuzzle() {
    const previousPromptText = this.puzzle.prompt.join()
    let seed = this.#createSeed()
    do {
      this.puzzle = generatePuzzle(seed++, this.selectedKind)
    } while (this.puzzle.prompt.join() === previousPromptText)
    this.chosenIndex = null
  }

  chooseOption(optionIndex) {
    if (this.isAnswered) return
    this.chosenIndex = optionIndex
    this.streak = this.isCorrect ? this.streak + 1 : 0
  }

  setCodeText(codeText) {
    this.codeText = codeText
  }
}

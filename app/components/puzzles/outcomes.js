export const CORRECT = { icon: 'check-circle', color: 'success', title: 'Correct', optionLabel: 'correct answer' }
export const INCORRECT = {
  icon: 'close-circle',
  color: 'error',
  title: 'Incorrect',
  optionLabel: 'your answer, incorrect',
}

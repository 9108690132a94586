// An operation is `{ operator, operand }`. `findOperand(from, to)` is the inverse of `apply(from, operand)`.
export const ADD = {
  apply: (value, operand) => value + operand,
  findOperand: (from, to) => to - from,
  getSymbol: operand => (operand < 0 ? '−' : '+'),
  isValidOperand: Number.isInteger,
}

const isPositiveInteger = operand => Number.isInteger(operand) && operand > 0

export const MULTIPLY = {
  apply: (value, operand) => value * operand,
  findOperand: (from, to) => to / from,
  getSymbol: () => '×',
  isValidOperand: isPositiveInteger,
}

export const DIVIDE = {
  apply: (value, operand) => value / operand,
  findOperand: (from, to) => from / to,
  getSymbol: () => '÷',
  isValidOperand: isPositiveInteger,
}

/** Returns NaN if an operand is not valid for its operator. */
export function applyOperations(value, operations) {
  return operations.reduce(
    (result, { operator, operand }) => (operator.isValidOperand(operand) ? operator.apply(result, operand) : NaN),
    value,
  )
}

/** An addition of -7 gives "−7", with `separator` after the symbol. */
export function formatOperation({ operator, operand }, separator = '') {
  return `${operator.getSymbol(operand)}${separator}${Math.abs(operand)}`
}

/** Returns an equation such as "177 × 2 − 1 = 353". */
export function formatEquation(value, operations) {
  const operationTexts = operations.map(operation => formatOperation(operation, ' '))
  return `${value} ${operationTexts.join(' ')} = ${applyOperations(value, operations)}`
}

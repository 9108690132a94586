// A rule is `{ description, getOperations(numbers) }`. Its operations turn the last of `numbers` into the next number.
// The generator creates rules from random parameters, and the solver from the parameters that the first numbers imply.
import { ADD, applyOperations, DIVIDE, formatEquation, formatOperation, MULTIPLY } from './operations'

const DESCRIBED_STEP_INDEXES = [0, 1, 2]

function describeAddition(operand) {
  return operand < 0 ? `subtract ${-operand}` : `add ${operand}`
}

function describeConstantStep(operator, operand) {
  if (operator === MULTIPLY) return `Each number is ${operand === 2 ? 'twice' : `${operand} times`} the one before it.`
  if (operator === DIVIDE) return `Each number is the one before it divided by ${operand}.`
  if (operand === 0) return 'Every number is the same.'
  return `Each number is ${Math.abs(operand)} ${operand < 0 ? 'less' : 'more'} than the one before it.`
}

/** An arithmetic sequence with `ADD`, and a geometric one with `MULTIPLY` or `DIVIDE`. */
export function createConstantRule(operator, operand) {
  return { description: describeConstantStep(operator, operand), getOperations: () => [{ operator, operand }] }
}

/** A step, multiplier or divisor that grows or shrinks by the same amount each time. */
export function createChangingRule(operator, firstOperand, secondOperand) {
  const change = secondOperand - firstOperand
  const getOperation = stepIndex => ({ operator, operand: firstOperand + change * stepIndex })
  const stepTexts = DESCRIBED_STEP_INDEXES.map(stepIndex => formatOperation(getOperation(stepIndex)))
  return {
    description: `The step changes by ${Math.abs(change)} each time: ${stepTexts.join(', ')} and so on.`,
    getOperations: numbers => [getOperation(numbers.length - 1)],
  }
}

export function createAlternatingRule(firstStep, secondStep) {
  return {
    description: `Two steps take turns: ${describeAddition(firstStep)}, then ${describeAddition(secondStep)}.`,
    getOperations: numbers => [{ operator: ADD, operand: numbers.length % 2 === 1 ? firstStep : secondStep }],
  }
}

export function createMultiplyAddRule(multiplier, addend) {
  return {
    description: `Each time, multiply by ${multiplier}, then ${describeAddition(addend)}.`,
    getOperations: () => [
      { operator: MULTIPLY, operand: multiplier },
      { operator: ADD, operand: addend },
    ],
  }
}

/** `firstStep` leads to the second number, which has only one number before it. */
export function createSumRule(firstStep) {
  return {
    description: 'Each number is the sum of the two before it.',
    getOperations: numbers => [{ operator: ADD, operand: numbers.at(-2) ?? firstStep }],
  }
}

export function getNextNumber(rule, numbers) {
  return applyOperations(numbers.at(-1), rule.getOperations(numbers))
}

/** Returns the description of `rule` and, on a second line, the equation for the number after `numbers`. */
export function explainNextNumber(rule, numbers) {
  return `${rule.description}\n${formatEquation(numbers.at(-1), rule.getOperations(numbers))}`
}

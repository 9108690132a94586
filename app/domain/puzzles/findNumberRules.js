import {
  createAlternatingRule,
  createChangingRule,
  createConstantRule,
  createMultiplyAddRule,
  createSumRule,
  getNextNumber,
} from './numberRules'
import { ADD, DIVIDE, MULTIPLY } from './operations'

const OPERATORS = [ADD, MULTIPLY, DIVIDE]

/** The first two numbers determine these rules, so the third confirms them. */
function listOneParameterRules([first, second]) {
  const createUnitChangeRules = operator => {
    const operand = operator.findOperand(first, second)
    return [createChangingRule(operator, operand, operand + 1), createChangingRule(operator, operand, operand - 1)]
  }
  return [
    ...OPERATORS.map(operator => createConstantRule(operator, operator.findOperand(first, second))),
    createSumRule(second - first),
    ...OPERATORS.flatMap(createUnitChangeRules),
  ]
}

/** The first three numbers determine these rules, so only a fourth can confirm them. */
function listTwoParameterRules([first, second, third, fourth]) {
  if (fourth === undefined) return []
  const multiplier = (third - second) / (second - first)
  return [
    createMultiplyAddRule(multiplier, second - first * multiplier),
    createAlternatingRule(second - first, third - second),
    ...OPERATORS.map(operator =>
      createChangingRule(operator, operator.findOperand(first, second), operator.findOperand(second, third)),
    ),
  ]
}

function followsRule(numbers, rule) {
  return numbers.every((number, index) => index === 0 || number === getNextNumber(rule, numbers.slice(0, index)))
}

/** Returns the rules that produce all of `numbers`, simplest first. `numbers` has at least three elements. */
export function findNumberRules(numbers) {
  const candidates = [...listOneParameterRules(numbers), ...listTwoParameterRules(numbers)]
  return candidates.filter(rule => followsRule(numbers, rule))
}

import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { mersenne } from 'pure-rand/generator/mersenne'

/**
 * Returns a random source determined by the low 32 bits of `seed`. Mersenne Twister scrambles its seed, whereas the
 * first values of the library's xorshift generators are nearly equal for consecutive seeds.
 */
export function createRandom(seed) {
  const generator = mersenne(seed)

  /** Both bounds are inclusive. */
  const pickInteger = (min, max) => uniformInt(generator, min, max)
  const pickValue = values => values[pickInteger(0, values.length - 1)]

  /** Returns `count` of `values` without replacement, in random order. */
  function sampleValues(values, count) {
    const remainingValues = [...values]
    return Array.from({ length: count }, () => remainingValues.splice(pickInteger(0, remainingValues.length - 1), 1)[0])
  }

  return { pickInteger, pickValue, sampleValues }
}

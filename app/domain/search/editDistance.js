// Skips equal characters and branches at a difference. For 2 edits or fewer this is faster than a distance matrix.
function countEdits(source, sourceIndex, target, targetIndex, maxEdits, isPrefixAllowed) {
  while (sourceIndex < source.length && source.charCodeAt(sourceIndex) === target.charCodeAt(targetIndex)) {
    sourceIndex++
    targetIndex++
  }
  const sourceRemainder = source.length - sourceIndex
  const targetRemainder = target.length - targetIndex
  const lengthDifference = sourceRemainder - targetRemainder
  const minEdits = lengthDifference >= 0 ? lengthDifference : isPrefixAllowed ? 0 : -lengthDifference
  if (minEdits > maxEdits) return Infinity
  if (sourceRemainder === 0 || targetRemainder === 0) return minEdits
  if (maxEdits === 0) return Infinity

  const isSwapped =
    source.charCodeAt(sourceIndex) === target.charCodeAt(targetIndex + 1) &&
    source.charCodeAt(sourceIndex + 1) === target.charCodeAt(targetIndex)
  const remainingEdits = Math.min(
    countEdits(source, sourceIndex + 1, target, targetIndex + 1, maxEdits - 1, isPrefixAllowed),
    countEdits(source, sourceIndex + 1, target, targetIndex, maxEdits - 1, isPrefixAllowed),
    countEdits(source, sourceIndex, target, targetIndex + 1, maxEdits - 1, isPrefixAllowed),
    isSwapped ? countEdits(source, sourceIndex + 2, target, targetIndex + 2, maxEdits - 1, isPrefixAllowed) : Infinity,
  )
  return remainingEdits + 1
}

/** Counts insertions, deletions, substitutions and adjacent transpositions. Returns Infinity above `maxEdits`. */
export function getEditDistance(source, target, maxEdits) {
  return countEdits(source, 0, target, 0, maxEdits, false)
}

/** Returns the smallest edit distance from `source` to a prefix of `target`, or Infinity above `maxEdits`. */
export function getPrefixEditDistance(source, target, maxEdits) {
  return countEdits(source, 0, target, 0, maxEdits, true)
}

const MASK_BIT_COUNT = 30

/** Returns the set of characters in `text`, hashed into the bits of a small integer. */
export function getCharacterMask(text) {
  let mask = 0
  for (let index = 0; index < text.length; index++) mask |= 1 << (text.charCodeAt(index) % MASK_BIT_COUNT)
  return mask
}

/** Counts the characters of `sourceMask` that `targetMask` lacks: a lower bound of both edit distances. */
export function countMissingCharacters(sourceMask, targetMask) {
  let count = 0
  for (let bits = sourceMask & ~targetMask; bits !== 0; bits &= bits - 1) count++
  return count
}

/** Returns the `entries` whose `mask` lacks at most `maxEdits` (0 to 2) characters of `sourceMask`. */
export function filterByCharacterMask(entries, sourceMask, maxEdits) {
  const candidates = []
  for (let index = 0; index < entries.length; index++) {
    let missingBits = sourceMask & ~entries[index].mask
    // Each edit clears the lowest bit.
    if (maxEdits > 0) missingBits &= missingBits - 1
    if (maxEdits > 1) missingBits &= missingBits - 1
    if (missingBits === 0) candidates.push(entries[index])
  }
  return candidates
}

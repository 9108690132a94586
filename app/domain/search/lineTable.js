/** Indexes the lines of `text`. One native `indexOf` over all lines is far faster than an interpreted loop over them. */
export function createLineTable(text) {
  const lineOffsets = [0]
  for (let offset = text.indexOf('\n'); offset !== -1; offset = text.indexOf('\n', offset + 1)) {
    lineOffsets.push(offset + 1)
  }
  lineOffsets.push(text.length + 1)
  return { text, lineOffsets }
}

function findLineIndex(lineOffsets, offset, minLineIndex) {
  let low = minLineIndex
  let high = lineOffsets.length - 1
  // Galloping keeps the cost proportional to the distance from the previous match.
  for (let step = 1; low + step < high; step *= 2) {
    if (lineOffsets[low + step] > offset) high = low + step
    else low += step
  }
  while (high - low > 1) {
    const middle = (low + high) >> 1
    if (lineOffsets[middle] > offset) high = middle
    else low = middle
  }
  return low
}

/** Calls `onMatch(lineIndex, isPrefix, isWholeLine)` for each line that contains the non-empty `substring`. */
export function forEachMatchingLine({ text, lineOffsets }, substring, onMatch) {
  let nextLineIndex = 0
  let offset = text.indexOf(substring)
  while (offset !== -1) {
    const lineIndex = findLineIndex(lineOffsets, offset, nextLineIndex)
    nextLineIndex = lineIndex + 1
    const isPrefix = offset === lineOffsets[lineIndex]
    onMatch(lineIndex, isPrefix, isPrefix && offset + substring.length + 1 === lineOffsets[nextLineIndex])
    offset = text.indexOf(substring, lineOffsets[nextLineIndex])
  }
}

/** Returns the `count` values with the highest `getScore(value)`, highest first, in linear time. Ties keep their order. */
export function selectHighest(values, count, getScore) {
  const selected = []
  for (const value of values) {
    const score = getScore(value)
    let index = selected.length
    while (index > 0 && selected[index - 1].score < score) index--
    if (index === count) continue
    selected.splice(index, 0, { value, score })
    if (selected.length > count) selected.pop()
  }
  return selected.map(entry => entry.value)
}

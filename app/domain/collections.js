/** Compares two arrays of equal length, element by element. */
export function compareKeys(keysA, keysB) {
  for (let index = 0; index < keysA.length; index++) {
    if (keysA[index] !== keysB[index]) return keysA[index] < keysB[index] ? -1 : 1
  }
  return 0
}

/** Returns a copy of `values` in stable, ascending order of `getKeys(value)`. Later keys break ties. */
export function sortByKeys(values, getKeys) {
  return values
    .map(value => ({ value, keys: getKeys(value) }))
    .sort((entryA, entryB) => compareKeys(entryA.keys, entryB.keys))
    .map(entry => entry.value)
}

/** Returns a Map from each key in `getKeys(value)` to the values with that key, once each and in order. */
export function groupByKeys(values, getKeys) {
  const valuesByKey = new Map()
  // `forEach` allocates no iterator results. This loop runs over the whole dataset at start-up.
  values.forEach(value => {
    getKeys(value).forEach(key => {
      const group = valuesByKey.get(key)
      if (!group) valuesByKey.set(key, [value])
      else if (group[group.length - 1] !== value) group.push(value)
    })
  })
  return valuesByKey
}

export function indexById(records) {
  const recordsById = new Map()
  records.forEach(record => recordsById.set(record.id, record))
  return recordsById
}

export function removeDuplicates(values) {
  return [...new Set(values)]
}

/** Returns `values` without `value` if it is present, otherwise with `value` appended. */
export function toggleValue(values, value) {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value]
}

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

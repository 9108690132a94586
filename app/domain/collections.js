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
  for (const value of values) {
    for (const key of getKeys(value)) {
      const group = valuesByKey.get(key)
      if (!group) valuesByKey.set(key, [value])
      else if (group[group.length - 1] !== value) group.push(value)
    }
  }
  return valuesByKey
}

export function indexById(records) {
  return new Map(records.map(record => [record.id, record]))
}

export function removeDuplicates(values) {
  return [...new Set(values)]
}

/** Returns `values` without `value` if it is present, otherwise with `value` appended. */
export function toggleValue(values, value) {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value]
}

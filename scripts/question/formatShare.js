/** Returns the percentage of `values` that satisfy `predicate`. */
export function formatShare(values, predicate) {
  return `${((100 * values.filter(predicate).length) / values.length).toFixed(2)}%`
}

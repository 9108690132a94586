/** Returns a function that calls `createValue` once per argument. The default `cache` takes objects only. */
export function memoize(createValue, cache = new WeakMap()) {
  return key => {
    if (!cache.has(key)) cache.set(key, createValue(key))
    return cache.get(key)
  }
}

import { useEffect, useState } from 'react'

/**
 * Returns `value` one frame late. Use it, not `useDeferredValue`, for the data of a FlashList: FlashList mutates its
 * layouts during render, so it throws when a scroll interrupts a deferred render that changes the row count.
 */
export function useNextFrameValue(value) {
  const [delayedValue, setDelayedValue] = useState(value)

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDelayedValue(value))
    return () => cancelAnimationFrame(frameId)
  }, [value])

  return delayedValue
}

import { useEffect, useState } from 'react'

/**
 * Returns `initialValue`, then `value` one frame late, so that a control is drawn before the rows that it changes.
 * `useDeferredValue` and transitions are unsafe for this: FlashList mutates its layouts during render, so it throws when
 * a scroll interrupts a render that changes the row count.
 */
export function useNextFrameValue(value, initialValue = value) {
  const [delayedValue, setDelayedValue] = useState(initialValue)

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDelayedValue(value))
    return () => cancelAnimationFrame(frameId)
  }, [value])

  return delayedValue
}

import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Announces `message` to the screen reader once it has been unchanged for `delayMs`. A null message is silent. */
export function useAnnouncement(message, delayMs = 0) {
  useEffect(() => {
    if (!message) return
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), delayMs)
    return () => clearTimeout(timer)
  }, [message, delayMs])
}

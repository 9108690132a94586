import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Long enough that an announcement does not interrupt typing, or the name of the control just pressed. */
export const ANNOUNCEMENT_DELAY_MS = 800

/** Announces `message` to the screen reader once it has been unchanged for `delayMs`. A null message is silent. */
export function useAnnouncement(message, delayMs = 0) {
  useEffect(() => {
    if (!message) return
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), delayMs)
    return () => clearTimeout(timer)
  }, [message, delayMs])
}

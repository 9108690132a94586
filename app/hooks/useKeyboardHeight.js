import { useEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'

// Android emits no "will" events.
const [SHOW_EVENT, HIDE_EVENT] =
  Platform.OS === 'ios' ? ['keyboardWillShow', 'keyboardWillHide'] : ['keyboardDidShow', 'keyboardDidHide']

/** Returns the height of the on-screen keyboard, or 0 while it is closed. */
export function useKeyboardHeight() {
  const [keyboardHeight, setKeyboardHeight] = useState(0)

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, event => setKeyboardHeight(event.endCoordinates.height)),
      Keyboard.addListener(HIDE_EVENT, () => setKeyboardHeight(0)),
    ]
    return () => subscriptions.forEach(subscription => subscription.remove())
  }, [])

  return keyboardHeight
}

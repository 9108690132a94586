import { useLayoutEffect, useRef } from 'react'
import { View } from 'react-native'

/**
 * A FlashList cell that reports a layout event to its current handler, and to none once it is unmounted. The event can
 * arrive after the list has shrunk, and FlashList's handler for a removed index throws (Shopify/flash-list#2291).
 */
export function ListCell({ index, onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null)

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout
    return () => {
      onLayoutRef.current = null
    }
  }, [onLayout])

  return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />
}

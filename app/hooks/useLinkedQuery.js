import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'

/**
 * Calls `onQuery(query)` once for the `q` parameter of the deep link that mounted this screen.
 * Returns true if the link had no query, which is how controls and shortcuts ask for the keyboard.
 */
export function useLinkedQuery(onQuery) {
  const navigation = useNavigation()
  const linkedQuery = useRoute().params?.linkedQuery
  const [shouldFocusField] = useState(linkedQuery === '')
  const handleQuery = useEffectEvent(onQuery)

  useEffect(() => {
    if (linkedQuery === undefined) return
    handleQuery(linkedQuery)
    // A change between the phone and tablet layouts remounts the screen, and must not apply the link again.
    navigation.setParams({ linkedQuery: undefined })
  }, [linkedQuery, navigation])

  return shouldFocusField
}

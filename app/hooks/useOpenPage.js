import { CommonActions, useNavigation, useRoute } from '@react-navigation/native'
import { useCallback } from 'react'
import { Keyboard } from 'react-native'

/**
 * Returns `openPage(screenName, params)`, which opens a page directly above the calling screen. It replaces any pages
 * already there, so a tablet's list pane swaps the detail pane and a double tap opens one page.
 */
export function useOpenPage() {
  const navigation = useNavigation()
  const routeKey = useRoute().key

  return useCallback(
    (screenName, params) => {
      Keyboard.dismiss()
      navigation.dispatch(state => {
        const callerIndex = state.routes.findIndex(route => route.key === routeKey)
        const routes = [...state.routes.slice(0, callerIndex + 1), { name: screenName, params }]
        return CommonActions.reset({ ...state, routes, index: callerIndex + 1 })
      })
    },
    [navigation, routeKey],
  )
}

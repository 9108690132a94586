import { useNavigationContainerRef } from '@react-navigation/native'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ErrorBoundary } from '../components/core/ErrorBoundary'
import { ToastHost } from '../components/core/ToastHost'
import { useStores } from '../context/StoreContext'
import { createStylesHook } from '../style/createStylesHook'
import { AppNavigator } from './AppNavigator'
import { openInitialLink, subscribeToLinks } from './deepLinkRoutes'

/**
 * The navigator with its links, error boundary and toasts. Links are handled outside the boundary, so recovery from
 * an error does not open the launch link again.
 */
export function AppShell() {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { search, systemIntegration } = useStores()
  const navigationRef = useNavigationContainerRef()
  const [isNavigationReady, setIsNavigationReady] = useState(false)

  useEffect(() => {
    if (!isNavigationReady) return
    const unsubscribe = subscribeToLinks(navigationRef, systemIntegration)
    openInitialLink(navigationRef, systemIntegration).finally(SplashScreen.hide)
    return unsubscribe
  }, [isNavigationReady, navigationRef, systemIntegration])

  return (
    <View style={[styles.shell, { borderLeftWidth: insets.left, borderRightWidth: insets.right }]}>
      <ErrorBoundary onError={SplashScreen.hide} onReset={search.resetSearch}>
        <AppNavigator navigationRef={navigationRef} onReady={() => setIsNavigationReady(true)} />
      </ErrorBoundary>
      <ToastHost />
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  // The borders are the side insets. They continue the colours of the rail and of the screen.
  shell: {
    flex: 1,
    borderLeftColor: colors.surface,
    borderRightColor: colors.background,
    backgroundColor: colors.background,
  },
}))

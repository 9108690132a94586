import { useNavigationContainerRef } from '@react-navigation/native'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { SafeAreaView } from 'react-native-safe-area-context'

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
    <SafeAreaView edges={['left', 'right']} style={styles.shell}>
      <ErrorBoundary onError={SplashScreen.hide} onReset={search.resetSearch}>
        <AppNavigator navigationRef={navigationRef} onReady={() => setIsNavigationReady(true)} />
      </ErrorBoundary>
      <ToastHost />
    </SafeAreaView>
  )
}

const useStyles = createStylesHook(colors => ({
  // The side insets continue the colour of the rail.
  shell: { flex: 1, backgroundColor: colors.surface },
}))

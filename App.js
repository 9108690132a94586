import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { LayoutProvider } from './app/context/LayoutContext'
import { StoreContext } from './app/context/StoreContext'
import { ThemeProvider } from './app/context/ThemeContext'
import { dataset as bundledDataset } from './app/dataset'
import { useRootStore } from './app/hooks/useRootStore'
import { AppShell } from './app/navigation/AppShell'
import { FONT_ASSETS } from './app/style/fonts'

// The splash screen stays until the settings have loaded, so the first frame has the right theme and language.
SplashScreen.preventAutoHideAsync()

/** `services` is `{ storage, pinSync, tipStore, localModel, systemIntegration }`. */
export function App({ services, dataset = bundledDataset }) {
  const rootStore = useRootStore(dataset, services)
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  if (!rootStore || !(areFontsLoaded || fontError)) return null

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreContext value={rootStore}>
          <ThemeProvider>
            <LayoutProvider>
              <AppShell />
            </LayoutProvider>
          </ThemeProvider>
        </StoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

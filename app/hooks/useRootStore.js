import { useLocales } from 'expo-localization'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import { resolveDeviceLanguage } from '../domain/language/languages'
import { RootStore } from '../store/RootStore'

/** Creates the `RootStore` and connects it to the app's life cycle. Returns null until its records have loaded. */
export function useRootStore(dataset, services) {
  const deviceLang = resolveDeviceLanguage(useLocales())
  const [rootStore] = useState(() => new RootStore({ dataset, services, deviceLang }))
  const [isLoaded, setIsLoaded] = useState(false)

  useEffect(() => {
    rootStore.load().then(() => setIsLoaded(true))
  }, [rootStore])

  useEffect(() => rootStore.settings.setDeviceLang(deviceLang), [rootStore, deviceLang])

  useEffect(() => {
    if (!isLoaded) return
    const stopBackgroundWork = rootStore.startBackgroundWork()
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') rootStore.pinSync.syncPins()
    })
    return () => {
      subscription.remove()
      stopBackgroundWork()
    }
  }, [rootStore, isLoaded])

  return isLoaded ? rootStore : null
}

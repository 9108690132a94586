import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { Appearance } from 'react-native'

import { encodeWidgetSnapshot } from '../domain/system/encodeWidgetSnapshot'

/** The `systemIntegration` service. `systemSearchModule` and `appShortcutsModule` are null on Android. */
export class SystemIntegrationAdapter {
  #widgetModule
  #routesModule
  #systemSearchModule
  #appShortcutsModule

  constructor({ widgetModule, routesModule, systemSearchModule, appShortcutsModule }) {
    this.#widgetModule = widgetModule
    this.#routesModule = routesModule
    this.#systemSearchModule = systemSearchModule
    this.#appShortcutsModule = appShortcutsModule
  }

  async updateWidget(snapshot) {
    const snapshotJson = encodeWidgetSnapshot(snapshot, MaterialCommunityIcons.glyphMap)
    await this.#widgetModule.saveSnapshot(snapshotJson)
  }

  async indexItems(searchEntries) {
    await this.#systemSearchModule?.indexEntries(JSON.stringify(searchEntries))
    // Siri reads the item names from the entries that the previous call saved.
    await this.#appShortcutsModule?.updateParameters()
  }

  async consumePendingRoute() {
    return (await this.#routesModule.consumePendingRoute()) ?? null
  }

  subscribeToRoutes(listener) {
    const subscription = this.#routesModule.addListener('onPendingRoute', () => listener())
    return () => subscription.remove()
  }

  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance)
  }
}

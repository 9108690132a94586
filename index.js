import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'

import { App } from './App'
import { LocalModelAdapter } from './app/platform/LocalModelAdapter'
import { PinSyncAdapter } from './app/platform/PinSyncAdapter'
import { SystemIntegrationAdapter } from './app/platform/SystemIntegrationAdapter'
import { TipStoreAdapter } from './app/platform/TipStoreAdapter'
import { localModelModule } from './modules/local-model'
import { pinSyncModule } from './modules/pin-sync'
import { appShortcutsModule, routesModule, systemSearchModule, widgetModule } from './modules/system-integration'
import { tipStoreModule } from './modules/tip-store'

const services = {
  storage: AsyncStorage,
  pinSync: new PinSyncAdapter({ pinSyncModule }),
  tipStore: new TipStoreAdapter({ tipStoreModule }),
  localModel: new LocalModelAdapter({ localModelModule }),
  systemIntegration: new SystemIntegrationAdapter({
    widgetModule,
    routesModule,
    systemSearchModule,
    appShortcutsModule,
  }),
}

registerRootComponent(() => <App services={services} />)

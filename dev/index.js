import AsyncStorage from '@react-native-async-storage/async-storage'
import { isRunningInExpoGo, registerRootComponent } from 'expo'
import { Platform } from 'react-native'

import { App } from '../App'
import { FakeLocalModel } from '../test/fakes/FakeLocalModel'
import { FakePinSync } from '../test/fakes/FakePinSync'
import { FakeSystemIntegration } from '../test/fakes/FakeSystemIntegration'
import { getPreviewDataset } from './browser/getPreviewDataset'
import { setUpBrowserPreview } from './browser/setUpBrowserPreview'
import { FakeTipStore } from './FakeTipStore'
import { registerScenarioMenu } from './registerScenarioMenu'

/** The fakes that have a `scenario` to switch. */
const switchableFakes = { pinSync: new FakePinSync(), tipStore: new FakeTipStore(), localModel: new FakeLocalModel() }
const services = { ...switchableFakes, storage: AsyncStorage, systemIntegration: new FakeSystemIntegration() }
const dataset = Platform.OS === 'web' ? getPreviewDataset() : undefined

if (Platform.OS === 'web') setUpBrowserPreview(switchableFakes, services.systemIntegration)
else if (!isRunningInExpoGo()) registerScenarioMenu(switchableFakes)

registerRootComponent(() => <App services={services} dataset={dataset} />)

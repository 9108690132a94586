import { createCatalog } from '../domain/catalog/catalog'
import { AskStore } from './AskStore'
import { CombineStore } from './CombineStore'
import { ListOrderStore } from './ListOrderStore'
import { PinStore } from './PinStore'
import { PinSyncStore } from './PinSyncStore'
import { PlanStore } from './PlanStore'
import { PuzzleStore } from './PuzzleStore'
import { RecordStorage } from './RecordStorage'
import { SearchStore } from './SearchStore'
import { SettingsStore } from './SettingsStore'
import { startSystemUpdates } from './systemUpdates'
import { startTableBuilding } from './tableBuilding'
import { TipsStore } from './TipsStore'
import { ToastStore } from './ToastStore'

const SAVE_ERROR_MESSAGE = 'Couldn’t save that change. Check that your device has free space.'

/** Creates every store and passes each its dependencies. */
export class RootStore {
  constructor({ dataset, services, deviceLang }) {
    const { datasetVersion } = dataset.manifest
    const catalog = createCatalog(dataset)
    const toast = new ToastStore()
    const records = new RecordStorage({ storage: services.storage, onSaveError: () => toast.show(SAVE_ERROR_MESSAGE) })
    const settings = new SettingsStore({ records, datasetVersion, deviceLang })
    const pins = new PinStore({ catalog, datasetVersion, records })

    this.dataset = dataset
    this.catalog = catalog
    this.records = records
    this.systemIntegration = services.systemIntegration
    this.toast = toast
    this.settings = settings
    this.pins = pins
    this.pinSync = new PinSyncStore({ pins, pinSync: services.pinSync })
    this.listOrder = new ListOrderStore({ pins })
    this.search = new SearchStore({ catalog, settings, listOrder: this.listOrder })
    this.ask = new AskStore({ records, search: this.search, localModel: services.localModel })
    this.plan = new PlanStore({ catalog, records })
    this.combine = new CombineStore({ catalog })
    this.puzzles = new PuzzleStore()
    this.tips = new TipsStore({ records, toast, tipStore: services.tipStore })
  }

  /** Loads the stored records. It never rejects: an unreadable record loads as its default. */
  async load() {
    await Promise.all([this.settings, this.pins, this.ask, this.plan, this.tips].map(store => store.load()))
    this.listOrder.applyPinOrder()
  }

  /** Starts the work that runs after `load` for as long as the app is mounted. Returns a function that stops it. */
  startBackgroundWork() {
    const disposers = [
      this.pinSync.startSync(),
      this.listOrder.startUpdates(),
      this.tips.subscribeToPurchases(),
      startSystemUpdates(this),
      startTableBuilding(this.search),
    ]
    return () => disposers.forEach(dispose => dispose())
  }
}

import { Appearance } from 'react-native'

import { createWidgetSnapshot } from '../../app/domain/system/widgetSnapshot'
import { encodeWidgetSnapshot } from '../../app/domain/system/encodeWidgetSnapshot'
import { createSearchEntry } from '../../app/domain/system/searchEntries'
import { SystemIntegrationAdapter } from '../../app/platform/SystemIntegrationAdapter'
import { GLYPH_MAP } from '../../scripts/dataset/icons'
import { FakeSystemIntegration } from '../fakes/FakeSystemIntegration'
import { FakeRoutesModule } from '../fakes/nativeModules'
import { catalog } from '../support/catalog'

const ITEM_URL = 'starladle://item/chlorine'
const snapshot = createWidgetSnapshot(catalog, [catalog.recipesById.get('crafting-warp-cell')], 'en')
const searchEntries = [createSearchEntry(catalog, catalog.itemsById.get('chlorine'), 'en')]

function setUpFake() {
  const service = new FakeSystemIntegration()
  return { service, deliverRoute: url => service.deliverRoute(url) }
}

function setUpAdapter(moduleOverrides) {
  const modules = {
    widgetModule: { saveSnapshot: jest.fn() },
    routesModule: new FakeRoutesModule(),
    systemSearchModule: { indexEntries: jest.fn() },
    appShortcutsModule: { updateParameters: jest.fn() },
    ...moduleOverrides,
  }
  const deliverRoute = url => modules.routesModule.deliverRoute(url)
  return { service: new SystemIntegrationAdapter(modules), deliverRoute, ...modules }
}

describe.each([
  ['fake', setUpFake],
  ['adapter with the iOS modules', () => setUpAdapter()],
  ['adapter with the Android modules', () => setUpAdapter({ systemSearchModule: null, appShortcutsModule: null })],
])('systemIntegration contract: %s', (name, setUpService) => {
  test('updateWidget resolves', async () => {
    await expect(setUpService().service.updateWidget(snapshot)).resolves.toBeUndefined()
  })

  test('indexItems resolves', async () => {
    await expect(setUpService().service.indexItems(searchEntries)).resolves.toBeUndefined()
  })

  test('the pending route is null at first', async () => {
    expect(await setUpService().service.consumePendingRoute()).toBeNull()
  })

  test('a route that arrives before any subscription is consumed once', async () => {
    const { service, deliverRoute } = setUpService()
    deliverRoute(ITEM_URL)
    expect([await service.consumePendingRoute(), await service.consumePendingRoute()]).toEqual([ITEM_URL, null])
  })

  test('a route notifies a listener until it unsubscribes', () => {
    const { service, deliverRoute } = setUpService()
    const listener = jest.fn()
    const unsubscribe = service.subscribeToRoutes(listener)
    deliverRoute(ITEM_URL)
    unsubscribe()
    deliverRoute(ITEM_URL)
    expect(listener.mock.calls).toEqual([[]])
  })
})

describe('SystemIntegrationAdapter', () => {
  afterEach(() => jest.restoreAllMocks())

  test('saves the snapshot with the glyphs of the icon font', async () => {
    const { service, widgetModule } = setUpAdapter()
    await service.updateWidget(snapshot)
    expect(widgetModule.saveSnapshot).toHaveBeenCalledWith(encodeWidgetSnapshot(snapshot, GLYPH_MAP))
  })

  test('passes the search entries as JSON', async () => {
    const { service, systemSearchModule } = setUpAdapter()
    await service.indexItems(searchEntries)
    expect(systemSearchModule.indexEntries).toHaveBeenCalledWith(JSON.stringify(searchEntries))
  })

  test('updates the Siri phrases after the entries are saved', async () => {
    const { service, systemSearchModule, appShortcutsModule } = setUpAdapter()
    systemSearchModule.indexEntries.mockReturnValue(new Promise(resolve => setTimeout(resolve, 100)))
    service.indexItems(searchEntries)
    await jest.advanceTimersByTimeAsync(99)
    expect(appShortcutsModule.updateParameters).not.toHaveBeenCalled()
    await jest.advanceTimersByTimeAsync(1)
    expect(appShortcutsModule.updateParameters).toHaveBeenCalledTimes(1)
  })

  test('indexItems rejects if the system refuses the entries', async () => {
    const { service, systemSearchModule } = setUpAdapter()
    systemSearchModule.indexEntries.mockRejectedValue(new Error('CSIndexError'))
    await expect(service.indexItems(searchEntries)).rejects.toThrow('CSIndexError')
  })

  test.each([
    ['system', 'unspecified'],
    ['light', 'light'],
    ['dark', 'dark'],
  ])('the %s appearance sets the %s colour scheme', (appearance, colorScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {})
    setUpAdapter().service.setAppearance(appearance)
    expect(setColorScheme.mock.calls).toEqual([[colorScheme]])
  })
})

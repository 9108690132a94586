import { PinSyncAdapter } from '../../app/platform/PinSyncAdapter'
import { FakePinSync } from '../fakes/FakePinSync'
import { FakePinSyncModule } from '../fakes/nativeModules'
import { catalog } from '../support/catalog'
import { createTestPin } from '../support/pins'

const firstPin = createTestPin('refiner-1')
const secondPin = createTestPin('refiner-2')
const secondTombstone = { ...secondPin, deleted: true }

function setUpFake() {
  const pinSync = new FakePinSync()
  return { pinSync, receivePins: pins => pinSync.account.writePins(pins) }
}

function setUpAdapter() {
  const pinSyncModule = new FakePinSyncModule()
  const receivePins = pins => pinSyncModule.receivePins(pins)
  return { pinSync: new PinSyncAdapter({ pinSyncModule }), receivePins, pinSyncModule }
}

describe.each([
  ['fake', setUpFake],
  ['adapter', setUpAdapter],
])('pinSync contract: %s', (name, setUpService) => {
  test('an empty store pulls no pins', async () => {
    expect(await setUpService().pinSync.pull()).toEqual([])
  })

  test('a pull returns the pushed pins and tombstones', async () => {
    const { pinSync } = setUpService()
    await pinSync.push([firstPin, secondTombstone])
    expect(await pinSync.pull()).toEqual([firstPin, secondTombstone])
  })

  test('a field from a later release is kept', async () => {
    const { pinSync } = setUpService()
    await pinSync.push([{ ...firstPin, note: 'base' }])
    expect(await pinSync.pull()).toEqual([{ ...firstPin, note: 'base' }])
  })

  test('a push removes the pulled records that it omits', async () => {
    const { pinSync, receivePins } = setUpService()
    receivePins([firstPin, secondTombstone])
    await pinSync.pull()
    await pinSync.push([firstPin])
    expect(await pinSync.pull()).toEqual([firstPin])
  })

  test('a remote change notifies a listener until it unsubscribes', () => {
    const { pinSync, receivePins } = setUpService()
    const listener = jest.fn()
    const unsubscribe = pinSync.subscribeToChanges(listener)
    receivePins([firstPin])
    unsubscribe()
    receivePins([secondPin])
    expect(listener.mock.calls).toEqual([[]])
  })

  test('a push does not notify the device that made it', async () => {
    const { pinSync } = setUpService()
    const listener = jest.fn()
    pinSync.subscribeToChanges(listener)
    await pinSync.push([firstPin])
    expect(listener).not.toHaveBeenCalled()
  })

  test('getSyncMode is synchronous', () => {
    expect(setUpService().pinSync.getSyncMode()).toBe('live')
  })
})

describe('PinSyncAdapter', () => {
  test('writes only the pins that changed since the pull', async () => {
    const { pinSync, receivePins, pinSyncModule } = setUpAdapter()
    receivePins([firstPin, secondPin])
    await pinSync.pull()
    await pinSync.push([firstPin, secondTombstone])
    expect(pinSyncModule.writtenKeys).toEqual(['pin.refiner-2'])
  })

  test('a different field order is not a change', async () => {
    const { pinSync, receivePins, pinSyncModule } = setUpAdapter()
    receivePins([Object.fromEntries(Object.entries(firstPin).reverse())])
    await pinSync.pull()
    await pinSync.push([firstPin])
    expect(pinSyncModule.writtenKeys).toEqual([])
  })

  test('a pin that arrives between pull and push survives', async () => {
    const { pinSync, receivePins } = setUpAdapter()
    await pinSync.pull()
    receivePins([secondPin])
    await pinSync.push([firstPin])
    expect(await pinSync.pull()).toEqual([secondPin, firstPin])
  })

  test('an edit that arrives between pull and push survives', async () => {
    const { pinSync, receivePins } = setUpAdapter()
    receivePins([secondPin])
    await pinSync.pull()
    receivePins([secondTombstone])
    await pinSync.push([firstPin, secondPin])
    expect(await pinSync.pull()).toEqual([secondTombstone, firstPin])
  })

  describe.each([
    ['text that is not JSON', 'pin.refiner-2', '{"recipeId":'],
    ['JSON null', 'pin.refiner-2', 'null'],
    ['a pin without its fields', 'pin.refiner-2', '{"recipeId":"refiner-2"}'],
    ['a pin under the key of another recipe', 'pin.refiner-3', JSON.stringify(secondPin)],
    ['a pin whose key cannot be written', 'pin.é', JSON.stringify(createTestPin('é'))],
  ])('with %s in the store', (description, key, text) => {
    test('a pull returns the other pins', async () => {
      const { pinSync, receivePins, pinSyncModule } = setUpAdapter()
      pinSyncModule.textByKey[key] = text
      receivePins([firstPin])
      expect(await pinSync.pull()).toEqual([firstPin])
    })

    test('a push leaves that record unchanged', async () => {
      const { pinSync, pinSyncModule } = setUpAdapter()
      pinSyncModule.textByKey[key] = text
      await pinSync.pull()
      await pinSync.push([firstPin])
      expect(pinSyncModule.textByKey[key]).toBe(text)
    })
  })

  test('rejects a key of more than 64 bytes before any write', async () => {
    const { pinSync, pinSyncModule } = setUpAdapter()
    await expect(pinSync.push([firstPin, createTestPin('x'.repeat(61))])).rejects.toThrow(RangeError)
    expect(pinSyncModule.writtenKeys).toEqual([])
  })

  test('a pin for every recipe fits the iCloud limits of 1024 keys and 1 MB', async () => {
    const { pinSync, pinSyncModule } = setUpAdapter()
    await pinSync.push(catalog.recipes.map(recipe => ({ ...createTestPin(recipe.id), datasetVersion: '2027.01.08' })))
    expect(pinSyncModule.writtenKeys.length).toBeLessThanOrEqual(1024)
    expect(JSON.stringify(pinSyncModule.textByKey).length).toBeLessThan(1_000_000)
  })
})

import { autorun } from 'mobx'

import { createDevice, createTestPin, launchDevice, NOW_MS } from '../support/pins'

async function launchDeviceWithPins(recipeIds) {
  const device = await launchDevice()
  recipeIds.forEach(device.pins.pinRecipe)
  await jest.advanceTimersByTimeAsync(0)
  return device
}

test('pins survive a restart in order', async () => {
  const device = await launchDeviceWithPins(['refiner-2', 'refiner-1'])

  expect((await launchDevice(device)).pins.recipeIds).toEqual(['refiner-2', 'refiner-1'])
})

test('a pin made before storage has loaded is saved with the stored pins', async () => {
  const device = createDevice(await launchDeviceWithPins(['refiner-1']))

  device.pins.pinRecipe('refiner-2')
  await jest.advanceTimersByTimeAsync(0)
  await device.pins.load()
  await jest.advanceTimersByTimeAsync(0)

  expect((await launchDevice(device)).pins.recipeIds).toEqual(['refiner-1', 'refiner-2'])
})

test('a recipe pinned again goes to the end', async () => {
  const { pins } = await launchDeviceWithPins(['refiner-1', 'refiner-2'])

  pins.unpinRecipe('refiner-1')
  pins.pinRecipe('refiner-1')

  expect(pins.recipeIds).toEqual(['refiner-2', 'refiner-1'])
})

test('the index of a move counts only the pins of the same station', async () => {
  const { pins } = await launchDeviceWithPins(['crafting-glass', 'refiner-1', 'refiner-2'])

  pins.moveRecipe('refiner-1', 1)

  expect(pins.sections[0].recipes.map(recipe => recipe.id)).toEqual(['refiner-2', 'refiner-1'])
})

test('a device whose clock is behind can unpin', async () => {
  const { pins } = await launchDevice()
  const remotePins = [createTestPin('refiner-1', { updatedAtMs: NOW_MS + 3_600_000 })]
  pins.applyRemotePins(remotePins)

  pins.unpinRecipe('refiner-1')
  pins.applyRemotePins(remotePins)

  expect(pins.isPinned('refiner-1')).toBe(false)
})

test('a pin change and its sync do not notify the observers of other recipes', async () => {
  const { pins, syncStore } = await launchDeviceWithPins(['refiner-2'])
  const readOtherPins = jest.fn(() => [pins.isPinned('refiner-2'), pins.isPinned('refiner-3')])
  autorun(readOtherPins)

  pins.pinRecipe('refiner-1')
  await syncStore.syncPins()
  await syncStore.syncPins()

  expect(readOtherPins).toHaveBeenCalledTimes(1)
})

import { createPinRecords } from '../../preview/pinRecords.mjs'
import { dragFinger, tapByRole } from '../../preview/touch.mjs'

const records = {
  pins: createPinRecords(['refiner-125', 'refiner-52', 'crafting-warp-cell', 'crafting-stasis-device', 'cooking-65']),
}

/** The Pinned tab mounts its rows in a background render. */
const waitForPins = page => page.getByRole('heading', { name: 'Refiner' }).waitFor()

async function revealPinAction(page) {
  const row = page.getByRole('button', { name: / ×5 from / }).first()
  await row.evaluate(element => element.scrollIntoView({ block: 'center' }))
  await dragFinger(row, { x: -100 })
}

export const scenes = [
  { name: 'pinned-empty', path: '/pinned' },
  { name: 'pinned', path: '/pinned', records, prepare: waitForPins },
  { name: 'pins-in-search', records },
  { name: 'pin-swipe', path: '/search?q=chlorine', records, prepare: revealPinAction },
  {
    name: 'pin-undo',
    path: '/recipe/refiner-125',
    records,
    prepare: page => tapByRole(page, 'button', 'Unpin recipe'),
  },
]

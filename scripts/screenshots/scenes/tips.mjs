import { openMorePage, tapByRole } from '../../preview/touch.mjs'

const openTipPage = page => openMorePage(page, 'Settings', 'Tip')

async function buyTip(page) {
  await openTipPage(page)
  await tapByRole(page, 'button', /^Medium tip/)
}

export const scenes = [
  { name: 'tips', prepare: openTipPage },
  { name: 'tips-loading', path: '/?tipStore=hanging', prepare: openTipPage },
  { name: 'tips-unavailable', path: '/?tipStore=unavailable', prepare: openTipPage },
  { name: 'tips-in-progress', path: '/?tipStore=hangingPurchase', prepare: buyTip },
  ...['purchased', 'pending', 'cancelled', 'failed'].map(scenario => ({
    name: `tips-${scenario}`,
    path: `/?tipStore=${scenario}`,
    prepare: buyTip,
  })),
]

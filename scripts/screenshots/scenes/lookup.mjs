import { openMorePage, tapByRole } from '../../preview/touch.mjs'

const fillBatches = (page, text) => page.getByRole('textbox', { name: 'Batches' }).fill(text)
const openChlorine = page => tapByRole(page, 'button', /205 units/)
const expandOptions = page => tapByRole(page, 'button', /Any of:/)

async function openSyncError(page) {
  await openMorePage(page, 'Settings')
  await page.getByText('The last sync didn’t finish').evaluate(element => element.scrollIntoView({ block: 'center' }))
}

export const scenes = [
  { name: 'search-all-items' },
  { name: 'search-results', path: '/search?q=chlorine' },
  { name: 'search-many-items', path: '/search?q=carbon' },
  { name: 'search-closest', path: '/search?q=cromatic' },
  { name: 'search-no-match', path: '/search?q=zzqxzzqx' },
  { name: 'search-too-long', path: `/search?q=${'chlorine'.repeat(20)}` },
  { name: 'search-cooking', prepare: page => tapByRole(page, 'button', /^Cooking$/) },
  { name: 'item', path: '/search?q=chlorine', prepare: openChlorine },
  { name: 'item-many-recipes', path: '/item/chromatic-metal' },
  { name: 'item-gathered', path: '/item/abyssal-crab' },
  { name: 'item-not-found', path: '/item/unknown' },
  { name: 'recipe-options', path: '/recipe/refiner-141', prepare: expandOptions },
  { name: 'recipe-many-options', path: '/recipe/cooking-913', prepare: expandOptions },
  { name: 'recipe-most-batches', path: '/recipe/refiner-54', prepare: page => fillBatches(page, '9999') },
  { name: 'recipe-largest-values', path: '/recipe/crafting-stasis-device', prepare: page => fillBatches(page, '9999') },
  { name: 'recipe-invalid-batches', path: '/recipe/crafting-stasis-device', prepare: page => fillBatches(page, '0') },
  { name: 'link-not-found', path: '/unknown' },
  { name: 'render-error', path: '/search?q=chlorine&corruptItem=chlorine', prepare: openChlorine, showsError: true },
  { name: 'more', prepare: page => openMorePage(page) },
  { name: 'settings', prepare: page => openMorePage(page, 'Settings') },
  { name: 'settings-sync-failed', path: '/?pinSync=offline', prepare: openSyncError },
  { name: 'settings-language', prepare: page => openMorePage(page, 'Settings', 'Item name language') },
]

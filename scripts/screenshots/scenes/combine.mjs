import { openMorePage, tapByRole } from '../../preview/touch.mjs'

const getField = page => page.getByRole('searchbox', { name: 'Add item' })
const combineOpenItem = page => tapByRole(page, 'button', 'Combine with…')

async function enterQuery(page, query) {
  await openMorePage(page, 'Combine')
  await getField(page).fill(query)
}

async function holdItems(page, ...names) {
  await openMorePage(page, 'Combine')
  for (const name of names) {
    await getField(page).fill(name)
    await tapByRole(page, 'checkbox')
    await page.getByRole('heading', { name: 'You hold' }).waitFor()
  }
}

async function searchForHeldItem(page) {
  await holdItems(page, 'carbon')
  await getField(page).fill('carb')
}

export const scenes = [
  { name: 'combine-empty', prepare: page => holdItems(page) },
  { name: 'combine-results', prepare: page => holdItems(page, 'salt', 'oxygen') },
  { name: 'combine-many-items', prepare: page => holdItems(page, 'runaway mould', 'gold', 'silver', 'fresh milk') },
  { name: 'combine-one-short', path: '/item/pie-case', prepare: combineOpenItem },
  { name: 'combine-two-short', path: '/item/quantum-processor', prepare: combineOpenItem },
  { name: 'combine-picker', prepare: searchForHeldItem },
  { name: 'combine-no-match', prepare: page => enterQuery(page, 'zzqxzzqx') },
]

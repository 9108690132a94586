import { openMorePage } from '../../preview/touch.mjs'

async function showCredits(page) {
  await openMorePage(page, 'Settings', 'About')
  await page.getByRole('heading', { name: 'Data', exact: true }).evaluate(heading => heading.scrollIntoView())
}

export const scenes = [
  { name: 'about', prepare: page => openMorePage(page, 'Settings', 'About') },
  { name: 'about-credits', prepare: showCredits },
]

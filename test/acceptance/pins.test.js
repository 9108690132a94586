import { REORDER_DELAY_MS } from '../../app/store/ListOrderStore'
import { FakePinSync, FakeSyncAccount } from '../fakes/FakePinSync'
import { SHORT_SWIPE, swipeRecipe } from '../support/gestures'
import { listRecipeRows, performRowAction } from '../support/queries'
import { advanceTime, enterText, openTab, pressButton, renderApp, renderApps } from '../support/renderApp'

const CHLORINE_ROW = 'Chlorine ×6 from 1 Chlorine and 2 Oxygen, Medium Refiner, 0.36 s'

describe('check 5: a refiner recipe pinned by a swipe', () => {
  async function pinBySwipe() {
    const app = await renderApp()
    await enterText('Search items', 'chlorine')
    await swipeRecipe('refiner-125', SHORT_SWIPE)
    await pressButton('Pin')
    await advanceTime(REORDER_DELAY_MS)
    await advanceTime()
    return app
  }

  test('is first under Refiner in Search', async () => {
    await pinBySwipe()

    expect(listRecipeRows()[0]).toBe(`${CHLORINE_ROW}, Pinned`)
  })

  test('is on the Pinned tab', async () => {
    await pinBySwipe()

    await openTab('Pinned')

    expect(listRecipeRows()).toEqual([CHLORINE_ROW])
  })

  test('is in the widget', async () => {
    const { services } = await pinBySwipe()

    expect(services.systemIntegration.widgetSnapshot.pins).toMatchObject([
      { url: 'starladle://recipe/refiner-125', outputName: 'Chlorine', inputs: ['1 Chlorine', '2 Oxygen'] },
    ])
  })
})

describe('check 6: with two devices on one account', () => {
  async function pinOnPhone() {
    const account = new FakeSyncAccount()
    const [phone, tablet] = await renderApps([
      { pinSync: new FakePinSync(account), url: 'starladle://recipe/refiner-125' },
      { pinSync: new FakePinSync(account), url: 'starladle://pinned' },
    ])
    await pressButton('Pin recipe', phone)
    return { phone, tablet }
  }

  test('a pin on the phone shows on the tablet', async () => {
    const { tablet } = await pinOnPhone()

    expect(listRecipeRows(tablet)).toEqual([CHLORINE_ROW])
  })

  test('an unpin on the tablet removes the pin on the phone', async () => {
    const { phone, tablet } = await pinOnPhone()

    await performRowAction(CHLORINE_ROW, 'togglePin', tablet)

    expect(phone.getByRole('button', { name: 'Pin recipe' })).toBeVisible()
  })
})

import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { MODEL_TIMEOUT_MS } from '../../app/store/AskStore'
import { FakeLocalModel } from '../fakes/FakeLocalModel'
import { listItemRows, listRecipeRows } from '../support/queries'
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  setWindow,
  TABLET_WINDOW,
} from '../support/renderApp'

const FIELD_LABEL = 'Your question'
const QUESTION = 'I need 5 Warp Cells'
const WARP_CELL_ROW = 'Warp Cell ×5 from 5 Antimatter Housing and 5 Antimatter, Crafting, 5 batches'
const WRITING_STATUS = 'Writing on this device…'
/** The fake model has streamed part of its text by this time. */
const MID_STREAM_MS = 1200

const getField = () => screen.getByLabelText(FIELD_LABEL)
const queryHeading = name => screen.queryByRole('heading', { name })

function renderAsk(question, scenario = 'unavailable', options = {}) {
  const localModel = Object.assign(new FakeLocalModel(), { scenario })
  return renderApp({ url: `starladle://ask?q=${encodeURIComponent(question)}`, localModel, ...options })
}

describe('field', () => {
  test('a link with no question focuses it', async () => {
    await renderAsk('')

    expect(getField()).toHaveProp('autoFocus', true)
  })

  test('the return key asks the question', async () => {
    await renderAsk('')
    await enterText(FIELD_LABEL, QUESTION)

    fireEvent(getField(), 'submitEditing')
    await advanceTime()

    expect(listRecipeRows()[0]).toBe(WARP_CELL_ROW)
  })

  test.each([
    [249, 0],
    [250, 1],
  ])('%i characters show %i counters', async (length, expectedCount) => {
    await renderAsk('')

    await enterText(FIELD_LABEL, 'x'.repeat(length))

    expect(screen.queryAllByText(`${length} of 300 characters`)).toHaveLength(expectedCount)
  })

  test('text over the limit is kept, with a message', async () => {
    await renderAsk('x'.repeat(301))

    expect(getField()).toHaveDisplayValue('x'.repeat(301))
    expect(screen.getByText('Shorten your question to 300 characters.')).toBeVisible()
  })

  test('the counter gives the excess of text over the limit', async () => {
    await renderAsk('x'.repeat(349))

    expect(screen.getByText('49 too many')).toBeVisible()
  })

  test('Clear returns to the examples', async () => {
    await renderAsk(QUESTION)

    await pressButton('Clear question')

    expect(getField()).toHaveDisplayValue('')
    expect(queryHeading('Try asking')).toBeVisible()
  })
})

describe('cookbook answer', () => {
  test('an example question is answered with one tap', async () => {
    await renderAsk('')

    await pressButton(QUESTION)

    expect(listRecipeRows()[0]).toBe(WARP_CELL_ROW)
  })

  test('a card opens its Recipe Page at the same batch count', async () => {
    await renderAsk(QUESTION)

    await pressButton(WARP_CELL_ROW)

    expect(screen.getByDisplayValue('5')).toBeVisible()
  })

  test('"Add to plan" adds the quantity in the question', async () => {
    await renderAsk(QUESTION)

    await pressButton('Add to plan')

    expect(screen.getByText(/^Added 5 Warp Cell/)).toBeVisible()
  })

  test('an item link opens its Item Page', async () => {
    await renderAsk(QUESTION)

    await pressByRole('link', 'Antimatter')

    expect(queryHeading('Antimatter')).toBeVisible()
  })

  test('a suggestion opens its Item Page', async () => {
    await renderAsk('zzqx')
    const [rowLabel] = listItemRows()

    await pressButton(rowLabel)

    expect(queryHeading(rowLabel.split(',')[0])).toBeVisible()
  })

  test('it survives a change to the tablet layout', async () => {
    await renderAsk(QUESTION)

    setWindow(TABLET_WINDOW)
    await advanceTime()

    expect(listRecipeRows()[0]).toBe(WARP_CELL_ROW)
  })
})

describe('model answer', () => {
  test('the cookbook answer is readable while the model streams', async () => {
    await renderAsk(QUESTION, 'streaming')

    await advanceTime(MID_STREAM_MS)

    expect(screen.getByText(/^Your best option/)).toBeVisible()
    expect(queryHeading('From the cookbook')).toBeVisible()
  })

  test('the complete answer replaces the cookbook answer and shows the cited recipes', async () => {
    const { services } = await renderAsk(QUESTION, 'streaming')
    services.localModel.text = 'Craft them [crafting-warp-cell].'

    await advanceTime(MODEL_TIMEOUT_MS)

    expect(queryHeading('Written on this device')).toBeVisible()
    expect(queryHeading('From the cookbook')).toBeNull()
    expect(listRecipeRows()).toEqual([WARP_CELL_ROW])
  })

  test('the screen reader hears the status, then only the complete answer', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear()
    const { services } = await renderAsk(QUESTION, 'streaming')
    services.localModel.text = 'Craft them from Antimatter [crafting-warp-cell].'

    await advanceTime(MODEL_TIMEOUT_MS)
    await advanceTime()

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      [WRITING_STATUS],
      ['Craft them from Antimatter.'],
    ])
  })

  test('Stop leaves the cookbook answer', async () => {
    await renderAsk(QUESTION, 'hanging')

    await pressButton('Stop writing')

    expect(screen.queryByText(WRITING_STATUS)).toBeNull()
    expect(listRecipeRows()[0]).toBe(WARP_CELL_ROW)
  })

  test('leaving the screen cancels the stream', async () => {
    await renderAsk(QUESTION, 'streaming')

    await openTab('More')
    await advanceTime(MODEL_TIMEOUT_MS)
    await openTab('Ask')

    expect(queryHeading('From the cookbook')).toBeVisible()
  })

  test('opening a card beside the answer on a tablet does not cancel the stream', async () => {
    await renderAsk(QUESTION, 'hanging', { window: TABLET_WINDOW })

    await pressButton(WARP_CELL_ROW)

    expect(screen.getByText(WRITING_STATUS)).toBeVisible()
  })

  test('a link that arrives while Ask is open is answered by the model', async () => {
    const { services } = await renderAsk(QUESTION, 'streaming')

    await act(async () => services.systemIntegration.deliverRoute('starladle://ask?q=bread'))
    await advanceTime(MODEL_TIMEOUT_MS)

    expect(screen.getByText(/^Your best option is 1 Bread/)).toBeVisible()
  })
})

describe('history', () => {
  test('a recent question reopens its answer', async () => {
    await renderAsk(QUESTION)
    await enterText(FIELD_LABEL, 'bread')
    await pressButton('Ask')

    await pressButton(QUESTION)

    expect(listRecipeRows()[0]).toBe(WARP_CELL_ROW)
  })

  test('Clear removes the recent questions', async () => {
    await renderAsk(QUESTION)

    await pressButton('Clear recent questions')

    expect(queryHeading('Recent questions')).toBeNull()
  })

  test('Undo restores the cleared questions', async () => {
    await renderAsk(QUESTION)
    await pressButton('Clear recent questions')

    await pressButton('Undo')

    expect(screen.getByRole('button', { name: QUESTION })).toBeVisible()
  })
})

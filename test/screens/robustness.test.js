import { act, fireEvent, screen } from '@testing-library/react-native'
import * as fc from 'fast-check'

import { junkText } from '../fixtures/junkText'
import { advanceTime, enterText, openMorePage, openTab, renderApp } from '../support/renderApp'

const TEXTS = [
  ...['__proto__', 'constructor', '[[salt]]', '(.*+?[\\', '%E0%A4%A', '🚀', '\ud83d', '9e99', '-1', '塩', ' '],
  // The first fits in a link, and the second does not.
  'salt 1 '.repeat(700),
  'salt 1 '.repeat(15_000),
  ...fc.sample(junkText, 15),
]
// A `%` or `#` reaches the screen only if it is encoded. `encodeURIComponent` rejects a lone surrogate.
const URL_SUFFIXES = [...TEXTS, ...TEXTS.filter(text => text.isWellFormed()).map(encodeURIComponent)]

// A crash would replace the field with the error state, and log an error that fails the test.
test.each([
  ['Search items', () => openTab('Search')],
  ['Your question', () => openTab('Ask')],
  ['Numbers on the terminal', () => openMorePage('Code solver')],
])('the field "%s" keeps arbitrary text without a crash', async (label, openScreen) => {
  await renderApp()
  await openScreen()

  for (const text of TEXTS) {
    await enterText(label, text)
    fireEvent(screen.getByLabelText(label), 'submitEditing')
    await advanceTime()
    expect(screen.getByLabelText(label)).toHaveProp('value', text)
  }
})

test.each(['', 'recipe/', 'item/', 'search?q=', 'ask?q=', 'pinned?'])(
  'starladle://%s opens with arbitrary text without a crash',
  async prefix => {
    const { systemIntegration } = (await renderApp()).services

    for (const suffix of URL_SUFFIXES) {
      await act(async () => systemIntegration.deliverRoute(`starladle://${prefix}${suffix}`))
      await advanceTime()
      expect(screen.getAllByRole('tab')).toHaveLength(5)
    }
  },
)

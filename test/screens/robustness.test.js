import { act, fireEvent, screen } from '@testing-library/react-native'
import * as fc from 'fast-check'

import { advanceTime, enterText, openMorePage, openTab, renderApp } from '../support/renderApp'

const FRAGMENTS = [
  'salt',
  '__proto__',
  'constructor',
  '[[salt]]',
  '(.*+?[\\',
  '%E0%A4%A',
  '🚀',
  '\ud83d',
  '9e99',
  '-1',
  '塩',
  ' ',
]
const arbitraryText = fc.string({
  unit: fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary', maxLength: 3 })),
})
const TEXTS = [...FRAGMENTS, ...fc.sample(arbitraryText, 15), 'salt 1 '.repeat(15_000)]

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

test.each(['', 'recipe/', 'item/', 'search?q=', 'ask?q='])(
  'starladle://%s opens with arbitrary text without a crash',
  async prefix => {
    const { systemIntegration } = (await renderApp()).services

    for (const text of TEXTS) {
      await act(async () => systemIntegration.deliverRoute(`starladle://${prefix}${text}`))
      await advanceTime()
      expect(screen.getAllByRole('tab')).toHaveLength(5)
    }
  },
)

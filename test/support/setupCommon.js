import * as fc from 'fast-check'
import { format } from 'node:util'

const PROPERTY_TEST_SEED = 824
/** Reanimated logs this for the sortable list, because Jest's ScrollView has no native view tag. */
const MISSING_VIEW_TAG_WARNING = 'animatedRef is not initialized in useScrollOffset'

fc.configureGlobal({ seed: PROPERTY_TEST_SEED })

// A console warning or error fails the test. A test that expects one replaces the method with `jest.spyOn`.
const consoleMessages = []
const recordConsoleMessage = (...values) => consoleMessages.push(format(...values))

beforeEach(() => {
  console.warn = recordConsoleMessage
  console.error = recordConsoleMessage
})

afterEach(() => {
  const messages = consoleMessages.splice(0).filter(message => !message.includes(MISSING_VIEW_TAG_WARNING))
  if (messages.length > 0) throw new Error(`unexpected console output:\n${messages.join('\n')}`)
})

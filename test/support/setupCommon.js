import * as fc from 'fast-check'
import { format } from 'node:util'

const PROPERTY_TEST_SEED = 824

fc.configureGlobal({ seed: PROPERTY_TEST_SEED })

// A console warning or error fails the test. A test that expects one replaces the method with `jest.spyOn`.
const consoleMessages = []
const recordConsoleMessage = (...values) => consoleMessages.push(format(...values))

beforeEach(() => {
  console.warn = recordConsoleMessage
  console.error = recordConsoleMessage
})

afterEach(() => {
  const messages = consoleMessages.splice(0)
  if (messages.length > 0) throw new Error(`unexpected console output:\n${messages.join('\n')}`)
})

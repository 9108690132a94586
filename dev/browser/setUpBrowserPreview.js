import { emulateFontScale } from './emulateFontScale'

// In the browser a covered screen has `display: none`. Its FlashList then measures 0 and mounts every row.
// An inactive tab only has a lower `z-index`, so its controls stay focusable. A phone detaches it.
const PREVIEW_STYLES = `
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
  [style*='z-index: -1'] > [aria-hidden='true'] { visibility: hidden; }
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
`

/** Paper's TextInput always requests the native animation driver, which a browser lacks. */
function ignoreNativeDriverWarning() {
  const logWarning = console.warn
  console.warn = (...values) => {
    if (!String(values[0]).startsWith('Animated: `useNativeDriver` is not supported')) logWarning(...values)
  }
}

/** A phone dismisses the keyboard on a drag. react-native-web does on any scroll, even one that a keystroke causes. */
function keepFocusWhileTyping() {
  let isTyping = false
  const stopTyping = () => (isTyping = false)
  window.addEventListener('input', () => (isTyping = true), true)
  window.addEventListener('pointerdown', stopTyping, true)
  window.addEventListener('keydown', event => event.key === 'Enter' && stopTyping(), true)

  const { blur } = HTMLElement.prototype
  HTMLElement.prototype.blur = function blurUnlessTyping() {
    if (!isTyping) blur.call(this)
  }
}

/**
 * Applies the page's address: its path is opened as a deep link, `?<service>=<scenario>` switches a fake, and
 * `?fontScale=3.1` emulates large text.
 */
export function setUpBrowserPreview(fakesByServiceName, systemIntegration) {
  const { pathname, search } = window.location
  const parameters = new URLSearchParams(search)

  ignoreNativeDriverWarning()
  keepFocusWhileTyping()
  document.head.append(Object.assign(document.createElement('style'), { textContent: PREVIEW_STYLES }))
  if (pathname !== '/') systemIntegration.deliverRoute(`starladle:/${pathname}${search}`)
  if (parameters.has('fontScale')) emulateFontScale(Number(parameters.get('fontScale')))
  for (const [serviceName, fake] of Object.entries(fakesByServiceName)) {
    fake.scenario = parameters.get(serviceName) ?? fake.scenario
  }
}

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

/**
 * Applies the page's address: its path is opened as a deep link, `?<service>=<scenario>` switches a fake, and
 * `?fontScale=3.1` emulates large text.
 */
export function setUpBrowserPreview(fakesByServiceName, systemIntegration) {
  const { pathname, search } = window.location
  const parameters = new URLSearchParams(search)

  ignoreNativeDriverWarning()
  document.head.append(Object.assign(document.createElement('style'), { textContent: PREVIEW_STYLES }))
  if (pathname !== '/') systemIntegration.deliverRoute(`starladle:/${pathname}${search}`)
  if (parameters.has('fontScale')) emulateFontScale(Number(parameters.get('fontScale')))
  for (const [serviceName, fake] of Object.entries(fakesByServiceName)) {
    fake.scenario = parameters.get(serviceName) ?? fake.scenario
  }
}

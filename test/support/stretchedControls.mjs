/** An empty control followed by hidden content, which is what `StretchedTouchable` renders. */
const STRETCHED_CONTROL_SELECTOR = '[aria-label]:empty:has(+ [aria-hidden="true"])'

const splitWords = text => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []

/** Runs in the page. */
function readControls(elements) {
  function listTexts(element) {
    // react-native-web gives each outermost Text a `dir` attribute.
    if (element.dir === 'auto') return [element.textContent]
    // Tiles and icons have their own `aria-hidden`.
    return [...element.children].filter(child => child.ariaHidden !== 'true').flatMap(listTexts)
  }
  return elements.map(element => ({ name: element.ariaLabel, texts: listTexts(element.nextElementSibling) }))
}

/** Returns `{ name, texts }` for each `StretchedTouchable`: its accessible name, and what it shows outside its tiles. */
export function listStretchedControls(page) {
  return page.locator(STRETCHED_CONTROL_SELECTOR).evaluateAll(readControls)
}

/** The title is the first text with a letter, and any quantity that is shown before it. */
export function startsWithTitle({ name, texts }) {
  const titleIndex = texts.findIndex(text => /\p{L}/u.test(text))
  return titleIndex >= 0 && name.startsWith(texts.slice(0, titleIndex + 1).join(' '))
}

export function hasAllVisibleWords({ name, texts }) {
  const nameWords = splitWords(name)
  return texts.flatMap(splitWords).every(word => nameWords.includes(word))
}

import { Dimensions } from 'react-native'

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] *'

/** Returns the scale limit of the nearest React component of `element` that sets one. Nested text inherits it. */
function findMaxFontScale(element) {
  // react-native-web drops both props, so they are read from React's fiber.
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'))
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier
  }
  return Infinity
}

/** Scales text as the system's text size setting does on a phone. It needs Chromium's mobile emulation. */
export function emulateFontScale(fontScale) {
  Dimensions.get('window').fontScale = fontScale
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale
  })

  function scaleText() {
    for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
      element.style.textSizeAdjust = `${100 * Math.min(fontScale, findMaxFontScale(element))}%`
    }
  }
  new MutationObserver(scaleText).observe(document.body, { childList: true, subtree: true })
}

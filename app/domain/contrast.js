const WHITE = '#ffffff'
const BLACK = '#000000'

// Relative luminance and contrast ratio as WCAG 2 defines them. Colours are "#rrggbb".
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

export function getContrastRatio(colorA, colorB) {
  const ratio = (getLuminance(colorA) + 0.05) / (getLuminance(colorB) + 0.05)
  return Math.max(ratio, 1 / ratio)
}

/** Returns white or black, whichever has more contrast on `backgroundColor`. */
export function getForegroundColor(backgroundColor) {
  return getContrastRatio(WHITE, backgroundColor) >= getContrastRatio(BLACK, backgroundColor) ? WHITE : BLACK
}

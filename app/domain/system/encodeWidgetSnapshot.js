const CORNER_MARK_ICON_KEY = 'star-four-points'

/** `text` is an element symbol, or a character of the icon font if `isGlyph` is true. */
function encodeTile({ color, foregroundColor, iconKey, symbol }, codePointsByIconKey) {
  const getGlyph = key => String.fromCodePoint(codePointsByIconKey[key])
  const isActivated = iconKey === 'symbol-activated'
  const isGlyph = iconKey !== 'symbol' && !isActivated
  return {
    color,
    foregroundColor,
    text: isGlyph ? getGlyph(iconKey) : symbol,
    isGlyph,
    cornerGlyph: isActivated ? getGlyph(CORNER_MARK_ICON_KEY) : null,
  }
}

/** Returns the JSON that WidgetSnapshot.swift and WidgetSnapshot.kt decode. */
export function encodeWidgetSnapshot(snapshot, codePointsByIconKey) {
  const pins = snapshot.pins.map(pin => ({ ...pin, tile: encodeTile(pin.tile, codePointsByIconKey) }))
  return JSON.stringify({ pins })
}

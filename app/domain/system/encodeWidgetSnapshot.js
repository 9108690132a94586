import { getItemIcon } from '../itemIcon'

/** `text` is an element symbol, or a character of the icon font if `isGlyph` is true. */
function encodeTile(tile, codePointsByIconKey) {
  const getGlyph = name => String.fromCodePoint(codePointsByIconKey[name])
  const { symbol, glyphName, cornerGlyphName } = getItemIcon(tile)
  return {
    color: tile.color,
    foregroundColor: tile.foregroundColor,
    text: symbol ?? getGlyph(glyphName),
    isGlyph: symbol === null,
    cornerGlyph: cornerGlyphName && getGlyph(cornerGlyphName),
  }
}

/** Returns the JSON that WidgetSnapshot.swift and WidgetSnapshot.kt decode. */
export function encodeWidgetSnapshot(snapshot, codePointsByIconKey) {
  const pins = snapshot.pins.map(pin => ({ ...pin, tile: encodeTile(pin.tile, codePointsByIconKey) }))
  return JSON.stringify({ pins })
}

/** The `iconKey` values that draw the item's `symbol`. Any other is the name of a MaterialCommunityIcons glyph. */
export const SYMBOL_ICON_KEYS = ['symbol', 'symbol-activated']

/** Returns what an item's tile draws: either `symbol` or `glyphName`, and `cornerGlyphName`. An unused one is null. */
export function getItemIcon({ iconKey, symbol }) {
  const hasSymbol = SYMBOL_ICON_KEYS.includes(iconKey)
  return {
    symbol: hasSymbol ? symbol : null,
    glyphName: hasSymbol ? null : iconKey,
    cornerGlyphName: iconKey === 'symbol-activated' ? 'star-four-points' : null,
  }
}

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

import { useLayout } from '../../context/LayoutContext'
import { useColors } from '../../context/ThemeContext'

const LARGE_TEXT_ICON_SCALE = 1.5

/** A glyph in a colour token. It is hidden from the screen reader: its control or adjacent text carries the label. */
export function Icon({ name, size = 20, color = 'textSecondary', ...glyphProps }) {
  const colors = useColors()
  const scaledSize = useLayout().isLargeText ? size * LARGE_TEXT_ICON_SCALE : size
  return <MaterialCommunityIcons aria-hidden name={name} size={scaledSize} color={colors[color]} {...glyphProps} />
}

import { Text as NativeText, StyleSheet } from 'react-native'

import { useColors } from '../../context/ThemeContext'
import { FONTS, TEXT_STYLES } from '../../style/tokens'

/** Titles start large, so they grow less than body text, as the system's own title styles do. */
const MAX_FONT_SCALES = { display: 1.75, title: 2.2, heading: 2.5 }

/** Returns the size at which `variant` is drawn under the system's `fontScale`. */
export function getScaledFontSize(variant, fontScale) {
  return TEXT_STYLES[variant].fontSize * Math.min(fontScale, MAX_FONT_SCALES[variant] ?? Infinity)
}

const CJK_LANG_CODES = ['ja', 'ko', 'zh-Hans', 'zh-Hant']

/** Returns the system font for a language that `fontFamily` has no glyphs for. Only the serif face has Cyrillic. */
function getFontOverride(fontFamily, langCode) {
  const lacksGlyphs = CJK_LANG_CODES.includes(langCode) || (langCode === 'ru' && fontFamily !== FONTS.serif)
  if (!lacksGlyphs) return null
  return fontFamily === FONTS.sansBold ? styles.systemBold : styles.system
}

/** `variant` is a key of `TEXT_STYLES`, `color` is a colour token, and `langCode` is the language of the text. */
export function Text({ variant = 'body', color = 'text', langCode, style, ...textProps }) {
  const colors = useColors()
  const textStyle = TEXT_STYLES[variant]

  return (
    <NativeText
      accessibilityLanguage={langCode}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[textStyle, getFontOverride(textStyle.fontFamily, langCode), { color: colors[color] }, style]}
      {...textProps}
    />
  )
}

/** Text that the screen reader lists as a heading. */
export function Heading({ variant = 'heading', ...textProps }) {
  return <Text role='heading' variant={variant} {...textProps} />
}

const styles = StyleSheet.create({
  system: { fontFamily: 'System' },
  systemBold: { fontFamily: 'System', fontWeight: '600' },
})

import { DefaultTheme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { COLORS, FONTS } from './tokens'

function createPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONTS.sans, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.background,
      surfaceVariant: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.divider,
      outlineVariant: colors.divider,
      error: colors.error,
    },
  }
}

function createNavigationTheme(colorScheme) {
  const { primary, background, surface, text, divider } = COLORS[colorScheme]
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { primary, background, text, card: surface, border: divider, notification: primary },
  }
}

export const PAPER_THEMES = {
  light: createPaperTheme(MD3LightTheme, COLORS.light),
  dark: createPaperTheme(MD3DarkTheme, COLORS.dark),
}

export const NAVIGATION_THEMES = { light: createNavigationTheme('light'), dark: createNavigationTheme('dark') }

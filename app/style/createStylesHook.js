import { StyleSheet } from 'react-native'

import { useAppColorScheme } from '../context/ThemeContext'
import { COLORS } from './tokens'

/** Returns a hook for the stylesheet of the current theme. `createStyles(colors)` runs once per theme. */
export function createStylesHook(createStyles) {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  }
  return function useStyles() {
    return stylesByScheme[useAppColorScheme()]
  }
}

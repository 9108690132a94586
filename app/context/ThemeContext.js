import { StatusBar } from 'expo-status-bar'
import { observer } from 'mobx-react-lite'
import { createContext, useContext } from 'react'
import { useColorScheme } from 'react-native'
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper'

import { PAPER_THEMES } from '../style/libraryThemes'
import { COLORS } from '../style/tokens'
import { useStores } from './StoreContext'

const ColorSchemeContext = createContext('light')

export const ThemeProvider = observer(function ThemeProvider({ children }) {
  const { appearance } = useStores().settings
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const colorScheme = appearance === 'system' ? systemScheme : appearance

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <PaperThemeProvider theme={PAPER_THEMES[colorScheme]}>{children}</PaperThemeProvider>
    </ColorSchemeContext>
  )
})

/** Returns `light` or `dark`: the appearance setting, resolved against the system's. */
export function useAppColorScheme() {
  return useContext(ColorSchemeContext)
}

export function useColors() {
  return COLORS[useAppColorScheme()]
}

// Each font is imported by its subpath: the package index would bundle every weight.
import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular'
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold'
import { EBGaramond_500Medium } from '@expo-google-fonts/eb-garamond/500Medium'
import { EBGaramond_700Bold } from '@expo-google-fonts/eb-garamond/700Bold'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

export const FONT_ASSETS = {
  AtkinsonHyperlegible_400Regular,
  AtkinsonHyperlegible_700Bold,
  EBGaramond_500Medium,
  EBGaramond_700Bold,
  ...MaterialCommunityIcons.font,
}

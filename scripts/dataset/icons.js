// The package's entry point imports React Native, which Node cannot load, so these scripts read its data files.
const ICON_SET_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons'

/** Maps each MaterialCommunityIcons name to its code point. */
const GLYPH_MAP = require(`${ICON_SET_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`)
const GLYPH_FONT_MODULE = `${ICON_SET_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`
const SYMBOL_FONT_MODULE = '@expo-google-fonts/eb-garamond/700Bold/EBGaramond_700Bold.ttf'

module.exports = { GLYPH_FONT_MODULE, GLYPH_MAP, SYMBOL_FONT_MODULE }

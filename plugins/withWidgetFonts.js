const { withDangerousMod } = require('expo/config-plugins')
const fs = require('node:fs')
const path = require('node:path')

const { GLYPH_FONT_MODULE, SYMBOL_FONT_MODULE } = require('../scripts/dataset/icons')

const TILE_FONT_MODULES = [SYMBOL_FONT_MODULE, GLYPH_FONT_MODULE]
// An Android launcher draws a widget's text with system fonts only.
const IOS_TEXT_FONT_MODULES = [
  '@expo-google-fonts/eb-garamond/500Medium/EBGaramond_500Medium.ttf',
  '@expo-google-fonts/atkinson-hyperlegible/400Regular/AtkinsonHyperlegible_400Regular.ttf',
  '@expo-google-fonts/atkinson-hyperlegible/700Bold/AtkinsonHyperlegible_700Bold.ttf',
]

function createCopyMod(fontModules, relativeDirectory) {
  return config => {
    const outputDirectory = path.join(config.modRequest.projectRoot, relativeDirectory)
    for (const fontModule of fontModules) {
      fs.cpSync(require.resolve(fontModule), path.join(outputDirectory, path.basename(fontModule)))
    }
    return config
  }
}

/** Copies the app's fonts to where the widgets can load them without JavaScript. */
module.exports = function withWidgetFonts(config) {
  const copyIosFonts = createCopyMod([...TILE_FONT_MODULES, ...IOS_TEXT_FONT_MODULES], 'targets/widget/fonts')
  const copyAndroidFonts = createCopyMod(TILE_FONT_MODULES, 'android/app/src/main/assets/widget')
  return withDangerousMod(withDangerousMod(config, ['ios', copyIosFonts]), ['android', copyAndroidFonts])
}

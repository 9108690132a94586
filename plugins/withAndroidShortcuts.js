const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

const withAndroidFile = require('./withAndroidFile')

const META_DATA_NAME = 'android.app.shortcuts'

function addMetaData(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults)
  const otherEntries = (activity['meta-data'] ?? []).filter(entry => entry.$['android:name'] !== META_DATA_NAME)
  const shortcutsEntry = { $: { 'android:name': META_DATA_NAME, 'android:resource': '@xml/shortcuts' } }
  activity['meta-data'] = [...otherEntries, shortcutsEntry]
  return config
}

/** Declares the static launcher shortcuts and the App Actions capabilities. */
module.exports = function withAndroidShortcuts(config) {
  const configWithMetaData = withAndroidManifest(config, addMetaData)
  return withAndroidFile(configWithMetaData, {
    templateName: 'shortcuts.xml',
    outputPath: 'main/res/xml/shortcuts.xml',
  })
}

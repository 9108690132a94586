const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

/** Limits Android's Auto Backup to the pins. The rules are resources of modules/pin-sync. */
module.exports = function withPinBackup(config) {
  return withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    application.$['android:fullBackupContent'] = '@xml/pin_backup_rules'
    application.$['android:dataExtractionRules'] = '@xml/pin_data_extraction_rules'
    return modConfig
  })
}

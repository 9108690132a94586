const withAndroidFile = require('./withAndroidFile')

/**
 * Removes the INTERNET permission from release builds, so the billing client's log uploader cannot connect.
 * Purchases go through the Play Store app. Debug builds keep the permission, because they load from Metro.
 */
module.exports = function withOfflineAndroidRelease(config) {
  return withAndroidFile(config, { templateName: 'releaseManifest.xml', outputPath: 'release/AndroidManifest.xml' })
}

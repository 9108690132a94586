const { withDangerousMod } = require('expo/config-plugins')
const fs = require('node:fs')
const path = require('node:path')

/** Writes plugins/android/`templateName` to android/app/src/`outputPath`, with `{{packageName}}` replaced. */
module.exports = function withAndroidFile(config, { templateName, outputPath }) {
  function writeFile(modConfig) {
    const template = fs.readFileSync(path.join(__dirname, 'android', templateName), 'utf8')
    const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', outputPath)
    fs.mkdirSync(path.dirname(filePath), { recursive: true })
    fs.writeFileSync(filePath, template.replaceAll('{{packageName}}', modConfig.android.package))
    return modConfig
  }
  return withDangerousMod(config, ['android', writeFile])
}

const { checkField, isText } = require('./checks')

// Zero padding lets versions compare as strings.
const DATASET_VERSION_PATTERN = /^\d{4}\.(0[1-9]|1[0-2])\.(0[1-9]|[12]\d|3[01])$/

function validateManifest({ manifest }) {
  const { datasetVersion, gameVersion } = manifest
  return [
    ...checkField('datasetVersion', datasetVersion, DATASET_VERSION_PATTERN.test(datasetVersion), 'YYYY.MM.DD'),
    ...checkField('gameVersion', gameVersion, isText(gameVersion), 'a non-empty string'),
  ].map(error => `manifest: ${error}`)
}

module.exports = { validateManifest }

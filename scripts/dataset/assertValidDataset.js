const { readDataset } = require('./readDataset')
const { validateDataset } = require('./validateDataset')

/** Throws an error that lists every validation error. `datasetDirectory` defaults to assets/dataset. */
function assertValidDataset(datasetDirectory) {
  const errors = validateDataset(readDataset(datasetDirectory))
  if (errors.length > 0) throw new Error(['invalid dataset:', ...errors].join('\n  '))
}

module.exports = { assertValidDataset }

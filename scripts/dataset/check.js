// Usage: node scripts/dataset/check.js [datasetDirectory]
const { assertValidDataset } = require('./assertValidDataset')

try {
  assertValidDataset(process.argv[2])
  console.log('The dataset is valid.')
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
}

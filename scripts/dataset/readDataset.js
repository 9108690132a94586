const { readFileSync } = require('node:fs')
const path = require('node:path')

const DATASET_DIRECTORY = path.join(__dirname, '../../assets/dataset')
const FILE_NAMES = ['items', 'groups', 'recipes', 'categories', 'guide', 'manifest']

function readJson(filePath) {
  try {
    return JSON.parse(readFileSync(filePath, 'utf8'))
  } catch (error) {
    throw new Error(`cannot read ${filePath}: ${error.message}`, { cause: error })
  }
}

/** Returns `{ items, groups, recipes, categories, guide, manifest }` from the JSON files in `datasetDirectory`. */
function readDataset(datasetDirectory = DATASET_DIRECTORY) {
  return Object.fromEntries(FILE_NAMES.map(name => [name, readJson(path.join(datasetDirectory, `${name}.json`))]))
}

module.exports = { readDataset }

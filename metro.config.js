const { getDefaultConfig } = require('expo/metro-config')

const { assertValidDataset } = require('./scripts/dataset/assertValidDataset')

// Metro loads this file before it bundles, so an invalid dataset fails every export.
assertValidDataset()

module.exports = getDefaultConfig(__dirname)

const fs = require('node:fs')
const path = require('node:path')

const PROJECT_DIRECTORY = path.join(__dirname, '../..')
const NATIVE_DIRECTORIES = ['modules', 'plugins', 'targets']

/** Returns the project-relative paths that end with `suffix`, without Gradle's build output. */
function listSourcePaths(suffix, directories = NATIVE_DIRECTORIES) {
  const listDirectory = directory =>
    fs.readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true }).map(name => path.join(directory, name))
  return directories
    .flatMap(listDirectory)
    .filter(sourcePath => sourcePath.endsWith(suffix) && !sourcePath.split(path.sep).includes('build'))
    .sort()
}

function readSource(sourcePath) {
  return fs.readFileSync(path.join(PROJECT_DIRECTORY, sourcePath), 'utf8')
}

/** Returns the concatenated text of the files that `listSourcePaths` finds. */
function readSources(suffix, directories) {
  return listSourcePaths(suffix, directories).map(readSource).join('\n')
}

/** Returns the distinct values of the first capture group of the global `pattern`, sorted. */
function listCaptures(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort()
}

module.exports = { listCaptures, listSourcePaths, readSource, readSources }

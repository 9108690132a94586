import { listCaptures, listSourcePaths, readSource, readSources } from '../../scripts/native/sourceFiles'

const IMPORT_PATTERN = /const (\w+) = require(Optional)?NativeModule\('(\w+)'\)/g
const FUNCTION_PATTERN = /^ +(Async)?Function(?:<.+>)?\("(\w+)"\)(.*)$/gm

/** Reads the module definitions in the sources that end with `suffix`. Returns an object keyed by module name. */
function readDefinitions(suffix) {
  const sources = listSourcePaths(suffix).map(readSource)
  return Object.fromEntries(sources.filter(source => source.includes('ModuleDefinition')).map(parseDefinition))
}

function parseDefinition(source) {
  const signatures = [...source.matchAll(FUNCTION_PATTERN)].map(([, asyncPrefix, name, closureHead]) => {
    const parameterNames = closureHead.match(/\b[a-z]\w*(?=:)/g) ?? []
    return [name, { isAsync: Boolean(asyncPrefix), parameterNames }]
  })
  const definition = {
    signaturesByName: Object.fromEntries(signatures),
    eventNames: listCaptures(source, /\bEvents\("(\w+)"\)/g),
    usedEventNames: listCaptures(source, /(?:sendEvent|Observing)\("(\w+)"/g),
  }
  return [source.match(/\bName\("(\w+)"\)/)[1], definition]
}

const adapterSource = readSources('.js', ['app/platform'])
const javaScriptModules = [...readSources('index.js').matchAll(IMPORT_PATTERN)].map(
  ([, variableName, optionalPrefix, moduleName]) => ({
    moduleName,
    isOptional: Boolean(optionalPrefix),
    functionNames: listCaptures(adapterSource, new RegExp(`#${variableName}\\??\\.(?!addListener)(\\w+)\\(`, 'g')),
    eventNames: listCaptures(adapterSource, new RegExp(`#${variableName}\\.addListener\\('(\\w+)'`, 'g')),
  }),
)
// A module is optional in JavaScript exactly when Android lacks it.
const requiredModules = javaScriptModules.filter(({ isOptional }) => !isOptional)
const swiftDefinitions = readDefinitions('.swift')
const kotlinDefinitions = readDefinitions('.kt')

describe.each([
  ['Swift', swiftDefinitions, javaScriptModules],
  ['Kotlin', kotlinDefinitions, requiredModules],
])('%s', (language, definitions, expectedModules) => {
  test('defines the modules that JavaScript imports', () => {
    expect(Object.keys(definitions).sort()).toEqual(expectedModules.map(({ moduleName }) => moduleName).sort())
  })

  describe.each(expectedModules)('$moduleName', ({ moduleName, functionNames, eventNames }) => {
    test('defines the functions that the adapter calls', () => {
      expect(Object.keys(definitions[moduleName].signaturesByName).sort()).toEqual(functionNames)
    })

    test('declares the events that the adapter listens to', () => {
      expect(definitions[moduleName].eventNames).toEqual(eventNames)
    })

    test('uses no other event', () => {
      expect(eventNames).toEqual(expect.arrayContaining(definitions[moduleName].usedEventNames))
    })
  })
})

test.each(requiredModules)('$moduleName has the same signatures in Swift and Kotlin', ({ moduleName }) => {
  expect(kotlinDefinitions[moduleName].signaturesByName).toEqual(swiftDefinitions[moduleName].signaturesByName)
})

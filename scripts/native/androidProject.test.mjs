import configPlugins from 'expo/config-plugins.js'
import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'

import appConfig from '../../app.config.js'
import { runCommand } from './commands.mjs'
import { runPrebuild } from './prebuild.mjs'
import { listCaptures, listSourcePaths, readSource, readSources } from './sourceFiles.js'

const { AndroidConfig, XML } = configPlugins

const directory = runPrebuild('android')

function readXml(relativePath) {
  return XML.parseXMLAsync(fs.readFileSync(path.join(directory, relativePath), 'utf8'))
}

function getName(element) {
  return element.$['android:name']
}

/** Returns the qualified names of the Kotlin classes that extend `superclassName`, sorted. */
function listSubclasses(superclassName) {
  const classPattern = new RegExp(`^class (\\w+) : ${superclassName}\\(`, 'gm')
  const listInFile = source =>
    listCaptures(source, classPattern).map(name => `${source.match(/^package (.+)/)[1]}.${name}`)
  return listSourcePaths('.kt').map(readSource).flatMap(listInFile).sort()
}

const mainManifest = await readXml('android/app/src/main/AndroidManifest.xml')
const releaseManifest = await readXml('android/app/src/release/AndroidManifest.xml')
const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mainManifest)
const { shortcuts } = await readXml('android/app/src/main/res/xml/shortcuts.xml')
const moduleManifest = await readXml('modules/system-integration/android/src/main/AndroidManifest.xml')
const [moduleApplication] = moduleManifest.manifest.application

const [pinPreferencesName] = listCaptures(readSources('PinSyncModule.kt'), /PREFERENCES_NAME = "(\w+)"/g)
const PINS_ONLY_RULES = { include: [{ $: { domain: 'sharedpref', path: `${pinPreferencesName}.xml` } }] }

/** The clone has ordinary prototypes, which the parser's objects lack. */
async function readBackupRules(attributeName) {
  const resourcePath = application.$[attributeName].replace('@', 'res/')
  return structuredClone(await readXml(`modules/pin-sync/android/src/main/${resourcePath}.xml`))
}

test('every XML source is well-formed', async () => {
  for (const sourcePath of listSourcePaths('.xml')) await assert.doesNotReject(readXml(sourcePath), sourcePath)
})

test('the manifests of a release build request only VIBRATE', () => {
  const permissions = [mainManifest, releaseManifest].flatMap(({ manifest }) => manifest['uses-permission'])
  const removedNames = permissions.filter(permission => permission.$['tools:node'] === 'remove').map(getName)
  const requestedNames = permissions.map(getName).filter(name => !removedNames.includes(name))

  assert.deepEqual(requestedNames, ['android.permission.VIBRATE'])
})

test('a release build removes the INTERNET permission of libraries', () => {
  const [permission] = releaseManifest.manifest['uses-permission']
  assert.deepEqual({ ...permission.$ }, { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' })
})

test('a debug build keeps INTERNET for Metro', () => {
  const permission = mainManifest.manifest['uses-permission'].find(entry => getName(entry).endsWith('.INTERNET'))
  assert.equal(permission.$['tools:node'], undefined)
})

test('right-to-left layout is off', async () => {
  const { resources } = await readXml('android/app/src/main/res/values/strings.xml')
  assert.equal(resources.string.find(entry => entry.$.name === 'ExpoLocalization_supportsRTL')._, 'false')
})

test('Auto Backup is on', () => {
  assert.equal(application.$['android:allowBackup'], 'true')
})

test('the backup rules up to Android 11 include only the pins', async () => {
  assert.deepEqual(await readBackupRules('android:fullBackupContent'), { 'full-backup-content': PINS_ONLY_RULES })
})

test('the backup and transfer rules from Android 12 include only the pins', async () => {
  assert.deepEqual(await readBackupRules('android:dataExtractionRules'), {
    'data-extraction-rules': { 'cloud-backup': [PINS_ONLY_RULES], 'device-transfer': [PINS_ONLY_RULES] },
  })
})

test('the main activity opens starladle URLs', () => {
  assert.ok(AndroidConfig.Scheme.hasScheme('starladle', mainManifest))
})

test('the main activity declares the shortcuts file', () => {
  const [metaData] = AndroidConfig.Manifest.getMainActivityOrThrow(mainManifest)['meta-data']
  assert.deepEqual({ ...metaData.$ }, { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' })
})

test('the static shortcuts send the Search and Ask URLs to the main activity', () => {
  const createIntent = url => ({
    'android:action': 'android.intent.action.VIEW',
    'android:data': url,
    'android:targetClass': `${appConfig.android.package}.MainActivity`,
    'android:targetPackage': appConfig.android.package,
  })
  assert.deepEqual(
    shortcuts.shortcut.map(shortcut => ({ ...shortcut.intent[0].$ })),
    ['starladle://search', 'starladle://ask'].map(createIntent),
  )
})

test('the shortcuts file declares the App Actions capabilities', () => {
  assert.deepEqual(shortcuts.capability.map(getName), ['actions.intent.GET_THING', 'actions.intent.OPEN_APP_FEATURE'])
})

test('the module manifest declares the widget provider', () => {
  assert.deepEqual(moduleApplication.receiver.map(getName), listSubclasses('AppWidgetProvider'))
})

test('the module manifest declares both Quick Settings tiles', () => {
  assert.deepEqual(moduleApplication.service.map(getName).sort(), listSubclasses('RouteTileService'))
})

test('the app bundles the fonts that Kotlin loads', () => {
  const loadedFonts = listCaptures(readSources('.kt'), /"widget\/(.+\.ttf)"/g)
  assert.deepEqual(fs.readdirSync(path.join(directory, 'android/app/src/main/assets/widget')).sort(), loadedFonts)
})

test('autolinking registers every Kotlin module and package', () => {
  const commandArguments = ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json']
  const projects = JSON.parse(runCommand('npx', commandArguments, { cwd: directory }))
    .modules.flatMap(linkedModule => linkedModule.projects ?? [])
    .filter(project => project.sourceDir.startsWith(path.join(directory, 'modules')))

  const moduleClasses = projects.flatMap(project => project.modules.map(({ classifier }) => classifier))
  assert.deepEqual(moduleClasses.sort(), listSubclasses('Module'))
  const packageClasses = projects.flatMap(project => project.packages)
  assert.deepEqual(packageClasses, ['starladle.modules.systemintegration.RoutesPackage'])
})

import configPlugins from 'expo/config-plugins.js'
import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'

import appConfig from '../../app.config.js'
import { runCommand } from './commands.mjs'
import { runPrebuild, TEST_TEAM_ID } from './prebuild.mjs'
import { listCaptures, readSources } from './sourceFiles.js'

const { Target, XcodeUtils } = configPlugins.IOSConfig
const { bundleIdentifier } = appConfig.ios
const APP_TARGET = 'Starladle'
const WIDGET_TARGET = 'StarladleWidgets'

const directory = runPrebuild('ios')
const project = XcodeUtils.getPbxproj(directory)
const { objects } = project.hash.project

function readText(relativePath) {
  return fs.readFileSync(path.join(directory, relativePath), 'utf8')
}

function assertPlistEntry(relativePath, key, valueXml) {
  const plist = readText(relativePath).replace(/>\s+</g, '><')
  assert.ok(plist.includes(`<key>${key}</key>${valueXml}`), `${relativePath}: expected ${key} to be ${valueXml}`)
}

function getReleaseSetting(targetName, settingName) {
  const configuration = Target.getXCBuildConfigurationFromPbxproj(project, {
    targetName,
    buildConfiguration: 'Release',
  })
  return XcodeUtils.unquote(String(configuration.buildSettings[settingName]))
}

function listSourceDirectories(targetName) {
  const [, target] = Target.findNativeTargetByName(project, targetName)
  return target.fileSystemSynchronizedGroups.map(group => objects.PBXFileSystemSynchronizedRootGroup[group.value].path)
}

test('the app depends on the widget extension', async () => {
  const { dependencies } = await Target.findApplicationTargetWithDependenciesAsync(directory, APP_TARGET)
  assert.deepEqual(
    dependencies.map(({ name, type }) => ({ name, type })),
    [{ name: WIDGET_TARGET, type: Target.TargetType.EXTENSION }],
  )
})

test('the bundle identifier of the widget adds one component to that of the app', () => {
  assert.equal(getReleaseSetting(APP_TARGET, 'PRODUCT_BUNDLE_IDENTIFIER'), bundleIdentifier)
  assert.equal(getReleaseSetting(WIDGET_TARGET, 'PRODUCT_BUNDLE_IDENTIFIER'), `${bundleIdentifier}.widget`)
})

for (const targetName of [APP_TARGET, WIDGET_TARGET]) {
  test(`${targetName} is signed by APPLE_TEAM_ID`, () => {
    assert.equal(getReleaseSetting(targetName, 'DEVELOPMENT_TEAM'), TEST_TEAM_ID)
  })

  test(`${targetName} runs on iPhone and iPad from iOS 16.4`, () => {
    assert.equal(getReleaseSetting(targetName, 'TARGETED_DEVICE_FAMILY'), '1,2')
    assert.equal(getReleaseSetting(targetName, 'IPHONEOS_DEPLOYMENT_TARGET'), '16.4')
  })

  test(`${targetName} has the App Group that Swift derives from the bundle identifier`, () => {
    assertPlistEntry(
      `ios/${getReleaseSetting(targetName, 'CODE_SIGN_ENTITLEMENTS')}`,
      'com.apple.security.application-groups',
      `<array><string>group.${bundleIdentifier}</string></array>`,
    )
  })
}

test('the app has the iCloud key-value entitlement', () => {
  assertPlistEntry(
    'ios/Starladle/Starladle.entitlements',
    'com.apple.developer.ubiquity-kvstore-identifier',
    '<string>$(TeamIdentifierPrefix)$(CFBundleIdentifier)</string>',
  )
})

test('each target compiles its own directory under targets/', () => {
  assert.deepEqual(listSourceDirectories(APP_TARGET), ['../targets/app'])
  assert.deepEqual(listSourceDirectories(WIDGET_TARGET), ['widget'])
})

test('the intent of the controls is also in the app target', () => {
  const [targetId] = Target.findNativeTargetByName(project, APP_TARGET)
  const exceptionSets = Object.values(objects.PBXFileSystemSynchronizedBuildFileExceptionSet)
  const { membershipExceptions } = exceptionSets.find(exceptionSet => exceptionSet.target === targetId)
  assert.deepEqual(membershipExceptions, ['_shared/AppRoute.swift', '_shared/OpenScreenIntent.swift'])
})

test('the app uses the scene life cycle', () => {
  assertPlistEntry('ios/Starladle/Info.plist', 'UISceneDelegateClassName', '<string>EXExpoAppSceneDelegate</string>')
})

test('the app opens starladle URLs', () => {
  assertPlistEntry('ios/Starladle/Info.plist', 'CFBundleURLSchemes', '<array><string>starladle</string>')
})

test('AsyncStorage, which holds the Ask history, is excluded from backups', () => {
  assertPlistEntry('ios/Starladle/Info.plist', 'RCTAsyncStorageExcludeFromBackup', '<true/>')
})

test('the privacy manifest declares no tracking and no collected data', () => {
  assertPlistEntry('ios/Starladle/PrivacyInfo.xcprivacy', 'NSPrivacyTracking', '<false/>')
  assertPlistEntry('ios/Starladle/PrivacyInfo.xcprivacy', 'NSPrivacyCollectedDataTypes', '<array/>')
})

test('the widget bundles the fonts that its Info.plist lists', () => {
  const listedFonts = listCaptures(readText('targets/widget/Info.plist'), /<string>(.+\.ttf)</g)
  assert.deepEqual(fs.readdirSync(path.join(directory, 'targets/widget/fonts')).sort(), listedFonts)
})

test('autolinking registers every Swift module and app delegate subscriber', () => {
  const options = [
    ['--target', 'ExpoModulesProvider.swift'],
    ['--target-name', APP_TARGET],
    ['--podfile-properties-file-path', 'ios/Podfile.properties.json'],
    ['--packages', ...fs.readdirSync(path.join(directory, 'modules'))],
  ]
  runCommand('npx', ['expo-modules-autolinking', 'generate-modules-provider', ...options.flat()], { cwd: directory })

  assert.deepEqual(
    listCaptures(readText('ExpoModulesProvider.swift'), /(\w+)\.self/g),
    listCaptures(readSources('.swift'), /class (\w+): (?:Module|ExpoAppDelegateSubscriber)\b/g),
  )
})

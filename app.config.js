const { COLORS } = require('./app/style/tokens')
const { version } = require('./package.json')
const { assertValidDataset } = require('./scripts/dataset/assertValidDataset')

// The identity of the app in both stores. The widget's identifier and the App Group derive from it.
const BUNDLE_IDENTIFIER = 'app.starladle'
const APPLE_TEAM_ID = process.env.APPLE_TEAM_ID

// The app's libraries call these APIs, for the app's own files, settings and timers.
const PRIVACY_REASONS_BY_API = {
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
}

// Prebuild does not load metro.config.js, so the dataset is validated here too.
assertValidDataset()

module.exports = {
  name: 'Starladle',
  slug: 'starladle',
  scheme: 'starladle',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    appleTeamId: APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.ubiquity-kvstore-identifier': '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
      'com.apple.security.application-groups': [`group.${BUNDLE_IDENTIFIER}`],
    },
    // AsyncStorage holds the Ask history, which stays on this device.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_REASONS_BY_API).map(([apiType, reasons]) => ({
        NSPrivacyAccessedAPIType: apiType,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    allowBackup: true,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: COLORS.dark.surface,
    },
  },
  // Compiles targets/app/ into the app target, where Xcode looks for App Intents.
  experiments: { inlineModules: { watchedDirectories: ['targets/app'] } },
  plugins: [
    'expo-font',
    // The interface is English. By default Android mirrors it if the device language is written right to left.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 200,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/images/splash.png', backgroundColor: COLORS.dark.background },
      },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    '@bacons/apple-targets',
    './plugins/withAndroidShortcuts',
    './plugins/withOfflineAndroidRelease',
    './plugins/withPinBackup',
    './plugins/withWidgetFonts',
  ],
}

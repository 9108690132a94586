const APP_GROUPS_KEY = 'com.apple.security.application-groups'

module.exports = config => ({
  type: 'widget',
  name: 'StarladleWidgets',
  displayName: config.name,
  // SnapshotProvider.swift removes this one component to find the app's bundle identifier.
  bundleIdentifier: '.widget',
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
})

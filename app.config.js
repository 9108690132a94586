const { version } = require('./package.json')
const { assertValidDataset } = require('./scripts/dataset/assertValidDataset')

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
  ios: { supportsTablet: true },
  android: {
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#282521',
    },
  },
  plugins: [
    'expo-font',
    'expo-localization',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 200,
        backgroundColor: '#fafaf7',
        dark: { image: './assets/images/splash.png', backgroundColor: '#1a1816' },
      },
    ],
  ],
}

import { DEVICES } from '../preview/startPreview.mjs'

const LARGEST_FONT_SCALE = 3.1
/** The largest size below the accessibility sizes. */
const LARGEST_STANDARD_FONT_SCALE = 1.35

const { smallPhone, phone, landscapePhone, tablet, portraitTablet } = DEVICES
/** Shows what a player at the largest text size reaches by scrolling. */
const tallPhone = { ...phone, viewport: { width: 390, height: 1500 } }

const BOTH_SCHEMES = ['light', 'dark']

function createVariant(device, fontScale, colorSchemes, nameLang = 'en') {
  return { device, fontScale, colorSchemes, nameLang }
}

/** The variants of each scene, by the name of the overview sheet that shows them side by side. */
export const VARIANTS_BY_SHEET = {
  phone: [
    createVariant(phone, 1, BOTH_SCHEMES),
    createVariant(smallPhone, 1, BOTH_SCHEMES),
    createVariant(landscapePhone, 1, ['light']),
  ],
  large: [
    createVariant(tallPhone, LARGEST_FONT_SCALE, BOTH_SCHEMES),
    createVariant(smallPhone, LARGEST_FONT_SCALE, BOTH_SCHEMES),
    createVariant(smallPhone, LARGEST_STANDARD_FONT_SCALE, ['light']),
  ],
  languages: [
    ...['de', 'ru', 'ja'].map(nameLang => createVariant(smallPhone, 1, ['light'], nameLang)),
    createVariant(phone, LARGEST_FONT_SCALE, ['light'], 'de'),
  ],
  tablet: [
    createVariant(tablet, 1, BOTH_SCHEMES),
    createVariant(tablet, LARGEST_FONT_SCALE, BOTH_SCHEMES),
    createVariant(portraitTablet, 1, ['light']),
  ],
}

/** `accent` is decoration only: it has too little contrast for text. */
export const COLORS = {
  light: {
    background: '#fafaf7',
    surface: '#efede3',
    surfaceElevated: '#ffffff',
    text: '#292521',
    textSecondary: '#6b6652',
    primary: '#a8492a',
    onPrimary: '#ffffff',
    accent: '#d97757',
    divider: '#dedacb',
    success: '#2f6b3c',
    error: '#b3261e',
    backdrop: '#29252180',
  },
  dark: {
    background: '#1a1816',
    surface: '#282521',
    surfaceElevated: '#34302b',
    text: '#f3f0e7',
    textSecondary: '#b5ae9a',
    primary: '#eb9575',
    onPrimary: '#1a1816',
    accent: '#d97757',
    divider: '#3d3933',
    success: '#8fd19e',
    error: '#ffb4ab',
    backdrop: '#000000a6',
  },
}

export const FONTS = {
  serif: 'EBGaramond_500Medium',
  serifBold: 'EBGaramond_700Bold',
  sans: 'AtkinsonHyperlegible_400Regular',
  sansBold: 'AtkinsonHyperlegible_700Bold',
}

const serifStyle = { fontFamily: FONTS.serif, fontVariant: ['lining-nums'] }

export const TEXT_STYLES = {
  display: { ...serifStyle, fontSize: 34, lineHeight: 40 },
  title: { ...serifStyle, fontSize: 25, lineHeight: 31 },
  heading: { ...serifStyle, fontSize: 21, lineHeight: 26 },
  body: { fontFamily: FONTS.sans, fontSize: 16, lineHeight: 23 },
  bodyBold: { fontFamily: FONTS.sansBold, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.sans, fontSize: 14, lineHeight: 20 },
  labelBold: { fontFamily: FONTS.sansBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONTS.sansBold, fontSize: 13, lineHeight: 18 },
}

/** A header does not scroll, so its text grows less than the content below it. */
export const HEADER_MAX_FONT_SCALE = 1.3

export const SPACING = { tight: 6, gap: 10, card: 12, screen: 16, section: 24 }
export const RADII = { card: 12, control: 5 }
/** Separates the darkest item tiles from a dark card. */
export const TILE_EDGE_COLOR = '#ffffff33'
export const FLOATING_SHADOW = '0 2px 10px rgba(0, 0, 0, 0.22)'

export const MIN_TOUCH_SIZE = 44
export const TAB_BAR_HEIGHT = 64
export const RAIL_WIDTH = 92
export const FLOATING_MAX_WIDTH = 500
export const PROSE_MAX_WIDTH = 680
export const TABLET_MIN_WIDTH = 768

export const PRESSED_OPACITY = 0.6
export const DISABLED_OPACITY = 0.4
export const MOTION_DURATION_MS = 200

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { tile: 14, button: 18, card: 20, bar: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** The narrowest supported phone. The header and the tab bar fill it at normal text size. */
export const MIN_WINDOW_WIDTH = 320;

/** Distance that scrolling content extends beneath the rounded header and tab bar. */
export const BAR_OVERLAP = RADIUS.bar;

/** Cap on the system font scale for text in fixed chrome and inside artwork. */
export const CHROME_MAX_FONT_SCALE = 1.3;

const FONT_FAMILY = {
  medium: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

export const TYPOGRAPHY = {
  counter: { fontFamily: FONT_FAMILY.extraBold, fontSize: 64, lineHeight: 74 },
  display: { fontFamily: FONT_FAMILY.extraBold, fontSize: 38, lineHeight: 48 },
  figure: { fontFamily: FONT_FAMILY.extraBold, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: FONT_FAMILY.extraBold, fontSize: 24, lineHeight: 32 },
  quote: { fontFamily: FONT_FAMILY.bold, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: FONT_FAMILY.extraBold, fontSize: 20, lineHeight: 27 },
  lead: { fontFamily: FONT_FAMILY.medium, fontSize: 20, lineHeight: 27 },
  bodyBold: { fontFamily: FONT_FAMILY.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILY.medium, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: FONT_FAMILY.bold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 20 },
  captionBold: { fontFamily: FONT_FAMILY.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

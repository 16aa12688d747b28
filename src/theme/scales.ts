import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, s: 8, m: 16, l: 24, xl: 32, xxl: 48 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** The limit of the user's text scale in a header or bar, which cannot grow with its text. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const DISABLED_OPACITY = 0.4;

/** PostScript names, which are also the file names. Each is one weight: never set `fontWeight`. */
export const FONTS = {
  regular: 'SpaceGrotesk-Regular',
  medium: 'SpaceGrotesk-Medium',
  bold: 'SpaceGrotesk-Bold',
  mono: 'JetBrainsMono-Medium',
  poster: 'ArchivoBlack-Regular',
  antique: 'IM_FELL_English_SC',
} as const;

/** `display` and `title` take the theme's title font. */
export const TYPE = {
  display: { fontSize: 30, lineHeight: 38 },
  title: { fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
  mono: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 18 },
  caption: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE;

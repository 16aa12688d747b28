export { makeStyles } from './makeStyles';
export {
  DISABLED_OPACITY,
  FONTS,
  MAX_BAR_FONT_SCALE,
  SPACE,
  TOUCH_TARGET,
  TYPE,
  type TextVariant,
} from './scales';
export type { Theme, Tone } from './Theme';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { LABEL_COLOUR_NAMES, THEMES } from './themes';
export { withAlpha } from './withAlpha';

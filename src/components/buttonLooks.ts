import { makeStyles, SPACE, withAlpha, type Tone } from '../theme';

/** `link` is `quiet` with its text lined up with the edge of the content. */
export type ButtonVariant =
  'primary' | 'secondary' | 'quiet' | 'link' | 'danger';

export const BUTTON_TONES: Record<ButtonVariant, Tone> = {
  primary: 'onAccent',
  secondary: 'text',
  quiet: 'accent',
  link: 'accent',
  danger: 'bad',
};

export const useButtonLooks = makeStyles(({ colours, glow }) => ({
  primary: { backgroundColor: colours.accent, boxShadow: glow },
  secondary: {
    backgroundColor: colours.card,
    borderWidth: 1,
    borderColor: colours.line,
  },
  quiet: {},
  link: { paddingHorizontal: SPACE.s, marginHorizontal: -SPACE.s },
  danger: {
    backgroundColor: colours.card,
    borderWidth: 1,
    borderColor: withAlpha(colours.bad, 0.6),
  },
}));

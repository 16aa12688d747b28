import type { Group } from '../types/ids';

type Surface = 'page' | 'bar' | 'card' | 'well';

/** A colour for text and icons. All but `onAccent` can be read on every surface. */
export type Tone =
  | 'text'
  | 'soft'
  | 'accent'
  | 'good'
  | 'warning'
  | 'bad'
  | Group
  /** For text on a fill of any other tone, or of a label colour. */
  | 'onAccent';

export interface Colours extends Record<Surface | Tone, string> {
  /** The chosen segment or row. It carries `text` and `soft`. */
  raised: string;
  line: string;
  /** A stronger line, for the edge of a field or a switch. */
  outline: string;
  /** Dims the screen behind a sheet. */
  scrim: string;
}

export interface Theme {
  dark: boolean;
  colours: Colours;
  /** For scenes, in the order of `LABEL_COLOUR_NAMES`. */
  labels: readonly string[];
  keys: { white: string; black: string; onWhite: string; onBlack: string };
  /** For the picture of this model. */
  unit: {
    body: string;
    pad: string;
    groupPad: string;
    display: string;
    digits: string;
    knob: string;
  };
  /** The `boxShadow` of the main action. */
  glow: string;
  /** The `boxShadow` of what floats: dialogs, menus and toasts. */
  shadow: string;
  /** `inner` is for what sits inside a card, such as a thumbnail. */
  radius: { card: number; button: number; inner: number };
  titleFont: string;
}

import { useWindowDimensions } from 'react-native';

export type LayoutSize = 'phone' | 'tablet' | 'desktop';

interface Layout {
  size: LayoutSize;
  /** Too low for stacked bars, as a phone on its side is. */
  short: boolean;
  /** Too low for an editor with all of its bars, as a small phone is. A `short` window is also low. */
  low: boolean;
  /** Too little width for its text size, as on a small phone or with large text. */
  narrow: boolean;
}

const REGULAR_PHONE_WIDTH = 375;
const TABLET_WIDTH = 700;
const DESKTOP_WIDTH = 1100;
const FULL_HEIGHT = 500;
const REGULAR_PHONE_HEIGHT = 700;

function sizeFor(width: number): LayoutSize {
  if (width >= DESKTOP_WIDTH) {
    return 'desktop';
  }
  return width >= TABLET_WIDTH ? 'tablet' : 'phone';
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const size = sizeFor(width);
  return {
    size,
    short: height < FULL_HEIGHT,
    low: height < (size === 'phone' ? REGULAR_PHONE_HEIGHT : FULL_HEIGHT),
    narrow: width / fontScale < REGULAR_PHONE_WIDTH,
  };
}

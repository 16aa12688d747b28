import { useWindowDimensions } from 'react-native';

export type LayoutSize = 'phone' | 'tablet' | 'desktop';

export interface Layout {
  size: LayoutSize;
  /** Too low for stacked bars, as a phone on its side is. */
  short: boolean;
  /** Too little width for its text size, as on a small phone or with large text. */
  narrow: boolean;
}

const REGULAR_PHONE_WIDTH = 375;
const TABLET_WIDTH = 700;
const DESKTOP_WIDTH = 1100;
const FULL_HEIGHT = 500;

function sizeFor(width: number): LayoutSize {
  if (width >= DESKTOP_WIDTH) {
    return 'desktop';
  }
  return width >= TABLET_WIDTH ? 'tablet' : 'phone';
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    size: sizeFor(width),
    short: height < FULL_HEIGHT,
    narrow: width / fontScale < REGULAR_PHONE_WIDTH,
  };
}

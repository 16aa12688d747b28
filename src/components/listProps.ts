import { SPACE } from '../theme';

/** Spread these on a FlashList that fills a screen or a sheet. */
export const LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // By default FlashList scrolls to keep the old first row in place, which hides a row added above it.
  maintainVisibleContentPosition: { disabled: true },
  contentContainerStyle: { paddingBottom: SPACE.l },
} as const;

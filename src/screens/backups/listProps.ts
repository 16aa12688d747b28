import { SPACE } from '../../theme';

/** Shared by the FlashLists of this area. */
export const LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // By default FlashList scrolls to keep the old first row in place, which hides a row added above it.
  maintainVisibleContentPosition: { disabled: true },
  // Lets the last row scroll clear of a toast.
  contentContainerStyle: { paddingBottom: SPACE.xxl + SPACE.l },
} as const;

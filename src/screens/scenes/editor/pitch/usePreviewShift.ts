import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import {
  useOverlayField,
  type OverlayStore,
} from '../../../../components/timeline/overlayStore';
import type { RollOverlay } from './RollEditor';

/** Mirrors a shift of the previewed edit to the UI thread, so that a drag renders no layer. */
export function usePreviewShift(
  overlay: OverlayStore<RollOverlay>,
  key: 'tickShift' | 'rowShift',
): SharedValue<number> {
  const shift = useSharedValue(0);
  const renderedEdit = useOverlayField(overlay, 'edit');

  useLayoutEffect(() => {
    function updateShift(): void {
      const snapshot = overlay.getSnapshot();
      // The UI thread runs ahead of React. Without this check, dropped notes would jump back until the next commit.
      if (snapshot?.edit === renderedEdit) {
        shift.set(snapshot?.[key] ?? 0);
      }
    }
    updateShift();
    return overlay.subscribe(updateShift);
  }, [overlay, key, renderedEdit, shift]);

  return shift;
}

import equal from 'fast-deep-equal';
import { usePreview } from '../../../../hooks/usePreview';
import type { Passage } from '../../../../music/timeline';
import type { Ticks } from '../../../../types/units';

/** Returns a function that seeks the preview of `passage`, starting it first if necessary. */
export function usePlayFromTick(passage: Passage): (tick: Ticks) => void {
  const preview = usePreview();
  return tick => {
    if (equal(preview.state.request?.passage, passage)) {
      preview.seek(tick);
    } else {
      preview.start({ passage, startTick: tick });
    }
  };
}

import { useMemo, useState } from 'react';
import { usePreview } from '../../../hooks/usePreview';
import type { IndexRange } from '../../../music/arrange/indexRange';
import type { LoopRange } from '../../../music/loopRange';
import type { Timeline } from '../../../music/timeline';
import type { PreviewTarget } from '../../../workflows/preview/PreviewState';
import { getTickRange, SONG_PASSAGE } from './describeSong';

export interface SongPlayback {
  selectedTicks: LoopRange | undefined;
  /** Starts at the selection, and loops it while `isLooping`. */
  target: PreviewTarget;
  isLooping: boolean;
  toggleLooping(): void;
  playSelection(): void;
}

export function useSongPlayback(
  timeline: Timeline,
  range: IndexRange | null,
): SongPlayback {
  const preview = usePreview();
  const [isLooping, setIsLooping] = useState(false);
  const selectedTicks = useMemo(
    () => (range ? getTickRange(timeline, range) : undefined),
    [timeline, range],
  );
  const target = {
    passage: SONG_PASSAGE,
    startTick: selectedTicks?.from,
    loopRange: isLooping ? selectedTicks : undefined,
  };
  return {
    selectedTicks,
    // A running Preview seeks whenever `startTick` changes, which would interrupt it on every selection.
    target: preview.state.request
      ? { ...target, startTick: undefined }
      : target,
    isLooping,
    toggleLooping: () => setIsLooping(!isLooping),
    playSelection: () => preview.start(target),
  };
}

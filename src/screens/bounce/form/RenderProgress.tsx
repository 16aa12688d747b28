import type { ReactElement } from 'react';
import { useAppSelector } from '../../../hooks/useStore';
import { clamp } from '../../../music/limits';
import { StemPreview } from './StemPreview';

/** The running bounce's stems, each with its own progress bar. */
export function RenderProgress(): ReactElement | null {
  const progress = useAppSelector(state => state.bounce.progress);
  if (!progress) {
    return null;
  }
  const { stems, stemIndex, stemProgress } = progress;
  return (
    <StemPreview
      stems={stems}
      getProgress={stem =>
        clamp(stemIndex + stemProgress - stems.indexOf(stem), 0, 1)
      }
    />
  );
}

import { useCallback, type ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useWorkflows } from '../../../hooks/useWorkflows';
import {
  findNextSceneChange,
  type SceneChange,
} from '../../../music/findNextSceneChange';
import { secondsToTicks } from '../../../music/time';
import { buildTimeline, findSection } from '../../../music/timeline';
import type { BounceRecord } from '../../../storage/BounceRecord';
import type { Seconds } from '../../../types/units';
import { loadBounceScore } from '../../../workflows/bounce/BounceRequest';

interface Props {
  record: BounceRecord;
  /** Since the start of the take. 0 before it. */
  elapsed: Seconds;
}

function describeSceneChange(change: SceneChange | null): string {
  if (!change) {
    return 'It plays to the end.';
  }
  const { scene, remainingBars } = change;
  return remainingBars === 1
    ? `Change to Scene ${scene} after this bar.`
    : `Change to Scene ${scene} in ${remainingBars} bars.`;
}

/** Counts down the scene changes of a song for a unit that has no song mode. */
export function SceneCue({ record, elapsed }: Props): ReactElement | null {
  const context = useWorkflows();
  const loadTimeline = useCallback(async () => {
    const { project, passage } = await loadBounceScore(context, record);
    return buildTimeline(project, passage);
  }, [context, record]);
  const { latest: timeline, failure } = useAsyncValue(loadTimeline);
  if (!timeline) {
    return failure && <Notice tone="bad" message={failure.message} />;
  }

  const tick = Math.min(
    secondsToTicks(elapsed, record.tempo),
    timeline.length - 1,
  );
  const sceneName = `Scene ${findSection(timeline, tick)?.scene}`;
  const change = findNextSceneChange(timeline, tick);
  return (
    <Notice
      tone={change?.remainingBars === 1 ? 'warning' : undefined}
      title={elapsed === 0 ? `Start on ${sceneName}` : `Now ${sceneName}`}
      message={describeSceneChange(change)}
    />
  );
}

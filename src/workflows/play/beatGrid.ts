import { MAX_TEMPO } from '../../music/limits';
import { getTickDuration } from '../../music/time';
import type { Milliseconds, Ticks } from '../../types/units';
import type { ClockFollower } from '../clock/ClockFollower';
import type { Drafts } from '../drafts/Drafts';
import type { Preview } from '../preview/Preview';

/** A linear map between ticks and `Clock` time: `tick` falls at `time`. */
export interface BeatGrid {
  tick: Ticks;
  time: Milliseconds;
  tickDuration: Milliseconds;
}

/** Null until enough pulses have arrived to estimate the tempo. */
export function getUnitGrid(
  follower: ClockFollower,
  now: Milliseconds,
): BeatGrid | null {
  const tick = follower.getTickAtTime(now);
  const nextTickTime = follower.getTimeAtTick((tick ?? 0) + 1);
  if (
    tick === null ||
    nextTickTime === null ||
    follower.getStatus().tempo === null
  ) {
    return null;
  }
  // A burst of pulses with nearly equal timestamps must not cause a burst of steps.
  const tickDuration = Math.max(nextTickTime - now, getTickDuration(MAX_TEMPO));
  return { tick, time: now, tickDuration };
}

/** Null unless Preview is playing. */
export function getPreviewGrid({
  preview,
  drafts,
}: {
  preview: Preview;
  drafts: Drafts;
}): BeatGrid | null {
  const cursor = preview.getCursor();
  const { request, mix } = preview.getState();
  if (!cursor || !request) {
    return null;
  }
  const { tempo } = drafts.current(request.projectId).draft[mix.version];
  return { ...cursor, tickDuration: getTickDuration(tempo) };
}

import type { SceneNumber } from '../types/ids';
import type { Bars, Ticks } from '../types/units';
import { ticksPerBar } from './time';
import { findSection, type Timeline } from './timeline';

export interface SceneChange {
  scene: SceneNumber;
  /** Includes the bar that contains the given tick. */
  remainingBars: Bars;
}

/** The first change to a different scene after `tick`. Null if the scene at `tick` lasts to the end. */
export function findNextSceneChange(
  timeline: Timeline,
  tick: Ticks,
): SceneChange | null {
  const current = findSection(timeline, tick);
  if (!current) {
    return null;
  }
  const next = timeline.sections.find(
    ({ start, scene }) => start > tick && scene !== current.scene,
  );
  if (!next?.scene) {
    return null;
  }
  return {
    scene: next.scene,
    remainingBars: Math.ceil(
      (next.start - tick) / ticksPerBar(current.signature),
    ),
  };
}

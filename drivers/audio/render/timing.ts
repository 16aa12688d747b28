import { clamp, clampTempo } from '../../../src/music/limits';
import {
  resolveLoopRange,
  wrapIntoLoop,
  type LoopRange,
} from '../../../src/music/loopRange';
import type { Project } from '../../../src/music/project';
import { secondsToTicks } from '../../../src/music/time';
import { buildTimeline, type Timeline } from '../../../src/music/timeline';
import type {
  RenderContent,
  RenderRequest,
} from '../../../src/services/AudioEngine';
import type { Group } from '../../../src/types/ids';
import type { Bpm, Frames, Ticks } from '../../../src/types/units';

/** The immutable parameters of a render. */
export interface RenderPlan extends Omit<RenderRequest, keyof RenderContent> {
  /** The groups that can be audible; defaults to all. The others still trigger the sidechain. */
  groups?: readonly Group[];
}

/** The timing of a render. It is rebuilt whenever the project changes. */
export interface RenderTiming {
  timeline: Timeline;
  tempo: Bpm;
  framesPerTick: number;
  start: Ticks;
  loop: LoopRange | null;
}

export function buildRenderTiming(
  plan: RenderPlan,
  project: Project,
): RenderTiming {
  const timeline = buildTimeline(project, plan.passage);
  const tempo = clampTempo(project.tempo);
  const framesPerTick = plan.sampleRate / secondsToTicks(1, tempo);
  const loop =
    plan.ending.kind === 'loop' && timeline.length > 0
      ? resolveLoopRange(plan.ending, timeline.length)
      : null;
  const startTick = plan.startTick ?? loop?.from ?? 0;
  const wrappedTick = loop ? wrapIntoLoop(loop, startTick) : startTick;
  const start = clamp(wrappedTick, 0, timeline.length);
  return { timeline, tempo, framesPerTick, start, loop };
}

/** From the start tick to the end of the passage. Infinity for a loop. */
export function countRenderFrames({
  timeline,
  framesPerTick,
  start,
  loop,
}: RenderTiming): Frames {
  return loop
    ? Infinity
    : Math.round(timeline.length * framesPerTick) -
        Math.round(start * framesPerTick);
}

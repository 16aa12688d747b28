import { clamp, MAX_TEMPO, MIN_TEMPO } from '../../../src/music/limits';
import type { Project } from '../../../src/music/project';
import { secondsToTicks } from '../../../src/music/time';
import { buildTimeline, type Timeline } from '../../../src/music/timeline';
import type {
  RenderContent,
  RenderEnding,
  RenderRequest,
} from '../../../src/services/AudioEngine';
import type { Bpm, Frames, Ticks } from '../../../src/types/units';

/** What stays the same throughout a render. */
export type RenderPlan = Omit<RenderRequest, keyof RenderContent>;

interface Loop {
  from: Ticks;
  to: Ticks;
}

/** The way that a render takes through a project. */
export interface Course {
  timeline: Timeline;
  tempo: Bpm;
  framesPerTick: number;
  start: Ticks;
  loop: Loop | null;
}

function loopOf(ending: RenderEnding, length: Ticks): Loop | null {
  if (ending.kind !== 'loop' || length === 0) {
    return null;
  }
  const from = clamp(ending.from ?? 0, 0, length);
  const to = clamp(ending.to ?? length, 0, length);
  // An edit can take away the bars that were being looped.
  return to - from >= 1 ? { from, to } : { from: 0, to: length };
}

/** Brings a tick past the loop's end back into it, on the same beat. */
export function tickInLoop(loop: Loop | null, tick: Ticks): Ticks {
  return loop && tick >= loop.to
    ? loop.from + ((tick - loop.from) % (loop.to - loop.from))
    : tick;
}

export function planCourse(plan: RenderPlan, project: Project): Course {
  const timeline = buildTimeline(project, plan.passage);
  const tempo = clamp(project.tempo, MIN_TEMPO, MAX_TEMPO);
  const framesPerTick = plan.sampleRate / secondsToTicks(1, tempo);
  const loop = loopOf(plan.ending, timeline.length);
  const asked = plan.startTick ?? loop?.from ?? 0;
  const start = clamp(tickInLoop(loop, asked), 0, timeline.length);
  return { timeline, tempo, framesPerTick, start, loop };
}

export function lengthOf(course: Course): Frames {
  const frameOf = (tick: Ticks): Frames =>
    Math.round(tick * course.framesPerTick);
  return course.loop
    ? Infinity
    : frameOf(course.timeline.length) - frameOf(course.start);
}

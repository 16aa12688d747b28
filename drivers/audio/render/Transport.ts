import type { FrameRange } from '../../../src/music/frameRange';
import { wrapIntoLoop } from '../../../src/music/loopRange';
import { isFaderPoint } from '../../../src/music/patterns';
import type { PatternEvent, Project } from '../../../src/music/project';
import { FOUR_FOUR, ticksPerBar } from '../../../src/music/time';
import {
  findSection,
  placeEvents,
  type Part,
  type PlacedEvent,
  type Section,
} from '../../../src/music/timeline';
import type { Group } from '../../../src/types/ids';
import type { Bpm, Frames, Seconds, Ticks } from '../../../src/types/units';
import {
  buildRenderTiming,
  type RenderTiming,
  type RenderPlan,
} from './timing';

export interface ScheduledEvent {
  frame: Frames;
  /** Ticks since the start of the render, accumulated over loop passes. */
  elapsed: Ticks;
  group: Group;
  event: PatternEvent;
}

/** The unit of rendering. Slices are aligned to the bar, so a repeated bar hits the slice cache. */
export interface Slice extends FrameRange {
  tick: Ticks;
  /** The frame of the last bar line or jump. */
  anchorFrame: Frames;
  events: ScheduledEvent[];
  /** Null in the tails after the passage. */
  parts: readonly Part[] | null;
  tempo: Bpm;
  barLength: Ticks;
  framesPerTick: number;
  endsLoop: boolean;
}

const SLICE_LENGTHS: readonly Ticks[] = [96, 48, 24, 12, 6];
const MAX_SLICE_DURATION: Seconds = 0.17;
/** Bar lengths can be fractional, so comparisons with a bar line need a tolerance. */
const TICK_EPSILON: Ticks = 1e-6;

function getNextGridLine(origin: Ticks, spacing: Ticks, after: Ticks): Ticks {
  return (
    origin +
    (Math.floor((after - origin + TICK_EPSILON) / spacing) + 1) * spacing
  );
}

/**
 * Converts ticks to frames. Bar lines are rounded from their exact time, so there is no drift. Notes are
 * rounded relative to their bar line, so their error is under one frame and repeated bars are identical.
 */
export class Transport {
  frame: Frames = 0;
  timing: RenderTiming;
  private tick: Ticks = 0;
  /** The fractional frame and the elapsed ticks at tick 0 of the current loop pass. */
  private loopOrigin = { frame: 0, elapsed: 0 };
  /** The last bar line or jump. Note frames are computed relative to it. */
  private anchor = { tick: 0, frame: 0 };
  private hasJumped = false;

  constructor(
    private readonly plan: RenderPlan,
    project: Project,
  ) {
    this.timing = buildRenderTiming(plan, project);
  }

  get isPastEnd(): boolean {
    return this.tick >= this.timing.timeline.length;
  }

  update(project: Project): void {
    const exact = this.getExactFrameAt(this.tick);
    const { tempo } = this.timing;
    this.timing = buildRenderTiming(this.plan, project);
    const { loop } = this.timing;
    const tick = loop ? wrapIntoLoop(loop, this.tick) : this.tick;
    if (tick !== this.tick || tempo !== this.timing.tempo) {
      this.jump(tick, exact);
    }
    this.hasJumped = true;
  }

  /** The next bar, truncated at the start tick. Null once the start tick is reached. */
  takeSeekSlice(): Slice | null {
    const { start } = this.timing;
    return this.tick < start ? this.advance(Infinity, start) : null;
  }

  takeSlice(): Slice {
    const { framesPerTick, loop } = this.timing;
    const maxTicks =
      (MAX_SLICE_DURATION * this.plan.sampleRate) / framesPerTick;
    const size = SLICE_LENGTHS.find(ticks => ticks <= maxTicks) ?? 1;
    return this.advance(size, loop?.to ?? Infinity);
  }

  private advance(size: Ticks, stop: Ticks): Slice {
    const { tick, frame: from } = this;
    const anchorFrame = this.anchor.frame;
    const { timeline, loop, tempo, framesPerTick } = this.timing;
    const section = findSection(timeline, tick);
    const barLength = ticksPerBar(section?.signature ?? FOUR_FOUR);
    const barEnd = getNextGridLine(
      section?.start ?? timeline.length,
      barLength,
      tick,
    );
    const gridLine = getNextGridLine(barEnd - barLength, size, tick);
    const end = Math.min(gridLine, barEnd, stop);
    const events = this.scheduleEventsUpTo(end, section);

    const exact = this.getExactFrameAt(end);
    const isOnLine = end === barEnd || end === stop;
    const to = Math.max(
      from,
      isOnLine ? Math.round(exact) : this.getFrameAt(end),
    );
    const endsLoop = end === loop?.to;
    this.tick = end;
    this.frame = to;
    if (endsLoop) {
      this.jump(loop.from, exact);
    } else if (end === barEnd) {
      this.anchor = { tick: end, frame: to };
    }
    const parts = section?.parts ?? null;
    const meter = { tempo, barLength, framesPerTick };
    return { from, to, tick, anchorFrame, events, parts, endsLoop, ...meter };
  }

  private scheduleEventsUpTo(
    end: Ticks,
    section: Section | undefined,
  ): ScheduledEvent[] {
    const { timeline } = this.timing;
    const scheduleEvent = (
      tick: Ticks,
      { event, pass }: PlacedEvent,
    ): ScheduledEvent => ({
      frame: this.getFrameAt(tick),
      elapsed: this.loopOrigin.elapsed + tick,
      group: pass.part.group,
      event,
    });
    // After a jump or an update, the section's earlier fader points are applied again.
    const pastEvents =
      this.hasJumped && section
        ? placeEvents(timeline, section.start, this.tick)
        : [];
    this.hasJumped = false;
    const sliceEvents = placeEvents(timeline, this.tick, end);
    return pastEvents
      .filter(({ event }) => isFaderPoint(event))
      .map(placed => scheduleEvent(this.tick, placed))
      .concat(sliceEvents.map(placed => scheduleEvent(placed.tick, placed)));
  }

  private jump(tick: Ticks, exactFrame: number): void {
    this.loopOrigin = {
      frame: exactFrame - tick * this.timing.framesPerTick,
      elapsed: this.loopOrigin.elapsed + this.tick - tick,
    };
    this.anchor = { tick, frame: this.frame };
    this.tick = tick;
    this.hasJumped = true;
  }

  private getExactFrameAt(tick: Ticks): number {
    return this.loopOrigin.frame + tick * this.timing.framesPerTick;
  }

  private getFrameAt(tick: Ticks): Frames {
    const { anchor, timing } = this;
    return (
      anchor.frame + Math.round((tick - anchor.tick) * timing.framesPerTick)
    );
  }
}

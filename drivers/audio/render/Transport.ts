import { isFaderPoint } from '../../../src/music/patterns';
import type { PatternEvent, Project } from '../../../src/music/project';
import { FOUR_FOUR, ticksPerBar } from '../../../src/music/time';
import {
  placeEvents,
  type Part,
  type PlacedEvent,
  type Section,
} from '../../../src/music/timeline';
import type { Group } from '../../../src/types/ids';
import type { Bpm, Frames, Seconds, Ticks } from '../../../src/types/units';
import type { Span } from '../Line';
import { planCourse, tickInLoop, type Course, type RenderPlan } from './course';

export interface Cue {
  frame: Frames;
  /** Ticks since the render began, counting on through loops. */
  elapsed: Ticks;
  group: Group;
  event: PatternEvent;
}

/** The piece that is rendered at once. Slices lie on the bar's grid, so a repeat is cut alike. */
export interface Slice extends Span {
  tick: Ticks;
  cues: Cue[];
  /** Null in the tails after the passage. */
  parts: readonly Part[] | null;
  tempo: Bpm;
  barLength: Ticks;
  framesPerTick: number;
  endsLoop: boolean;
}

const SLICE_CHOICES: readonly Ticks[] = [96, 48, 24, 12, 6];
const LONGEST_SLICE: Seconds = 0.17;
/** Bars of odd signatures are not whole ticks, so a bar line may be missed by a hair. */
const HAIR: Ticks = 1e-6;

function nextLine(origin: Ticks, spacing: Ticks, after: Ticks): Ticks {
  return origin + (Math.floor((after - origin + HAIR) / spacing) + 1) * spacing;
}

/**
 * Walks through a passage, turning ticks into frames. Each bar line falls on the frame nearest
 * to its exact time, so nothing drifts. Notes count from their bar line, so they are less than
 * a frame from their exact time, and a repeated bar is the same to the frame.
 */
export class Transport {
  frame: Frames = 0;
  course: Course;
  private tick: Ticks = 0;
  /** The exact frame, and the ticks elapsed, at which this lap's tick 0 lies. */
  private lap = { frame: 0, elapsed: 0 };
  /** The last bar line or jump, from which notes count. */
  private anchor = { tick: 0, frame: 0 };
  private hasJumped = false;

  constructor(
    private readonly plan: RenderPlan,
    project: Project,
  ) {
    this.course = planCourse(plan, project);
  }

  get isPastEnd(): boolean {
    return this.tick >= this.course.timeline.length;
  }

  update(project: Project): void {
    const exact = this.exactFrameOf(this.tick);
    const { tempo } = this.course;
    this.course = planCourse(this.plan, project);
    const tick = tickInLoop(this.course.loop, this.tick);
    if (tick !== this.tick || tempo !== this.course.tempo) {
      this.jump(tick, exact);
    }
    this.hasJumped = true;
  }

  /** The next bar, or what lies of it before the start tick. Null once that is reached. */
  nextBeforeStart(): Slice | null {
    const { start } = this.course;
    return this.tick < start ? this.advance(Infinity, start) : null;
  }

  next(): Slice {
    const { framesPerTick, loop } = this.course;
    const longest = (LONGEST_SLICE * this.plan.sampleRate) / framesPerTick;
    const size = SLICE_CHOICES.find(ticks => ticks <= longest) ?? 1;
    return this.advance(size, loop?.to ?? Infinity);
  }

  private advance(size: Ticks, stop: Ticks): Slice {
    const { tick, frame: from } = this;
    const { timeline, loop, tempo, framesPerTick } = this.course;
    const section = timeline.sections.find(
      ({ start, length }) => tick < start + length,
    );
    const barLength = ticksPerBar(section?.signature ?? FOUR_FOUR);
    const barEnd = nextLine(section?.start ?? timeline.length, barLength, tick);
    const gridLine = nextLine(barEnd - barLength, size, tick);
    const end = Math.min(gridLine, barEnd, stop);
    const cues = this.cuesUpTo(end, section);

    const exact = this.exactFrameOf(end);
    const isOnLine = end === barEnd || end === stop;
    const to = Math.max(from, isOnLine ? Math.round(exact) : this.frameOf(end));
    const endsLoop = end === loop?.to;
    this.tick = end;
    this.frame = to;
    if (endsLoop) {
      this.jump(loop.from, exact);
    } else if (end === barEnd) {
      this.anchor = { tick: end, frame: to };
    }
    const parts = section?.parts ?? null;
    const pace = { tempo, barLength, framesPerTick };
    return { from, to, tick, cues, parts, endsLoop, ...pace };
  }

  private cuesUpTo(end: Ticks, section: Section | undefined): Cue[] {
    const { timeline } = this.course;
    const cueAt = (tick: Ticks, { event, pass }: PlacedEvent): Cue => ({
      frame: this.frameOf(tick),
      elapsed: this.lap.elapsed + tick,
      group: pass.part.group,
      event,
    });
    // After a jump or an edit, the faders catch up with the points that lie behind.
    const behind =
      this.hasJumped && section
        ? placeEvents(timeline, section.start, this.tick)
        : [];
    this.hasJumped = false;
    const ahead = placeEvents(timeline, this.tick, end);
    return behind
      .filter(({ event }) => isFaderPoint(event))
      .map(placed => cueAt(this.tick, placed))
      .concat(ahead.map(placed => cueAt(placed.tick, placed)));
  }

  private jump(tick: Ticks, exactFrame: number): void {
    this.lap = {
      frame: exactFrame - tick * this.course.framesPerTick,
      elapsed: this.lap.elapsed + this.tick - tick,
    };
    this.anchor = { tick, frame: this.frame };
    this.tick = tick;
    this.hasJumped = true;
  }

  private exactFrameOf(tick: Ticks): number {
    return this.lap.frame + tick * this.course.framesPerTick;
  }

  private frameOf(tick: Ticks): Frames {
    const { anchor, course } = this;
    return (
      anchor.frame + Math.round((tick - anchor.tick) * course.framesPerTick)
    );
  }
}

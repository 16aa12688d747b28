import { wrapIntoLoop } from '../../music/loopRange';
import { getTickDuration } from '../../music/time';
import type { Milliseconds, Ticks } from '../../types/units';
import type { PreviewPlan } from './previewPlan';

/** How far back `getTickAtTime` can answer. */
const HISTORY_DURATION: Milliseconds = 2000;

export interface TransportPosition {
  tick: Ticks;
  time: Milliseconds;
}

/** The ticks from `tick` up to `endTick`, played at one tempo from `time`. */
export interface Segment extends TransportPosition {
  endTick: Ticks;
  msPerTick: Milliseconds;
}

/** Maps `Clock` time to ticks of a looping passage, one scheduled segment at a time. */
export class PreviewTransport {
  private segments: Segment[] = [];

  /** `cursor` is the first position that has not been scheduled. */
  constructor(public cursor: TransportPosition) {}

  /** Moves the cursor to at least `time`, and returns the segments that it passed. */
  advanceTo(
    time: Milliseconds,
    { tempo, loop }: PreviewPlan['timing'],
  ): Segment[] {
    const msPerTick = getTickDuration(tempo);
    const added: Segment[] = [];
    while (this.cursor.time < time && loop.to > loop.from) {
      const startTime = this.cursor.time;
      const tick = wrapIntoLoop(loop, this.cursor.tick);
      const tickCount = Math.ceil((time - startTime) / msPerTick);
      const endTick = Math.min(loop.to, Math.floor(tick) + tickCount);
      added.push({ tick, endTick, time: startTime, msPerTick });
      this.cursor = {
        tick: wrapIntoLoop(loop, endTick),
        time: startTime + (endTick - tick) * msPerTick,
      };
    }
    this.segments = this.segments
      .filter(segment => segment.time > time - HISTORY_DURATION)
      .concat(added);
    return added;
  }

  /** Moves the cursor in time, to follow the audio device's clock. */
  shiftTime(offset: Milliseconds): void {
    this.cursor = { ...this.cursor, time: this.cursor.time + offset };
  }

  /** A time outside the scheduled segments is clamped to the nearest one. */
  getTickAtTime(time: Milliseconds): Ticks {
    const started = this.segments.filter(segment => segment.time <= time);
    const segment = started[started.length - 1] ?? this.segments[0];
    if (!segment) {
      return this.cursor.tick;
    }
    const elapsedTicks = Math.max(0, time - segment.time) / segment.msPerTick;
    return Math.min(segment.endTick, segment.tick + elapsedTicks);
  }
}

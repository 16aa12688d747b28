import type { Milliseconds, Ticks } from '../../types/units';
import type { TransportPosition } from '../preview/PreviewTransport';

/** Converts `Clock` time to ticks since the first recorded pass of a Preview loop began. */
export class LoopClock {
  /** The `Clock` time of position 0. */
  originTime: Milliseconds;

  /** `cursor` must lie less than one pass after the start of Preview, which is `countInTicks` before position 0. */
  constructor(
    private readonly loopLength: Ticks,
    private readonly tickDuration: Milliseconds,
    readonly countInTicks: Ticks,
    cursor: TransportPosition,
  ) {
    const elapsedTicks = this.wrapPosition(cursor.tick + countInTicks);
    this.originTime =
      cursor.time + (countInTicks - elapsedTicks) * tickDuration;
  }

  /** Follows the drift of Preview's transport, which runs on the audio device's clock. */
  synchronise(cursor: TransportPosition): void {
    const passCount = Math.round(
      (this.getPosition(cursor.time) - cursor.tick) / this.loopLength,
    );
    this.originTime =
      cursor.time -
      (passCount * this.loopLength + cursor.tick) * this.tickDuration;
  }

  /** Fractional, negative during the count-in, and not wrapped at the loop point. */
  getPosition(time: Milliseconds): Ticks {
    return (time - this.originTime) / this.tickDuration;
  }

  wrapPosition(position: Ticks): Ticks {
    return ((position % this.loopLength) + this.loopLength) % this.loopLength;
  }
}

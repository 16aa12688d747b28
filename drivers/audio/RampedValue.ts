import type { FrameRange } from '../../src/music/frameRange';
import type { Frames } from '../../src/types/units';

interface Breakpoint {
  frame: Frames;
  level: number;
}

/** A piecewise-linear value over frames: an envelope, a fader glide or a sidechain gain. */
export class RampedValue {
  private readonly breakpoints: Breakpoint[];

  constructor(level: number) {
    this.breakpoints = [{ frame: -Infinity, level }];
  }

  /** The value after the last ramp. */
  get target(): number {
    return this.breakpoints[this.breakpoints.length - 1].level;
  }

  get settledFrame(): Frames {
    return this.breakpoints[this.breakpoints.length - 1].frame;
  }

  /** Equal for two instances only if their breakpoints are equal. */
  get cacheKey(): string {
    return this.breakpoints
      .map(({ frame, level }) => `${frame}:${level}`)
      .join();
  }

  getValueAt(frame: Frames): number {
    const { breakpoints } = this;
    let index = breakpoints.length - 1;
    while (index > 0 && breakpoints[index].frame > frame) {
      index -= 1;
    }
    const before = breakpoints[index];
    const after = breakpoints[Math.min(index + 1, breakpoints.length - 1)];
    if (after.level === before.level || frame < before.frame) {
      return before.level;
    }
    const fraction = (frame - before.frame) / (after.frame - before.frame);
    return before.level + (after.level - before.level) * fraction;
  }

  /** Replaces everything from `start` with a ramp that reaches `level` after `duration`. */
  rampTo(level: number, start: Frames, duration: Frames): void {
    const { breakpoints } = this;
    const startPoint = { frame: start, level: this.getValueAt(start) };
    while (breakpoints.length > 0 && this.settledFrame >= start) {
      breakpoints.pop();
    }
    const frame = start + Math.max(1, Math.round(duration));
    breakpoints.push(startPoint, { frame, level });
  }

  isRampingIn(range: FrameRange): boolean {
    return this.settledFrame > range.from;
  }

  isConstantAt(level: number, range: FrameRange): boolean {
    return this.target === level && !this.isRampingIn(range);
  }

  getBreakpointFrames({ from, to }: FrameRange): Frames[] {
    return this.breakpoints
      .map(breakpoint => breakpoint.frame)
      .filter(frame => frame > from && frame < to);
  }

  discardBefore(frame: Frames): void {
    while (this.breakpoints.length > 1 && this.breakpoints[1].frame <= frame) {
      this.breakpoints.shift();
    }
  }
}

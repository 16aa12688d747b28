import type { Frames } from '../../src/types/units';

/** A stretch of a render's frames, up to but without `to`. */
export interface Span {
  from: Frames;
  to: Frames;
}

interface Corner {
  frame: Frames;
  level: number;
}

/** A level that moves in straight ramps: an envelope, a gliding fader or a duck. */
export class Line {
  private readonly corners: Corner[];

  constructor(level: number) {
    this.corners = [{ frame: -Infinity, level }];
  }

  /** The level at which it comes to rest. */
  get target(): number {
    return this.corners[this.corners.length - 1].level;
  }

  get restsFrom(): Frames {
    return this.corners[this.corners.length - 1].frame;
  }

  /** The same for two lines only if they take the same course. */
  get name(): string {
    return this.corners.map(({ frame, level }) => `${frame}:${level}`).join();
  }

  at(frame: Frames): number {
    const { corners } = this;
    let index = corners.length - 1;
    while (index > 0 && corners[index].frame > frame) {
      index -= 1;
    }
    const before = corners[index];
    const after = corners[Math.min(index + 1, corners.length - 1)];
    if (after.level === before.level || frame < before.frame) {
      return before.level;
    }
    const part = (frame - before.frame) / (after.frame - before.frame);
    return before.level + (after.level - before.level) * part;
  }

  /** Leaves its course at `start`, and reaches `level` after `duration`. */
  rampTo(level: number, start: Frames, duration: Frames): void {
    const { corners } = this;
    const departure = { frame: start, level: this.at(start) };
    while (corners.length > 0 && this.restsFrom >= start) {
      corners.pop();
    }
    const frame = start + Math.max(1, Math.round(duration));
    corners.push(departure, { frame, level });
  }

  movesIn(span: Span): boolean {
    return this.restsFrom > span.from;
  }

  restsAt(level: number, span: Span): boolean {
    return this.target === level && !this.movesIn(span);
  }

  cornersIn({ from, to }: Span): Frames[] {
    return this.corners
      .map(corner => corner.frame)
      .filter(frame => frame > from && frame < to);
  }

  forgetBefore(frame: Frames): void {
    while (this.corners.length > 1 && this.corners[1].frame <= frame) {
      this.corners.shift();
    }
  }
}

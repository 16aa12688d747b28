import type { FrameRange } from '../../../src/music/frameRange';
import type { Frames } from '../../../src/types/units';

/** From `age`, the position advances by `step` source frames per output frame. */
interface SpeedChange {
  age: Frames;
  position: number;
  step: number;
}

/** Maps a voice's age, in output frames since its start, to a position in its source. */
export class ReadCursor {
  private speedChanges: SpeedChange[];

  constructor(step: number) {
    this.speedChanges = [{ age: 0, position: 0, step }];
  }

  get step(): number {
    return this.latest.step;
  }

  get hasConstantSpeed(): boolean {
    return this.latest.age === 0;
  }

  /** Equal for two cursors only if their speed changes are equal. */
  get cacheKey(): string {
    return this.speedChanges
      .map(({ age, position, step }) => `${age},${position},${step}`)
      .join();
  }

  /** `age` must not precede the latest speed change. */
  getPositionAt(age: Frames): number {
    const { latest } = this;
    return latest.position + (age - latest.age) * latest.step;
  }

  getAgeAt(position: number): Frames {
    const { latest } = this;
    return latest.age + Math.ceil((position - latest.position) / latest.step);
  }

  changeSpeed(age: Frames, step: number): void {
    const position = this.getPositionAt(age);
    if (this.latest.age === age) {
      this.speedChanges.pop();
    }
    this.speedChanges.push({ age, position, step });
  }

  /** Splits `ages` into runs of constant speed. */
  getRuns(ages: FrameRange): (SpeedChange & { frames: Frames })[] {
    return this.speedChanges.flatMap((change, index) => {
      const age = Math.max(ages.from, change.age);
      const end = Math.min(
        ages.to,
        this.speedChanges[index + 1]?.age ?? Infinity,
      );
      const position = change.position + (age - change.age) * change.step;
      const frames = end - age;
      return frames > 0 ? [{ age, position, step: change.step, frames }] : [];
    });
  }

  discardPastSpeeds(): void {
    this.speedChanges = [this.latest];
  }

  private get latest(): SpeedChange {
    return this.speedChanges[this.speedChanges.length - 1];
  }
}

import type { Frames } from '../../../src/types/units';
import type { Span } from '../Line';

/** From this age on, the voice moves along its tape by `step` a frame. */
interface Move {
  age: Frames;
  position: number;
  step: number;
}

/** Where a voice is on its tape at each age, through every change of pitch. */
export class Playhead {
  private moves: Move[];

  constructor(step: number) {
    this.moves = [{ age: 0, position: 0, step }];
  }

  get step(): number {
    return this.latest.step;
  }

  get hasKeptItsSpeed(): boolean {
    return this.latest.age === 0;
  }

  /** The same for two playheads only if they move alike. */
  get name(): string {
    return this.moves
      .map(({ age, position, step }) => `${age},${position},${step}`)
      .join();
  }

  /** For an age since the latest change of speed. */
  positionAt(age: Frames): number {
    const { latest } = this;
    return latest.position + (age - latest.age) * latest.step;
  }

  ageAt(position: number): Frames {
    const { latest } = this;
    return latest.age + Math.ceil((position - latest.position) / latest.step);
  }

  changeSpeed(age: Frames, step: number): void {
    const position = this.positionAt(age);
    if (this.latest.age === age) {
      this.moves.pop();
    }
    this.moves.push({ age, position, step });
  }

  /** Cuts a span of ages into runs of one speed each. */
  runsIn(ages: Span): (Move & { frames: Frames })[] {
    return this.moves.flatMap((move, index) => {
      const age = Math.max(ages.from, move.age);
      const end = Math.min(ages.to, this.moves[index + 1]?.age ?? Infinity);
      const position = move.position + (age - move.age) * move.step;
      const frames = end - age;
      return frames > 0 ? [{ age, position, step: move.step, frames }] : [];
    });
  }

  forgetPastSpeeds(): void {
    this.moves = [this.latest];
  }

  private get latest(): Move {
    return this.moves[this.moves.length - 1];
  }
}

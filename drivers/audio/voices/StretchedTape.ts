import type { Frames, Hertz, Seconds } from '../../../src/types/units';
import { bestMatch, crossfadeFrom, roughPeak } from '../kernels/splice';
import { readPadded, type Tape } from './tape';

const PIECE: Seconds = 0.02;
const CROSSFADE: Seconds = 0.008;
/** How far the sound may stray from its time, either way. The whole range holds a wave of 50 Hz. */
const LEEWAY: Seconds = 0.01;
/** How far it may stray so that a drum hit is neither lost nor doubled. */
const LEEWAY_FOR_ATTACKS: Seconds = 0.03;

/**
 * A tape at another length and the same pitch (WSOLA). The sound plays at its own speed, and
 * whenever it has strayed from its time, it is spliced to a place there that looks alike.
 * It is stretched only as far as it is played.
 */
export class StretchedTape implements Tape {
  readonly channels: number;
  private readonly samples: Int16Array;
  private filled: Frames = 0;
  /** Where in the source the last piece ended. */
  private place: Frames = 0;

  constructor(
    private readonly source: Tape,
    private readonly sampleRate: Hertz,
    readonly length: Frames,
  ) {
    this.channels = source.channels;
    this.samples = new Int16Array(length * source.channels);
  }

  read(from: Frames, to: Frames): Int16Array {
    while (this.filled < to) {
      this.addPiece();
    }
    return this.samples.subarray(from * this.channels, to * this.channels);
  }

  windTo(to: Frames): boolean {
    const isThere = this.filled >= Math.min(to, this.length);
    if (!isThere) {
      this.addPiece();
    }
    return isThere;
  }

  private addPiece(): void {
    const frames = Math.min(this.framesIn(PIECE), this.length - this.filled);
    const start = this.nextStart();
    const piece = this.samples.subarray(this.filled * this.channels);
    piece.set(this.sourceAt(start, frames));
    if (start !== this.place) {
      crossfadeFrom(this.sourceAt(this.place, this.framesIn(CROSSFADE)), piece);
    }
    this.place = start + frames;
    this.filled += frames;
  }

  private nextStart(): Frames {
    const { place, source } = this;
    const leeway = this.framesIn(LEEWAY);
    const crossfade = this.framesIn(CROSSFADE);
    const lastWhole = source.length - this.framesIn(PIECE + CROSSFADE + LEEWAY);
    const onTime = Math.round((this.filled * source.length) / this.length);
    const wanted = Math.max(0, Math.min(onTime, lastWhole));
    const strayed = Math.abs(place - wanted);
    if (strayed <= leeway) {
      return place;
    }
    const earliest = Math.max(0, wanted - leeway);
    const model = this.sourceAt(place, crossfade);
    const range = this.sourceAt(earliest, 2 * leeway + crossfade);
    const start = earliest + bestMatch(model, range, this.channels);
    const canWait = strayed < this.framesIn(LEEWAY_FOR_ATTACKS);
    return canWait && this.hasAttackBetween(place, start) ? place : start;
  }

  private hasAttackBetween(one: Frames, other: Frames): boolean {
    const from = Math.min(one, other);
    const frames = Math.abs(one - other) + this.framesIn(CROSSFADE);
    const lead = this.framesIn(PIECE);
    const before = roughPeak(this.sourceAt(from - lead, lead));
    return roughPeak(this.sourceAt(from, frames)) > 2 * before;
  }

  private sourceAt(from: Frames, frames: Frames): Int16Array {
    return readPadded(this.source, from, from + frames);
  }

  private framesIn(time: Seconds): Frames {
    return Math.ceil(time * this.sampleRate);
  }
}

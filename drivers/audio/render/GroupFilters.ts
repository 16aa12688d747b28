import { NEUTRAL_POSITIONS } from '../../../src/music/faders';
import type { StereoAudio } from '../../../src/services/AudioEngine';
import type { Frames, Hertz } from '../../../src/types/units';
import { onePoleHighPass, tuningFor, twoPole } from '../kernels/filters';
import { edgesOf } from '../layers';
import type { Line, Span } from '../Line';
import { highPassHertz, lowPassHertz } from '../response';
import { isMono, Scratch, silence } from '../stereo';
import { controlFrames, type GroupFaders } from './GroupFaders';

const LOW_PASS = { dry: 0, low: 1, high: 0 };
const INAUDIBLE = 1e-7;

/** What one side's filters hold between slices. */
class Memory {
  readonly all = new Float32Array(3);
  readonly lowPass = this.all.subarray(0, 2);
  readonly highPass = this.all.subarray(2);
}

function isAudible(level: number): boolean {
  return Math.abs(level) > INAUDIBLE;
}

/** Visits a span in pieces that are short enough to hold the fader still in. */
function inPieces(
  fader: Line,
  span: Span,
  visit: (from: Frames, to: Frames, position: number) => void,
): void {
  const edges = edgesOf(span, fader.movesIn(span) ? controlFrames(span) : []);
  for (let next = 1; next < edges.length; next++) {
    const position = fader.at(edges[next]);
    visit(edges[next - 1] - span.from, edges[next] - span.from, position);
  }
}

/** A group's LPF and HPF. An open filter costs nothing. */
export class GroupFilters {
  private readonly left = new Memory();
  private readonly right = new Memory();
  private readonly scratch = new Scratch();

  constructor(
    private readonly faders: GroupFaders,
    private readonly sampleRate: Hertz,
  ) {}

  get isRinging(): boolean {
    return this.left.all.some(isAudible) || this.right.all.some(isAudible);
  }

  /** Null stands for silence. */
  apply(voices: StereoAudio | null, span: Span): StereoAudio | null {
    const { left, right } = this;
    const { LPF, HPF } = this.faders.lines;
    const isOpen =
      LPF.restsAt(NEUTRAL_POSITIONS.LPF, span) &&
      HPF.restsAt(NEUTRAL_POSITIONS.HPF, span);
    if ((isOpen || !voices) && !this.isRinging) {
      return voices;
    }
    const frames = span.to - span.from;
    const input = voices ?? silence(frames, 1);
    const output = this.scratch.take(frames);
    const sidesDiffer = left.all.some((held, i) =>
      isAudible(held - right.all[i]),
    );
    this.filterSide(output.left, input.left, left, span);
    if (isMono(input) && !sidesDiffer) {
      right.all.set(left.all);
      return { left: output.left, right: output.left };
    }
    this.filterSide(output.right, input.right, right, span);
    return output;
  }

  private filterSide(
    samples: Float32Array,
    input: Float32Array,
    memory: Memory,
    span: Span,
  ): void {
    samples.set(input);
    this.lowPass(samples, memory.lowPass, span);
    this.highPass(samples, memory.highPass, span);
  }

  private lowPass(
    samples: Float32Array,
    state: Float32Array,
    span: Span,
  ): void {
    const { LPF } = this.faders.lines;
    inPieces(LPF, span, (from, to, position) => {
      if (position === NEUTRAL_POSITIONS.LPF) {
        state.fill(0);
        return;
      }
      if (LPF.at(span.from + from) === NEUTRAL_POSITIONS.LPF) {
        // A filter that closes on a sound takes it up where it is, or it would click.
        state[1] = samples[from];
      }
      const tuning = tuningFor(lowPassHertz(position), this.sampleRate);
      twoPole(samples, from, to, state, tuning, Math.SQRT1_2, LOW_PASS);
    });
  }

  private highPass(
    samples: Float32Array,
    state: Float32Array,
    span: Span,
  ): void {
    inPieces(this.faders.lines.HPF, span, (from, to, position) => {
      const depth = position === NEUTRAL_POSITIONS.HPF ? 0 : 1;
      if (depth > 0 || state.some(isAudible)) {
        // Left unwarped, the slope stays right for a corner near or past half the sample rate.
        const tuning = (Math.PI * highPassHertz(position)) / this.sampleRate;
        onePoleHighPass(samples, from, to, state, tuning, depth);
      }
    });
  }
}

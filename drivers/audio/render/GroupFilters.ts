import { NEUTRAL_POSITIONS } from '../../../src/music/faders';
import type { FrameRange } from '../../../src/music/frameRange';
import type { StereoAudio } from '../../../src/services/AudioEngine';
import type { Frames, Hertz } from '../../../src/types/units';
import {
  applyOnePoleHighPass,
  prewarpCutoff,
  applyTwoPoleFilter,
} from '../kernels/filters';
import { mixInputs } from '../kernels/mix';
import { listBoundaries } from '../layers';
import type { RampedValue } from '../RampedValue';
import { getHighPassCutoff, getLowPassCutoff } from '../response';
import { isMono, ScratchBuffer, createSilence } from '../stereo';
import { listControlFrames } from './controlFrames';
import type { GroupFaders } from './GroupFaders';

const LOW_PASS = { dry: 0, low: 1, high: 0 };
const INAUDIBLE = 1e-7;
/** A glide can sweep nine octaves in 0.2 s, so coarser cutoff steps cause zipper noise. */
const CUTOFF_UPDATE_PERIOD: Frames = 64;
/** The LPF delays the signal even at its highest cutoff, so it is crossfaded to the bypass over this much fader travel. */
const BYPASS_CROSSFADE_TRAVEL = 0.03;

/** One channel's filter state, carried between slices. */
class FilterState {
  readonly all = new Float32Array(3);
  readonly lowPass = this.all.subarray(0, 2);
  readonly highPass = this.all.subarray(2);
}

function getLowPassMix(position: number): number {
  return Math.min(
    1,
    (NEUTRAL_POSITIONS.LPF - position) / BYPASS_CROSSFADE_TRAVEL,
  );
}

function isAudible(level: number): boolean {
  return Math.abs(level) > INAUDIBLE;
}

/** Splits `range` into blocks within which the fader is treated as constant. */
function forEachControlBlock(
  fader: RampedValue,
  range: FrameRange,
  visit: (from: Frames, to: Frames, position: number) => void,
): void {
  const edges = listBoundaries(
    range,
    fader.isRampingIn(range)
      ? listControlFrames(range, CUTOFF_UPDATE_PERIOD)
      : [],
  );
  for (let next = 1; next < edges.length; next++) {
    const position = fader.getValueAt(edges[next]);
    visit(edges[next - 1] - range.from, edges[next] - range.from, position);
  }
}

/** A group's LPF and HPF. A fully open filter is bypassed. */
export class GroupFilters {
  hasTail = false;
  private readonly left = new FilterState();
  private readonly right = new FilterState();
  private readonly scratch = new ScratchBuffer();

  constructor(
    private readonly faders: GroupFaders,
    private readonly sampleRate: Hertz,
  ) {}

  /** Null represents silence, in `voices` and in the result. */
  apply(voices: StereoAudio | null, range: FrameRange): StereoAudio | null {
    const { LPF, HPF } = this.faders.positions;
    const isOpen =
      LPF.isConstantAt(NEUTRAL_POSITIONS.LPF, range) &&
      HPF.isConstantAt(NEUTRAL_POSITIONS.HPF, range);
    if ((isOpen || !voices) && !this.hasTail) {
      return voices;
    }
    const output = this.filterChannels(voices, range);
    this.hasTail = [this.left, this.right].some(state =>
      state.all.some(isAudible),
    );
    return output;
  }

  private filterChannels(
    voices: StereoAudio | null,
    range: FrameRange,
  ): StereoAudio {
    const { left, right } = this;
    const frames = range.to - range.from;
    const input = voices ?? createSilence(frames, 1);
    const output = this.scratch.getBuffer(frames);
    const sidesDiffer = left.all.some((value, i) =>
      isAudible(value - right.all[i]),
    );
    this.filterSide(output.left, input.left, left, range);
    if (isMono(input) && !sidesDiffer) {
      right.all.set(left.all);
      return { left: output.left, right: output.left };
    }
    this.filterSide(output.right, input.right, right, range);
    return output;
  }

  private filterSide(
    samples: Float32Array,
    input: Float32Array,
    filterState: FilterState,
    range: FrameRange,
  ): void {
    samples.set(input);
    this.applyLowPass(samples, input, filterState.lowPass, range);
    this.applyHighPass(samples, filterState.highPass, range);
  }

  private applyLowPass(
    samples: Float32Array,
    input: Float32Array,
    state: Float32Array,
    range: FrameRange,
  ): void {
    const { LPF } = this.faders.positions;
    forEachControlBlock(LPF, range, (from, to, position) => {
      const startMix = getLowPassMix(LPF.getValueAt(range.from + from));
      const endMix = getLowPassMix(position);
      if (startMix === 0 && endMix === 0) {
        state.fill(0);
        return;
      }
      if (startMix === 0) {
        // Starting from the current input avoids a step response.
        state[1] = samples[from];
      }
      const cutoff = prewarpCutoff(getLowPassCutoff(position), this.sampleRate);
      applyTwoPoleFilter(
        samples,
        from,
        to,
        state,
        cutoff,
        Math.SQRT1_2,
        LOW_PASS,
      );
      if (startMix < 1 || endMix < 1) {
        const slope = (endMix - startMix) / (to - from);
        const gain = startMix - slope * from;
        mixInputs(samples, from, to, [
          { samples, offset: 0, gain, slope },
          { samples: input, offset: 0, gain: 1 - gain, slope: -slope },
        ]);
      }
    });
  }

  private applyHighPass(
    samples: Float32Array,
    state: Float32Array,
    range: FrameRange,
  ): void {
    forEachControlBlock(
      this.faders.positions.HPF,
      range,
      (from, to, position) => {
        const depth = position === NEUTRAL_POSITIONS.HPF ? 0 : 1;
        if (depth > 0 || state.some(isAudible)) {
          // Left unwarped, the slope stays right for a corner near or past half the sample rate.
          const warpedCutoff =
            (Math.PI * getHighPassCutoff(position)) / this.sampleRate;
          applyOnePoleHighPass(samples, from, to, state, warpedCutoff, depth);
        }
      },
    );
  }
}

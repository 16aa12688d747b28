import { getFrameCount, type FloatAudio } from '../../../src/music/floatAudio';
import type { Frames } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { forEachBlock } from './forEachBlock';

/** In frames at the lower rate. */
const KERNEL_RADIUS = 40;
const ENTRIES_PER_FRAME = 512;
/** As a fraction of the lower Nyquist frequency, where the window's main lobe then ends. */
const CUTOFF = 1 - 4 / KERNEL_RADIUS;
const NUTTALL_COEFFICIENTS = [0.355768, 0.487396, 0.144232, 0.012604];
const BLOCK_LENGTH: Frames = 128;

/** One side of a windowed sinc, with two trailing zeros for interpolation at the radius. */
function createKernel(): Float64Array {
  const entryCount = KERNEL_RADIUS * ENTRIES_PER_FRAME;
  const kernel = new Float64Array(entryCount + 2);
  kernel[0] = CUTOFF;
  for (let i = 1; i < entryCount; i++) {
    const angle = (Math.PI * i) / ENTRIES_PER_FRAME;
    const windowGain = NUTTALL_COEFFICIENTS.reduce(
      (sum, coefficient, order) =>
        sum + coefficient * Math.cos((order * angle) / KERNEL_RADIUS),
      0,
    );
    kernel[i] = (windowGain * Math.sin(CUTOFF * angle)) / angle;
  }
  return kernel;
}

/** `scale` is the lower rate divided by the rate of `samples`. */
function interpolateSample(
  samples: Float32Array,
  position: number,
  kernel: Float64Array,
  scale: number,
): number {
  const radius = KERNEL_RADIUS / scale;
  const first = Math.max(0, Math.ceil(position - radius));
  const last = Math.min(samples.length - 1, Math.floor(position + radius));
  const entryStep = scale * ENTRIES_PER_FRAME;
  let sum = 0;
  for (let i = first; i <= last; i++) {
    const entry = (i < position ? position - i : i - position) * entryStep;
    const index = entry | 0;
    const lower = kernel[index];
    sum += samples[i] * (lower + (kernel[index + 1] - lower) * (entry - index));
  }
  return sum * scale;
}

/** Fills `output` by windowed-sinc interpolation, which supports any pair of rates. */
export function resampleBySinc(
  input: FloatAudio,
  output: FloatAudio,
): Steps<void> {
  const kernel = createKernel();
  const step = input.sampleRate / output.sampleRate;
  const scale = Math.min(1, 1 / step);

  function resampleBlock(from: Frames, to: Frames): void {
    output.channels.forEach((samples, channel) => {
      for (let i = from; i < to; i++) {
        samples[i] = interpolateSample(
          input.channels[channel],
          i * step,
          kernel,
          scale,
        );
      }
    });
  }

  return forEachBlock(getFrameCount(output), resampleBlock, BLOCK_LENGTH);
}

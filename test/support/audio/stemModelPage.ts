import { toReadableFile } from '../../../drivers/web/documentsReadable';
import { createStemModelRunner } from '../../../drivers/web/stemModel/createStemModelRunner';
import { getPeak, getRms, subtractSignals } from './measure';

const SAMPLE_RATE = 46875;
/** Spans two of the model's windows. */
const FRAME_COUNT = 10 * SAMPLE_RATE;

/** A sine under a half-sine envelope, so that resampling has no edge effects. */
function createTone(hertz: number) {
  return new Float32Array(FRAME_COUNT).map(
    (_, frame) =>
      Math.sin((Math.PI * frame) / FRAME_COUNT) *
      Math.sin((2 * Math.PI * hertz * frame) / SAMPLE_RATE),
  );
}

/** Separates a stereo tone, and describes each stem as a gain on the source plus a peak error. */
async function separateTone(
  modelBytes: number[],
  { abortsOnProgress = false } = {},
) {
  const channels = [220, 330].map(createTone);
  const controller = new AbortController();
  try {
    const stems = await createStemModelRunner().extractStems(
      toReadableFile(new File([Uint8Array.from(modelBytes)], 'model.onnx')),
      { sampleRate: SAMPLE_RATE, channels },
      {
        signal: controller.signal,
        onProgress: () => abortsOnProgress && controller.abort(),
      },
    );
    return Object.entries(stems).map(([name, stem]) => {
      const gain = getRms(stem.channels[0]) / getRms(channels[0]);
      const errors = channels.map((samples, channel) =>
        subtractSignals(
          stem.channels[channel],
          samples.map(sample => sample * gain),
        ),
      );
      return { name, gain, peakError: Math.max(...errors.map(getPeak)) };
    });
  } catch ({ code, message }) {
    return { code, message };
  }
}

Object.assign(globalThis, { separateTone });

import { getFrameCount, type FloatAudio } from '../../../src/music/floatAudio';
import type { Stems } from '../../../src/music/processing/analysis';
import { getAudioFormat } from '../../../src/music/processing/operations';
import { stepsBetween } from '../../../src/types/steps';
import type { Seconds } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { getWindowLength } from '../fft/windows';
import { forEachBlock } from '../processing/forEachBlock';
import { computeMasks, CONTEXT_RADIUS, createRegisters } from './masks';
import {
  addRemainderStem,
  allocateInstrumentStems,
  INSTRUMENT_NAMES,
  type InstrumentStems,
} from './remainder';
import { StereoStft } from './StereoStft';

const WINDOW_DURATION: Seconds = 0.09;
/** Below this ratio of side to mid energy, a stereo file is treated as mono. */
const MIN_SIDE_RATIO = 0.001;

function* detectStereoImage({
  channels: [left, right = left],
}: FloatAudio): Steps<boolean> {
  let midEnergy = 0;
  let sideEnergy = 0;
  yield* forEachBlock(left.length, (from, to) => {
    for (let i = from; i < to; i++) {
      const mid = left[i] + right[i];
      const side = left[i] - right[i];
      midEnergy += mid * mid;
      sideEnergy += side * side;
    }
  });
  return sideEnergy > MIN_SIDE_RATIO * midEnergy;
}

/** Only a sliding context of spectra is held in memory. */
function* separateInstruments(
  audio: FloatAudio,
  hasStereoImage: boolean,
): Steps<InstrumentStems> {
  const windowLength = getWindowLength(WINDOW_DURATION, audio.sampleRate);
  const stft = new StereoStft(windowLength);
  const { hopLength, binCount } = stft;
  const windowCount = Math.ceil(getFrameCount(audio) / hopLength) + 1;
  const registers = createRegisters(binCount, audio.sampleRate / windowLength);
  const stems = allocateInstrumentStems(getAudioFormat(audio));
  const context = [];
  for (let index = -CONTEXT_RADIUS; index < CONTEXT_RADIUS; index++) {
    context.push(stft.analyzeWindow(audio, index * hopLength));
    yield 0;
  }
  for (let index = 0; index < windowCount; index++) {
    const progress = index / windowCount;
    context.push(
      stft.analyzeWindow(audio, (index + CONTEXT_RADIUS) * hopLength),
    );
    yield progress;
    const masks = computeMasks(context, registers, hasStereoImage);
    for (const name of INSTRUMENT_NAMES) {
      yield progress;
      stft.synthesizeWindow(
        stems[name],
        index * hopLength,
        context[CONTEXT_RADIUS],
        masks[name],
      );
    }
    context.shift();
  }
  return stems;
}

export function* extractStems(audio: FloatAudio): Steps<Stems> {
  const hasStereoImage = yield* stepsBetween(0, 0.01, detectStereoImage(audio));
  const instruments = yield* stepsBetween(
    0.01,
    0.98,
    separateInstruments(audio, hasStereoImage),
  );
  return yield* stepsBetween(0.98, 1, addRemainderStem(audio, instruments));
}

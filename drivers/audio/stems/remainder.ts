import { getFrameCount, type FloatAudio } from '../../../src/music/floatAudio';
import type { Stems } from '../../../src/music/processing/analysis';
import {
  getAudioFormat,
  type AudioFormat,
} from '../../../src/music/processing/operations';
import type { Steps } from '../../../src/types/work';
import { mixInputs } from '../kernels/mix';
import { allocateAudio } from '../processing/levels';
import { forEachBlock } from '../processing/forEachBlock';

/** The stems that a separator estimates. `other` is the remainder. */
export const INSTRUMENT_NAMES = ['drums', 'bass', 'vocals', 'guitar'] as const;
export type InstrumentStems = Omit<Stems, 'other'>;

export function allocateInstrumentStems(format: AudioFormat): InstrumentStems {
  return {
    drums: allocateAudio(format),
    bass: allocateAudio(format),
    vocals: allocateAudio(format),
    guitar: allocateAudio(format),
  };
}

/** Adds `other` as `source` minus the instruments, so that the five stems sum to `source`. */
export function* addRemainderStem(
  source: FloatAudio,
  instruments: InstrumentStems,
): Steps<Stems> {
  const other = allocateAudio(getAudioFormat(source));
  const terms = [source, ...INSTRUMENT_NAMES.map(name => instruments[name])];
  yield* forEachBlock(getFrameCount(source), (from, to) =>
    other.channels.forEach((samples, channel) => {
      const inputs = terms.map(term => ({
        samples: term.channels[channel],
        gain: term === source ? 1 : -1,
        offset: 0,
        slope: 0,
      }));
      mixInputs(samples, from, to, inputs);
    }),
  );
  return { ...instruments, other };
}

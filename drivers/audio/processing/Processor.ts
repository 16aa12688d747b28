import type {
  EffectKind,
  EffectValues,
} from '../../../src/music/processing/effects';
import type { Frames, Hertz } from '../../../src/types/units';

/** Processes consecutive blocks in place. `frameOffset` is the number of frames already processed. */
export type Processor = (channels: Float32Array[], frameOffset: Frames) => void;

export type ProcessorFactory<Kind extends EffectKind> = (
  values: EffectValues<Kind>,
  sampleRate: Hertz,
) => Processor;

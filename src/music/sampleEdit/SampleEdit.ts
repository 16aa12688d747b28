import type { Hertz, MidiPitch } from '../../types/units';
import type { ChopSettings } from '../chop/slices';
import type { FloatAudio } from '../floatAudio';
import type { StemName } from '../processing/analysis';
import type { EffectOperation } from '../processing/effects';
import type { SoundSettings } from '../sound';
import type { Clip } from './clip';
import type { SoundKey } from './soundKey';
import type { Zone } from './zones';

/** A sound as float audio, of any length and sample rate. */
export interface EditableSound {
  name: string;
  audio: FloatAudio;
  settings: SoundSettings;
  key?: SoundKey | null;
}

export interface ChainEntry {
  /** Unique within the chain, and stable when the chain is reordered. */
  id: number;
  effect: EffectOperation;
  isEnabled: boolean;
}

/** Everything that the user has set. The audio is never modified, so no edit loses quality until it is saved. */
export interface SampleEdit {
  /** Rendered unless there are `zones`. */
  clip: Clip;
  /** The stems that `clip` was mixed from. Empty for the whole sound. */
  stemNames: readonly StemName[];
  /** In ascending key order. Empty for a plain sound. */
  zones: readonly Zone[];
  isNormalized: boolean;
  isReversed: boolean;
  isMono: boolean;
  /** Before repitching. */
  sampleRate: Hertz;
  repitchOctaves: number;
  chain: readonly ChainEntry[];
  chop: ChopSettings;
  /** Null uses the detected value. */
  key: SoundKey | null;
  rootNote: MidiPitch | null;
}

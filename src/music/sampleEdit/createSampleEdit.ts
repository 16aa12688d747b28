import { DEFAULT_CHOP } from '../chop/slices';
import { UNIT_SAMPLE_RATE } from '../samples/uploadFormat';
import { createClip } from './clip';
import { readZones } from './regions';
import type { EditableSound, SampleEdit } from './SampleEdit';

export function createSampleEdit(sound: EditableSound): SampleEdit {
  return {
    clip: createClip(sound.audio),
    stemNames: [],
    zones: readZones(sound),
    isNormalized: false,
    isReversed: false,
    isMono: false,
    sampleRate: Math.min(sound.audio.sampleRate, UNIT_SAMPLE_RATE),
    repitchOctaves: 0,
    chain: [],
    chop: DEFAULT_CHOP,
    key: sound.key?.confidence === null ? sound.key : null,
    rootNote: null,
  };
}

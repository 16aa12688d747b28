import type { Pad } from '../../../src/music/project';
import type { Sound } from '../../../src/music/sound';
import type { Frames, Hertz } from '../../../src/types/units';

const MIDDLE_C: Hertz = 440 * 2 ** (-9 / 12);
const CYCLE: Frames = 128;
const LENGTH: Frames = 8 * CYCLE;
/** Two overtones keep a bass line audible on a phone's speaker. */
const HARMONICS = [7000, 2400, 1200];
/** The tone loops indefinitely, so its release must be finite. */
const MAX_RELEASE = 48;

const samples = Int16Array.from({ length: LENGTH }, (_, frame) =>
  HARMONICS.reduce(
    (sum, level, index) =>
      sum + level * Math.sin((2 * Math.PI * (index + 1) * frame) / CYCLE),
    0,
  ),
);

/** The substitute for a Supertone engine, which only the unit can synthesise. */
export const PLAIN_TONE: Sound = {
  name: '',
  channels: 1,
  sampleRate: MIDDLE_C * CYCLE,
  size: samples.byteLength,
  crc: 0,
  settings: { 'sound.loopstart': 0, 'sound.loopend': LENGTH },
  pcm: new Uint8Array(samples.buffer),
};

export function buildPlainTonePad(pad: Pad): Pad {
  return {
    ...pad,
    trimStart: 0,
    trimLength: LENGTH,
    timeMode: 'off',
    playMode: pad.playMode === 'legato' ? 'legato' : 'key',
    release: Math.min(pad.release, MAX_RELEASE),
  };
}

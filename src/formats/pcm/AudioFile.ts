import type { SoundSettings } from '../../music/sound';
import type { Frames, Hertz } from '../../types/units';

/** An audio file whose header has been parsed. Samples are decoded on demand, so memory use follows the range. */
export interface AudioFile {
  /** AIFF allows a fraction. */
  sampleRate: Hertz;
  channelCount: number;
  frameCount: Frames;
  /** The sampler settings that the file carries. */
  settings: SoundSettings;
  /** One array per channel, with full scale at 1. The range must lie within the file. */
  readFrames(startFrame: Frames, frameCount: Frames): Promise<Float32Array[]>;
}

import { allocateChannels } from '../../music/floatAudio';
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
  /** True if `decodeFrames` streams a long range, which then needs no extra memory and does not block the UI. */
  isStreamed?: boolean;
  /** Fills one array per channel, all of one length, with full scale at 1. The range must lie within the file. */
  decodeFrames(
    startFrame: Frames,
    channels: readonly Float32Array[],
  ): Promise<void>;
}

/** Decodes a range of `file` into new arrays. */
export async function readFrames(
  file: Pick<AudioFile, 'channelCount' | 'decodeFrames'>,
  startFrame: Frames,
  frameCount: Frames,
): Promise<Float32Array[]> {
  const channels = allocateChannels(file.channelCount, frameCount);
  await file.decodeFrames(startFrame, channels);
  return channels;
}

import type { ByteCount, Hertz } from '../../types/units';
import { getTotalMemoryCost } from '../memory';
import {
  getOutputFormat,
  getPcmSize,
  type AudioFormat,
  type AudioOperation,
} from '../processing/operations';
import { framesOf, type SoundInfo } from '../sound';

/** The rate at which the units record. A higher one only costs memory. */
export const UNIT_SAMPLE_RATE: Hertz = 46875;

export interface UploadFormat {
  isMono: boolean;
  maxSampleRate: Hertz;
}

export const FULL_QUALITY: UploadFormat = {
  isMono: false,
  maxSampleRate: UNIT_SAMPLE_RATE,
};

export function getSoundFormat(sound: SoundInfo): AudioFormat {
  return {
    sampleRate: sound.sampleRate,
    channelCount: sound.channels,
    frameCount: framesOf(sound),
  };
}

/** Empty if `input` is already within the format. */
export function listConversions(
  input: AudioFormat,
  { isMono, maxSampleRate }: UploadFormat,
): AudioOperation[] {
  const operations: AudioOperation[] = [];
  if (isMono && input.channelCount > 1) {
    operations.push({ kind: 'mono' });
  }
  if (input.sampleRate > maxSampleRate) {
    operations.push({ kind: 'resample', sampleRate: maxSampleRate });
  }
  return operations;
}

export function getConvertedSize(
  sound: SoundInfo,
  format: UploadFormat,
): ByteCount {
  const input = getSoundFormat(sound);
  return getPcmSize(getOutputFormat(input, listConversions(input, format)));
}

export function getUploadCost(
  sounds: readonly SoundInfo[],
  format: UploadFormat,
): ByteCount {
  return getTotalMemoryCost(
    sounds.map(sound => getConvertedSize(sound, format)),
  );
}

import type { StemName } from '../../../music/processing/analysis';
import {
  getPcmSize,
  type AudioFormat,
} from '../../../music/processing/operations';
import { formatSeconds, formatSize, listed } from '../../../text/quantities';
import { capitalize } from '../../../text/sentences';
import type { Frames, Hertz } from '../../../types/units';

/** Such as "1.25s". */
export function formatFrames(frameCount: Frames, sampleRate: Hertz): string {
  return formatSeconds(frameCount / sampleRate);
}

export function formatChannels({ channelCount }: AudioFormat): string {
  return channelCount === 1 ? 'Mono' : 'Stereo';
}

export function formatAudioSize(format: AudioFormat): string {
  return formatSize(getPcmSize(format));
}

export function formatStemNames(names: readonly StemName[]): string {
  return capitalize(listed(names));
}

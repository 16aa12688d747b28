import { strToU8 } from 'fflate';
import type { Sound, SoundSettings } from '../../music/sound';
import { AppError } from '../../types/errors';
import type { ByteCount } from '../../types/units';
import { joinBytes } from '../bytes';
import { chunkHeader } from '../pcm/chunks';
import type { BitDepth } from '../pcm/stereoPcm';
import { type AudioShape, makeFormatChunk } from './sampleFormat';
import { makeSettingsChunks } from './settingsChunks';

const LARGEST: ByteCount = 0xffffffff;

interface WavDescription extends AudioShape {
  /** The size of the PCM data. */
  size: ByteCount;
  /** Defaults to 16. */
  bitDepth?: BitDepth;
  /** Left out for plain audio, such as a bounce. */
  settings?: SoundSettings;
}

/** All that comes before the PCM, so that long audio can be streamed after it. */
export function wavHeader(audio: WavDescription): Uint8Array {
  const chunks = joinBytes([
    strToU8('WAVE'),
    makeFormatChunk(audio, audio.bitDepth),
    ...(audio.settings ? makeSettingsChunks(audio.settings) : []),
    chunkHeader('data', audio.size),
  ]);
  const size = chunks.length + audio.size;
  if (size > LARGEST) {
    throw new AppError('limit', 'A WAV file cannot hold more than 4 GB.');
  }
  return joinBytes([chunkHeader('RIFF', size), chunks]);
}

/** As the official tool writes a sound, with all its settings. */
export function writeWav(sound: Sound): Uint8Array {
  return joinBytes([wavHeader(sound), sound.pcm]);
}

import type { SoundInfo } from '../../music/sound';
import { AppError } from '../../types/errors';
import type { ByteCount } from '../../types/units';
import { viewOf } from '../bytes';
import { makeChunk } from '../pcm/chunks';
import type { BitDepth } from '../pcm/stereoPcm';

const INTEGER = 1;
const FLOAT = 3;
const EXTENSIBLE = 0xfffe;
const PLAIN_SIZE: ByteCount = 16;
const SUBFORMAT_AT: ByteCount = 24;
const HIGHEST_RATE = 768000;

export type AudioShape = Pick<SoundInfo, 'channels' | 'sampleRate'>;

export interface SampleFormat extends AudioShape {
  isFloat: boolean;
  /** The room that one sample takes. */
  width: ByteCount;
  /** How many of those bits hold the sample. */
  bits: number;
}

export interface MultichannelFormat extends Omit<SampleFormat, 'channels'> {
  channels: number;
}

export function damagedWav(): AppError {
  return new AppError(
    'damagedSound',
    'This WAV file is damaged. Save it again from the program that made it.',
  );
}

export function parseFormatChunk(body: Uint8Array): MultichannelFormat {
  if (body.length < PLAIN_SIZE) {
    throw damagedWav();
  }
  const view = viewOf(body);
  const extensible =
    view.getUint16(0, true) === EXTENSIBLE && body.length >= SUBFORMAT_AT + 2;
  const encoding = view.getUint16(extensible ? SUBFORMAT_AT : 0, true);
  const channels = view.getUint16(2, true);
  const sampleRate = view.getUint32(4, true);
  const storedBits = view.getUint16(14, true);
  const bits = (extensible && view.getUint16(18, true)) || storedBits;

  if (encoding !== INTEGER && encoding !== FLOAT) {
    throw new AppError(
      'unrecognisedFile',
      'This WAV file is compressed. Save it again as a plain 16-bit or 24-bit WAV.',
    );
  }
  const isFloat = encoding === FLOAT;
  // Some programs give the size of a sample where that of a frame belongs.
  const width = Math.max(
    view.getUint16(12, true) / channels,
    Math.ceil(storedBits / 8),
  );
  const knownWidths = isFloat ? [4, 8] : [1, 2, 3, 4];
  const hasRate = sampleRate > 0 && sampleRate <= HIGHEST_RATE;
  if (!knownWidths.includes(width) || !hasRate) {
    throw damagedWav();
  }
  return { channels, sampleRate, isFloat, width, bits };
}

/** Accepts only mono and stereo. */
export function readFormatChunk(body: Uint8Array): SampleFormat {
  const { channels, ...format } = parseFormatChunk(body);
  if (channels > 2) {
    throw new AppError(
      'unrecognisedFile',
      `This WAV file has ${channels} channels. Save it again as mono or stereo.`,
    );
  }
  return { ...format, channels: channels === 1 ? 1 : 2 };
}

/** Describes integer PCM. */
export function makeFormatChunk(
  { channels, sampleRate }: AudioShape,
  bitDepth: BitDepth = 16,
): Uint8Array {
  const body = new Uint8Array(PLAIN_SIZE);
  const view = viewOf(body);
  const frameSize = (bitDepth / 8) * channels;
  view.setUint16(0, INTEGER, true);
  view.setUint16(2, channels, true);
  view.setUint32(4, sampleRate, true);
  view.setUint32(8, sampleRate * frameSize, true);
  view.setUint16(12, frameSize, true);
  view.setUint16(14, bitDepth, true);
  return makeChunk('fmt ', body);
}

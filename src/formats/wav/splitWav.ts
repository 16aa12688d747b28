import type { Sound } from '../../music/sound';
import { AppError } from '../../types/errors';
import { stepsBetween } from '../../types/steps';
import type { ByteCount } from '../../types/units';
import type { Steps } from '../../types/work';
import { crcOf } from '../bytes';
import { FILE_HEADER_SIZE, type ChunkHeader } from '../pcm/chunkHeaders';
import { chunksOf } from '../pcm/chunks';
import { readFormatChunk } from './sampleFormat';
import { readSettings } from './settingsChunks';
import { toSixteenBit } from './toSixteenBit';
import { findWavLayout, isWav } from './wavLayout';
import { wavHeader } from './writeWav';

const CRC_STEP: ByteCount = 65536;

/**
 * A sound, and the bytes around its PCM. `before`, the PCM and `after` make a 16-bit WAV: the
 * very file that was read, unless its samples had to be converted.
 */
export interface WavParts {
  before: Uint8Array;
  sound: Sound;
  after: Uint8Array;
}

/** Reads to the end of `bytes`, because the size in the file header is often wrong. */
function* listChunkHeaders(bytes: Uint8Array): Generator<ChunkHeader> {
  for (const { id, start, body } of chunksOf(bytes, FILE_HEADER_SIZE)) {
    yield { id, offset: start, size: body.length };
  }
}

function getChunkBody(
  bytes: Uint8Array,
  { offset, size }: ChunkHeader,
): Uint8Array {
  return bytes.subarray(offset, offset + size);
}

function* crcInSteps(bytes: Uint8Array): Steps<number> {
  let crc = 0;
  for (let offset = 0; offset < bytes.length; offset += CRC_STEP) {
    crc = crcOf(bytes.subarray(offset, offset + CRC_STEP), crc);
    yield offset / bytes.length;
  }
  return crc;
}

/** The parts are views of `bytes` wherever they can be. */
export function* splitWav(bytes: Uint8Array, name: string): Steps<WavParts> {
  if (!isWav(bytes)) {
    throw new AppError('unrecognisedFile', 'This is not a WAV file.');
  }
  const { formatChunk, dataChunk } = findWavLayout(
    listChunkHeaders(bytes),
    bytes.length,
  );
  const format = readFormatChunk(getChunkBody(bytes, formatChunk));
  const frameSize = format.width * format.channels;
  const frameCount = Math.floor(dataChunk.size / frameSize);
  const audio = getChunkBody(bytes, dataChunk).subarray(
    0,
    frameCount * frameSize,
  );
  const pcm = yield* stepsBetween(0, 0.9, toSixteenBit(audio, format));
  const sound: Sound = {
    name,
    channels: format.channels,
    sampleRate: format.sampleRate,
    size: pcm.length,
    crc: yield* stepsBetween(0.9, 1, crcInSteps(pcm)),
    settings: readSettings(chunksOf(bytes, FILE_HEADER_SIZE), frameCount),
    pcm,
  };
  if (pcm !== audio) {
    return { before: wavHeader(sound), sound, after: new Uint8Array(0) };
  }
  return {
    before: bytes.subarray(0, dataChunk.offset),
    sound,
    after: bytes.subarray(dataChunk.offset + pcm.length),
  };
}

import type { Sound } from '../../music/sound';
import { AppError } from '../../types/errors';
import { stepsBetween } from '../../types/steps';
import type { ByteCount } from '../../types/units';
import type { Steps } from '../../types/work';
import { crcOf } from '../bytes';
import { FILE_HEADER_SIZE } from '../pcm/chunkHeaders';
import { beginsChunk, chunksOf, tagAt, type Chunk } from '../pcm/chunks';
import { damagedWav, readFormatChunk } from './sampleFormat';
import { readSettings, type SettingsChunks } from './settingsChunks';
import { toSixteenBit } from './toSixteenBit';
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

interface KnownChunks extends SettingsChunks {
  fmt?: Uint8Array;
  data?: Chunk;
}

export function isWav(bytes: Uint8Array): boolean {
  return (
    ['RIFF', 'RF64'].includes(tagAt(bytes, 0)) && tagAt(bytes, 8) === 'WAVE'
  );
}

/** Returns the `TNGE` chunk in the body of a `LIST` chunk. */
export function findSettingsJson(list: Uint8Array): Uint8Array | undefined {
  for (const { id, body } of chunksOf(list, 'INFO'.length)) {
    if (id === 'TNGE') {
      return body;
    }
  }
  return undefined;
}

/** Goes by the file's real length, since the size in its header is often wrong. */
function findChunks(bytes: Uint8Array): KnownChunks {
  const found: KnownChunks = {};
  for (const chunk of chunksOf(bytes, FILE_HEADER_SIZE)) {
    const { id, body } = chunk;
    if (id === 'fmt ') {
      found.fmt = found.fmt ?? body;
    } else if (id === 'data') {
      found.data = found.data ?? chunk;
    } else if (id === 'smpl' || id === 'acid') {
      found[id] = body;
    } else if (id === 'LIST') {
      found.TNGE = found.TNGE ?? findSettingsJson(body);
    }
  }
  return found;
}

/** Whole frames only. A recorder that was cut off leaves a size of 0 before its audio. */
function audioIn(
  bytes: Uint8Array,
  { start, body }: Chunk,
  frameSize: ByteCount,
): Uint8Array {
  const unfinished = body.length === 0 && !beginsChunk(bytes, start);
  const audio = unfinished ? bytes.subarray(start) : body;
  return audio.subarray(0, audio.length - (audio.length % frameSize));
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
  const { fmt, data, ...settingsChunks } = findChunks(bytes);
  if (!fmt || !data) {
    throw damagedWav();
  }
  const format = readFormatChunk(fmt);
  const frameSize = format.width * format.channels;
  const audio = audioIn(bytes, data, frameSize);
  const pcm = yield* stepsBetween(0, 0.9, toSixteenBit(audio, format));
  const sound: Sound = {
    name,
    channels: format.channels,
    sampleRate: format.sampleRate,
    size: pcm.length,
    crc: yield* stepsBetween(0.9, 1, crcInSteps(pcm)),
    settings: readSettings(settingsChunks, audio.length / frameSize),
    pcm,
  };
  if (pcm !== audio) {
    return { before: wavHeader(sound), sound, after: new Uint8Array(0) };
  }
  return {
    before: bytes.subarray(0, data.start),
    sound,
    after: bytes.subarray(data.start + pcm.length),
  };
}

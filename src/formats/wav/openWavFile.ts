import { finishSteps } from '../../types/steps';
import type { ByteCount } from '../../types/units';
import type { AudioFile } from '../pcm/AudioFile';
import {
  readChunkHeaders,
  readMetadataChunk,
  type ChunkHeader,
} from '../pcm/chunkHeaders';
import {
  createInterleavedReader,
  type SampleData,
} from '../pcm/interleavedFrames';
import {
  createFloatEncoding,
  createIntegerEncoding,
  UNSIGNED_8_BIT,
  type SampleEncoding,
} from '../pcm/sampleEncodings';
import type { RangedBytes } from '../rangedBytes';
import {
  damagedWav,
  parseFormatChunk,
  type MultichannelFormat,
} from './sampleFormat';
import { readSettings, type SettingsChunks } from './settingsChunks';
import { findSettingsJson } from './splitWav';
import { isLowAligned } from './toSixteenBit';

const ALIGNMENT_PROBE_SIZE: ByteCount = 2 ** 20;

async function readSettingsChunks(
  file: RangedBytes,
  headers: readonly ChunkHeader[],
): Promise<SettingsChunks> {
  const chunks: SettingsChunks = {};
  for (const header of headers) {
    if (header.id === 'smpl' || header.id === 'acid') {
      chunks[header.id] = await readMetadataChunk(file, header);
    } else if (header.id === 'LIST') {
      chunks.TNGE ??= findSettingsJson(await readMetadataChunk(file, header));
    }
  }
  return chunks;
}

async function selectEncoding(
  { isFloat, width, bits }: MultichannelFormat,
  { file, offset, size }: SampleData,
): Promise<SampleEncoding> {
  if (isFloat) {
    return createFloatEncoding(width, true);
  }
  if (width === 4 && bits === 24) {
    const probeSize = Math.min(size - (size % width), ALIGNMENT_PROBE_SIZE);
    if (finishSteps(isLowAligned(await file.read(offset, probeSize)))) {
      return { ...createIntegerEncoding(3, true), width };
    }
  }
  return width === 1 ? UNSIGNED_8_BIT : createIntegerEncoding(width, true);
}

/** Opens a WAV file of any length for ranged reads at its full resolution. */
export async function openWavFile(file: RangedBytes): Promise<AudioFile> {
  const headers = await readChunkHeaders(file, 'little');
  const formatChunk = headers.find(({ id }) => id === 'fmt ');
  const dataChunk = headers.find(({ id }) => id === 'data');
  if (!formatChunk || !dataChunk) {
    throw damagedWav();
  }
  const format = parseFormatChunk(await readMetadataChunk(file, formatChunk));
  // An interrupted recorder leaves a size of 0 before its samples.
  const isUnfinished =
    dataChunk.size === 0 && dataChunk === headers[headers.length - 1];
  const data: SampleData = {
    file,
    offset: dataChunk.offset,
    size: isUnfinished ? file.size - dataChunk.offset : dataChunk.size,
    channelCount: format.channels,
  };
  const reader = createInterleavedReader(
    data,
    await selectEncoding(format, data),
  );
  const settingsChunks = await readSettingsChunks(file, headers);
  return {
    ...reader,
    sampleRate: format.sampleRate,
    settings: readSettings(settingsChunks, reader.frameCount),
  };
}

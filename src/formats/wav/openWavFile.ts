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
import { parseFormatChunk, type MultichannelFormat } from './sampleFormat';
import {
  readSettings,
  SETTINGS_CHUNK_IDS,
  type ChunkContent,
} from './settingsChunks';
import { isLowAligned } from './toSixteenBit';
import { findWavLayout } from './wavLayout';

const ALIGNMENT_PROBE_SIZE: ByteCount = 2 ** 20;

async function readSettingsChunks(
  file: RangedBytes,
  headers: readonly ChunkHeader[],
): Promise<ChunkContent[]> {
  const chunks: ChunkContent[] = [];
  for (const header of headers) {
    if (SETTINGS_CHUNK_IDS.includes(header.id)) {
      const body = await readMetadataChunk(file, header);
      chunks.push({ id: header.id, body });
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
  const { formatChunk, dataChunk } = findWavLayout(headers, file.size);
  const format = parseFormatChunk(await readMetadataChunk(file, formatChunk));
  const data: SampleData = {
    file,
    offset: dataChunk.offset,
    size: dataChunk.size,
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

import { tagAt } from '../pcm/chunks';
import { AppError } from '../../types/errors';
import type { ByteCount } from '../../types/units';
import { viewOf } from '../bytes';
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
  A_LAW,
  createFloatEncoding,
  createIntegerEncoding,
  MU_LAW,
  UNSIGNED_8_BIT,
  type SampleEncoding,
} from '../pcm/sampleEncodings';
import type { RangedBytes } from '../rangedBytes';
import { createImaAdpcmReader } from './imaAdpcm';
import { parseInstrumentSettings } from './instrumentChunk';

const COMM = {
  channelCount: 0,
  frameCount: 2,
  bitDepth: 6,
  sampleRate: 8,
  codec: 18,
  size: 18,
};
const SSND_HEADER_SIZE: ByteCount = 8;

/** By lower-case compression type. These ignore the bit depth in `COMM`. */
const FIXED_ENCODINGS = new Map<string, SampleEncoding>([
  ['raw ', UNSIGNED_8_BIT],
  ['in24', createIntegerEncoding(3, false)],
  ['42ni', createIntegerEncoding(3, true)],
  ['in32', createIntegerEncoding(4, false)],
  ['23ni', createIntegerEncoding(4, true)],
  ['fl32', createFloatEncoding(4, false)],
  ['fl64', createFloatEncoding(8, false)],
  ['ulaw', MU_LAW],
  ['alaw', A_LAW],
]);

function createDamageError(): AppError {
  return new AppError(
    'damagedSound',
    'This AIFF file is damaged. Save it again from the program that made it.',
  );
}

export function isAiff(header: Uint8Array): boolean {
  return (
    tagAt(header, 0) === 'FORM' && ['AIFF', 'AIFC'].includes(tagAt(header, 8))
  );
}

/** Reads an 80-bit IEEE 754 number. A negative one yields a non-finite result. */
function readExtendedFloat(view: DataView, offset: ByteCount): number {
  const exponent = view.getUint16(offset) - 16383;
  const significand =
    view.getUint32(offset + 2) / 2 ** 31 + view.getUint32(offset + 6) / 2 ** 63;
  return significand * 2 ** exponent;
}

function selectEncoding(codec: string, bitDepth: number): SampleEncoding {
  const fixedEncoding = FIXED_ENCODINGS.get(codec);
  if (fixedEncoding) {
    return fixedEncoding;
  }
  if (!['none', 'twos', 'sowt'].includes(codec)) {
    throw new AppError(
      'unrecognisedFile',
      'This AIFF file is compressed or copy-protected. Save it again as a plain AIFF or WAV.',
    );
  }
  if (bitDepth < 1 || bitDepth > 32) {
    throw createDamageError();
  }
  return createIntegerEncoding(Math.ceil(bitDepth / 8), codec === 'sowt');
}

async function locateSamples(
  file: RangedBytes,
  ssnd: ChunkHeader | undefined,
  channelCount: number,
): Promise<SampleData> {
  if (!ssnd || ssnd.size < SSND_HEADER_SIZE) {
    return { file, channelCount, offset: 0, size: 0 };
  }
  const header = await file.read(ssnd.offset, SSND_HEADER_SIZE);
  const skippedSize = SSND_HEADER_SIZE + viewOf(header).getUint32(0);
  const size = Math.max(0, ssnd.size - skippedSize);
  return { file, channelCount, offset: ssnd.offset + skippedSize, size };
}

/** Opens an AIFF or AIFF-C file. The length comes from `SSND`, since the count in `COMM` can be stale. */
export async function openAiffFile(file: RangedBytes): Promise<AudioFile> {
  const headers = await readChunkHeaders(file, 'big');
  const findChunk = (id: string): ChunkHeader | undefined =>
    headers.find(header => header.id === id);
  const readChunk = async (id: string): Promise<Uint8Array> => {
    const header = findChunk(id);
    return header ? readMetadataChunk(file, header) : new Uint8Array(0);
  };

  const comm = await readChunk('COMM');
  if (comm.length < COMM.size) {
    throw createDamageError();
  }
  const view = viewOf(comm);
  const channelCount = view.getUint16(COMM.channelCount);
  const sampleRate = readExtendedFloat(view, COMM.sampleRate);
  const data = await locateSamples(file, findChunk('SSND'), channelCount);
  const isTruncated = data.size === 0 && view.getUint32(COMM.frameCount) > 0;
  const hasSampleRate = Number.isFinite(sampleRate) && sampleRate > 0;
  if (channelCount === 0 || !hasSampleRate || isTruncated) {
    throw createDamageError();
  }

  const codec = tagAt(comm, COMM.codec).toLowerCase() || 'none';
  const bitDepth = view.getUint16(COMM.bitDepth);
  const reader =
    codec === 'ima4'
      ? createImaAdpcmReader(data)
      : createInterleavedReader(data, selectEncoding(codec, bitDepth));
  const settings = parseInstrumentSettings(
    await readChunk('INST'),
    await readChunk('MARK'),
    reader.frameCount,
  );
  return { ...reader, sampleRate, settings };
}

import type { CompressedSound } from '../../src/formats/backup/decodeSound';
import { crcOf, joinBytes } from '../../src/formats/bytes';
import type { DeflatedEntry } from '../../src/formats/zip/deflateEntry';
import type { CompressedEntry } from '../../src/formats/zip/inflateEntry';
import { METHOD } from '../../src/formats/zip/records';
import type { ByteCount } from '../../src/types/units';
import type { TaskInput, TaskName, TaskResult } from '../work/tasks';
import type { RunOptions, WorkRunner } from '../work/WorkRunner';
import { releaseArrays } from './releaseArrays';

/** A stream emits all the output of a chunk at once, which can be 1,000 times its size. */
const CHUNK_SIZE: ByteCount = 48 * 1024;

type TaskOverrides = {
  [Name in TaskName]?: (
    input: TaskInput<Name>,
    options?: RunOptions,
  ) => Promise<TaskResult<Name>>;
};

async function writeChunks(
  writable: WritableStream,
  input: Uint8Array,
): Promise<void> {
  const writer = writable.getWriter();
  for (let offset = 0; offset < input.length; offset += CHUNK_SIZE) {
    await writer.write(input.subarray(offset, offset + CHUNK_SIZE));
  }
  await writer.close();
}

async function readChunks(
  readable: ReadableStream<Uint8Array>,
  maxSize: ByteCount,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size: ByteCount = 0;
  for await (const chunk of readable) {
    chunks.push(chunk);
    size += chunk.length;
    if (size > maxSize) {
      throw new RangeError(`The output exceeds maxSize (${maxSize} bytes).`);
    }
  }
  const output = joinBytes(chunks);
  releaseArrays(chunks);
  return output;
}

/** Rejects as soon as the output exceeds `maxOutputSize`. `pipeTo` would double the garbage. */
async function transformBytes(
  input: Uint8Array,
  stream: CompressionStream | DecompressionStream,
  maxOutputSize: ByteCount = Infinity,
): Promise<Uint8Array> {
  const [output] = await Promise.all([
    readChunks(stream.readable, maxOutputSize),
    writeChunks(stream.writable, input),
  ]);
  return output;
}

/**
 * Converts a deflated entry to a stored one, whose size and CRC `inflateEntry` must still verify.
 * An entry that the browser rejects is returned unchanged, so that `inflateEntry` alone decides
 * what is damaged: the browser also rejects intact data that is followed by padding.
 */
export async function decompressEntry({
  entry,
  data,
}: CompressedEntry): Promise<CompressedEntry> {
  if (entry.method !== METHOD.deflated) {
    return { entry, data };
  }
  const stream = new DecompressionStream('deflate-raw');
  try {
    const content = await transformBytes(data, stream, entry.size);
    return {
      entry: {
        ...entry,
        method: METHOD.stored,
        compressedSize: content.length,
      },
      data: content,
    };
  } catch {
    return { entry, data };
  }
}

async function decompressSound(
  sound: CompressedSound,
): Promise<CompressedSound> {
  const { entry, data } = await decompressEntry(sound);
  if (data !== sound.data) {
    releaseArrays([sound.data]);
  }
  return { ...sound, entry, data };
}

async function compressEntry(content: Uint8Array): Promise<DeflatedEntry> {
  const stream = new CompressionStream('deflate-raw');
  const deflated = {
    compressed: await transformBytes(content, stream),
    crc: crcOf(content),
    size: content.length,
  };
  releaseArrays([content]);
  return deflated;
}

/** Makes the ZIP tasks of `runner` use the browser's zlib, which is two to four times as fast as fflate. */
export function addCompressionStreams(runner: WorkRunner): WorkRunner {
  const overrides: TaskOverrides = {
    async decodeSounds(sounds, options) {
      const stored = await Promise.all(sounds.map(decompressSound));
      return runner.run('decodeSounds', stored, options);
    },
    deflateEntry: compressEntry,
  };
  return {
    run(name, input, options) {
      const override = overrides[name];
      return override
        ? override(input, options)
        : runner.run(name, input, options);
    },
  };
}

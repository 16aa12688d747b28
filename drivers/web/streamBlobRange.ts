import type { ChunkedRange, ChunkHandler } from '../../src/formats/rangedBytes';
import type { Milliseconds } from '../../src/types/units';

const MAX_BLOCKING_TIME: Milliseconds = 10;

/** Chromium garbage-collects a reader that only its own pending read refers to, and the read then never settles. */
const activeReaders = new Set<ReadableStreamBYOBReader>();

async function readChunks(
  reader: ReadableStreamBYOBReader,
  { offset, length, chunkSize }: ChunkedRange,
  onChunk: ChunkHandler,
): Promise<void> {
  let buffer = new ArrayBuffer(Math.min(chunkSize, length));
  let lastYieldTime = performance.now();

  for (let chunkOffset = 0; chunkOffset < length; chunkOffset += chunkSize) {
    const chunkLength = Math.min(chunkSize, length - chunkOffset);
    let filledLength = 0;
    while (filledLength < chunkLength) {
      const { value, done } = await reader.read(
        new Uint8Array(buffer, filledLength, chunkLength - filledLength),
      );
      if (done) {
        throw new Error(
          `Expected ${length} bytes at offset ${offset}, read ${chunkOffset + filledLength}`,
        );
      }
      // Each read detaches the buffer, and returns its memory in a new one.
      buffer = value.buffer;
      filledLength += value.length;
    }
    onChunk(new Uint8Array(buffer, 0, chunkLength), chunkOffset);
    // Reads of buffered data resolve as microtasks, which would starve the UI.
    if (performance.now() - lastYieldTime > MAX_BLOCKING_TIME) {
      await new Promise(resolve => setTimeout(resolve));
      lastYieldTime = performance.now();
    }
  }
}

/** Faster than a `Blob.arrayBuffer` call for each chunk, which allocates a buffer and makes a request to the browser process. */
export async function streamBlobRange(
  blob: Blob,
  range: ChunkedRange,
  onChunk: ChunkHandler,
): Promise<void> {
  const stream = blob.slice(range.offset, range.offset + range.length).stream();
  const reader = stream.getReader({ mode: 'byob' });
  activeReaders.add(reader);
  try {
    await readChunks(reader, range, onChunk);
  } finally {
    activeReaders.delete(reader);
  }
}

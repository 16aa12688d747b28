import type { ByteCount } from '../../src/types/units';

/** A message channel costs too much to open one for each small buffer. */
const DISCARD_THRESHOLD: ByteCount = 512 * 1024;

const pendingBuffers = new Set<ArrayBuffer>();
let pendingSize: ByteCount = 0;

/** Transfers the buffers in a message that is dropped. */
function discardPendingBuffers(): void {
  const transfer = [...pendingBuffers];
  pendingBuffers.clear();
  pendingSize = 0;
  const { port1: sender, port2: receiver } = new MessageChannel();
  receiver.close();
  sender.postMessage(null, transfer);
  sender.close();
}

/**
 * Frees the buffers behind `arrays`, each of which may be released only once. Chromium otherwise
 * lets about 64 MB of unreferenced buffers accumulate in each thread, and
 * `ArrayBuffer.prototype.transfer` does not free one that has passed through a browser API.
 */
export function releaseArrays(arrays: readonly Uint8Array[]): void {
  for (const { buffer } of arrays) {
    pendingBuffers.add(buffer as ArrayBuffer);
    pendingSize += buffer.byteLength;
  }
  if (pendingSize >= DISCARD_THRESHOLD) {
    discardPendingBuffers();
  }
}

import type * as FileLibrary from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import uuid from 'react-native-uuid';
import type { ByteCount } from '../../src/types/units';

export type FileSystem = typeof FileLibrary;

/** Bytes cross as base64, in pieces small enough not to hold up touch or notes. */
export const PIECE_SIZE: ByteCount = 96 * 1024;

/** Shorter than `length` only where the file of that `size` ends. */
export async function readRange(
  fs: FileSystem,
  file: { path: string; size: ByteCount },
  offset: ByteCount,
  length: ByteCount,
): Promise<Uint8Array> {
  // Android fails on a read past the end, and iOS takes a length of 0 to mean everything.
  const bytes = new Uint8Array(
    Math.max(0, Math.min(length, file.size - offset)),
  );
  let filled = 0;
  while (filled < bytes.length) {
    const wanted = Math.min(PIECE_SIZE, bytes.length - filled);
    const base64 = await fs.read(file.path, wanted, offset + filled, 'base64');
    const piece = toByteArray(base64);
    if (piece.length === 0) {
      throw new Error(`${file.path} ended early`);
    }
    bytes.set(piece, filled);
    filled += piece.length;
  }
  return bytes;
}

export async function appendBytes(
  fs: FileSystem,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  for (let start = 0; start < bytes.length; start += PIECE_SIZE) {
    const piece = bytes.subarray(start, start + PIECE_SIZE);
    await fs.appendFile(path, fromByteArray(piece), 'base64');
  }
}

/** Under Hermes, base64 encoding costs far more than rendering the audio does. */
const base64ByChunk = new WeakMap<Uint8Array, string>();

/** Encodes each distinct array once, so `chunks` must be immutable. */
export async function appendChunks(
  fs: FileSystem,
  path: string,
  chunks: readonly Uint8Array[],
): Promise<void> {
  for (const chunk of chunks) {
    const base64 = base64ByChunk.get(chunk) ?? fromByteArray(chunk);
    base64ByChunk.set(chunk, base64);
    await fs.appendFile(path, base64, 'base64');
  }
}

export async function removeIfThere(
  fs: FileSystem,
  path: string,
): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    if (await fs.exists(path)) {
      throw error;
    }
  }
}

export function folderOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Empties `folder` of what the last run left, and hands out fresh paths in it. */
export function temporaryPaths(
  fs: FileSystem,
  folder: string,
): () => Promise<string> {
  const emptied = removeIfThere(fs, folder).catch(console.warn);
  return async () => {
    await emptied;
    await fs.mkdir(folder);
    return `${folder}/${uuid.v4()}`;
  };
}

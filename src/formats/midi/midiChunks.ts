import { AppError } from '../../types/errors';
import type { ByteCount } from '../../types/units';
import { viewOf } from '../bytes';
import { chunksOf, tagAt } from '../pcm/chunks';

export const MICROSECONDS_PER_MINUTE = 60_000_000;
export const MIDI_CHUNK_HEADER_SIZE: ByteCount = 8;
/** The header chunk, up to the end of its division field. */
export const MIN_HEADER_CHUNK_SIZE: ByteCount = 14;
const TRACK_COUNT_OFFSET: ByteCount = 10;

/** How many leading bytes `isMidiFile` reads. */
export const MIDI_SIGNATURE_SIZE: ByteCount = 12;

interface MidiChunks {
  /** With its id and length. */
  headerChunk: Uint8Array;
  trackBodies: Uint8Array[];
}

export function createDamagedMidiError(): AppError {
  return new AppError(
    'unrecognisedFile',
    'This MIDI file is damaged or incomplete. Export or download it again.',
  );
}

function isRiffMidi(bytes: Uint8Array): boolean {
  return tagAt(bytes, 0) === 'RIFF' && tagAt(bytes, 8) === 'RMID';
}

export function isMidiFile(bytes: Uint8Array): boolean {
  return tagAt(bytes, 0) === 'MThd' || isRiffMidi(bytes);
}

/** An .rmi file holds a standard MIDI file in its `data` chunk. */
function unwrapRiffMidi(bytes: Uint8Array): Uint8Array {
  for (const { id, body } of chunksOf(bytes, MIDI_SIGNATURE_SIZE)) {
    if (id === 'data') {
      return body;
    }
  }
  throw createDamagedMidiError();
}

function readChunk(bytes: Uint8Array, offset: ByteCount): Uint8Array {
  const bodyOffset = offset + MIDI_CHUNK_HEADER_SIZE;
  if (bodyOffset > bytes.length) {
    throw createDamagedMidiError();
  }
  const end = bodyOffset + viewOf(bytes).getUint32(offset + 4);
  if (end > bytes.length) {
    throw createDamagedMidiError();
  }
  return bytes.subarray(offset, end);
}

/** midi-file accepts a truncated file and rejects an unknown chunk. The standard requires the opposite. */
export function splitMidiChunks(fileBytes: Uint8Array): MidiChunks {
  if (!isMidiFile(fileBytes)) {
    throw new AppError('unrecognisedFile', 'This is not a MIDI file.');
  }
  const bytes = isRiffMidi(fileBytes) ? unwrapRiffMidi(fileBytes) : fileBytes;
  const headerChunk = readChunk(bytes, 0);
  if (
    tagAt(headerChunk, 0) !== 'MThd' ||
    headerChunk.length < MIN_HEADER_CHUNK_SIZE
  ) {
    throw createDamagedMidiError();
  }
  const trackCount = viewOf(headerChunk).getUint16(TRACK_COUNT_OFFSET);
  const trackBodies: Uint8Array[] = [];
  let offset = headerChunk.length;
  while (trackBodies.length < trackCount) {
    const chunk = readChunk(bytes, offset);
    if (tagAt(chunk, 0) === 'MTrk') {
      trackBodies.push(chunk.subarray(MIDI_CHUNK_HEADER_SIZE));
    }
    offset += chunk.length;
  }
  return { headerChunk, trackBodies };
}

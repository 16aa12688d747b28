import { strToU8 } from 'fflate';
import { writeMidi, type MidiEvent, type MidiHeader } from 'midi-file';
import { joinBytes, viewOf } from '../bytes';
import { MIDI_CHUNK_HEADER_SIZE, MIN_HEADER_CHUNK_SIZE } from './midiChunks';

// midi-file copies a track's whole output for each delta time above 127, which takes quadratic
// time. It uses no running status, so a track can be encoded in batches and the results joined.

const BATCH_EVENT_COUNT = 64;

function encodeBatch(header: MidiHeader, events: MidiEvent[]): Uint8Array {
  const file = new Uint8Array(writeMidi({ header, tracks: [events] }));
  return file.subarray(MIN_HEADER_CHUNK_SIZE + MIDI_CHUNK_HEADER_SIZE);
}

function encodeTrackChunk(header: MidiHeader, events: MidiEvent[]): Uint8Array {
  const parts: Uint8Array[] = [strToU8('MTrk\0\0\0\0')];
  for (let index = 0; index < events.length; index += BATCH_EVENT_COUNT) {
    const batch = events.slice(index, index + BATCH_EVENT_COUNT);
    parts.push(encodeBatch(header, batch));
  }
  const chunk = joinBytes(parts);
  viewOf(chunk).setUint32(4, chunk.length - MIDI_CHUNK_HEADER_SIZE);
  return chunk;
}

/** Returns the same bytes as midi-file's `writeMidi`, in linear time. */
export function encodeMidiTracks(
  header: MidiHeader,
  tracks: MidiEvent[][],
): Uint8Array {
  const emptyFile = writeMidi({ header, tracks: tracks.map(() => []) });
  return joinBytes([
    new Uint8Array(emptyFile).subarray(0, MIN_HEADER_CHUNK_SIZE),
    ...tracks.map(events => encodeTrackChunk(header, events)),
  ]);
}

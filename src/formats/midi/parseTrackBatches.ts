import { strToU8 } from 'fflate';
import { parseMidi, type MidiEvent } from 'midi-file';
import type { ByteCount } from '../../types/units';
import { joinBytes, viewOf } from '../bytes';
import { createDamagedMidiError } from './midiChunks';

// midi-file parses a whole track in one call, which for a large one would block the interface and
// hold millions of event objects. So a track is cut at event boundaries and parsed in batches.

const BATCH_SIZE: ByteCount = 4096;
const META_STATUS = 0xff;
const END_OF_TRACK_TYPE = 0x2f;
const FIRST_SYSTEM_STATUS = 0xf0;
const MAX_QUANTITY_SIZE: ByteCount = 4;
/** A header for one track, and that track's id. The track's length follows. */
const BATCH_PREFIX = strToU8('MThd\0\0\0\x06\0\0\0\x01\0\x60MTrk');

export interface EventBatch {
  events: MidiEvent[];
  /** The part of the track that has been parsed, from 0 to 1. */
  progress: number;
}

/** Program Change and Channel Pressure have one data byte. Other channel messages have two. */
function getDataSize(status: number): ByteCount {
  return status >= 0xc0 && status < 0xe0 ? 1 : 2;
}

class EventScanner {
  offset: ByteCount = 0;
  /** Null before the first channel message. */
  runningStatus: number | null = null;
  private hasTrackEnded = false;

  constructor(private readonly body: Uint8Array) {}

  skipEvent(): void {
    const { body } = this;
    this.readQuantity();
    const status =
      body[this.offset] >= 0x80 ? body[this.offset++] : this.runningStatus;
    if (status === null) {
      throw createDamagedMidiError();
    }
    if (status === META_STATUS) {
      this.hasTrackEnded = body[this.offset++] === END_OF_TRACK_TYPE;
    }
    const isChannelMessage = status < FIRST_SYSTEM_STATUS;
    const dataSize = isChannelMessage
      ? getDataSize(status)
      : this.readQuantity();
    this.offset += dataSize;
    if (isChannelMessage) {
      this.runningStatus = status;
    }
    if (this.offset > body.length) {
      throw createDamagedMidiError();
    }
  }

  hasMoreEvents(): boolean {
    return !this.hasTrackEnded && this.offset < this.body.length;
  }

  private readQuantity(): number {
    let quantity = 0;
    for (let index = 0; index < MAX_QUANTITY_SIZE; index++) {
      const byte = this.body[this.offset++];
      quantity = (quantity << 7) | (byte & 0x7f);
      if (byte < 0x80) {
        return quantity;
      }
    }
    throw createDamagedMidiError();
  }
}

function parseBatch(
  bytes: Uint8Array,
  runningStatus: number | null,
): MidiEvent[] {
  // A leading message restores the running status, and is dropped from the result.
  const status = runningStatus ?? 0x80;
  const leadingMessage = Uint8Array.of(0, status, 0, 0).subarray(
    0,
    2 + getDataSize(status),
  );
  const trackLength = new Uint8Array(4);
  viewOf(trackLength).setUint32(0, leadingMessage.length + bytes.length);
  try {
    const file = joinBytes([BATCH_PREFIX, trackLength, leadingMessage, bytes]);
    return parseMidi(file).tracks[0].slice(1);
  } catch {
    throw createDamagedMidiError();
  }
}

/** `body` is a track chunk without its id and length. Bytes after End of Track are ignored. */
export function* parseTrackBatches(body: Uint8Array): Generator<EventBatch> {
  const scanner = new EventScanner(body);
  while (scanner.hasMoreEvents()) {
    const { offset: startOffset, runningStatus } = scanner;
    while (
      scanner.hasMoreEvents() &&
      scanner.offset < startOffset + BATCH_SIZE
    ) {
      scanner.skipEvent();
    }
    yield {
      events: parseBatch(
        body.subarray(startOffset, scanner.offset),
        runningStatus,
      ),
      progress: scanner.offset / body.length,
    };
  }
}

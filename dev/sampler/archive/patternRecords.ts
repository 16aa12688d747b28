import type { Model, PadNumber } from '../../../src/types/ids';
import type { Bars, MidiPitch, Ticks } from '../../../src/types/units';
import { join, le16, viewOf } from '../bytes';

export const RECORD_SIZE = 8;

export interface PlayedNote {
  tick: Ticks;
  pad: PadNumber;
  pitch?: MidiPitch;
  velocity?: number;
  length?: Ticks;
}

export function headerSizeOf(pattern: Uint8Array): number {
  return pattern[0] === 1 ? 6 : 4;
}

export function recordsOf(pattern: Uint8Array): Uint8Array[] {
  const records = [];
  let offset = headerSizeOf(pattern);
  for (; offset + RECORD_SIZE <= pattern.length; offset += RECORD_SIZE) {
    records.push(pattern.subarray(offset, offset + RECORD_SIZE));
  }
  return records;
}

export function tickOf(record: Uint8Array): Ticks {
  return record[0] | (record[1] << 8);
}

function isNote(record: Uint8Array): boolean {
  return (record[2] & 7) === 0;
}

export function isFaderPoint(record: Uint8Array): boolean {
  return (record[2] & 7) === 1;
}

export function notesOf(pattern: Uint8Array): Required<PlayedNote>[] {
  return recordsOf(pattern)
    .filter(isNote)
    .map(record => ({
      tick: tickOf(record),
      pad: (record[2] >> 3) + 1,
      pitch: record[3],
      velocity: record[4],
      length: viewOf(record).getUint16(5, true),
    }));
}

export function noteRecord(note: PlayedNote): Uint8Array {
  const { tick, pad, pitch = 60, velocity = 100, length = 24 } = note;
  const body = [(pad - 1) * 8, pitch, velocity, ...le16(length), 0];
  return join([le16(tick), body]);
}

export function faderRecord(
  tick: Ticks,
  parameter: number,
  value: number,
): Uint8Array {
  return join([le16(tick), [1, parameter, 0, ...le16(value), 0]]);
}

/** Puts the records in tick order. Those on one tick keep their order. */
export function writePattern(
  model: Model,
  bars: Bars,
  records: readonly Uint8Array[],
): Uint8Array {
  const header = model === 'ep40' ? [1, bars, 0xff, 0xff] : [0, bars];
  // The index breaks ties, because older Hermes does not sort stably.
  const sorted = records
    .map((record, index) => ({ record, index }))
    .sort((a, b) => tickOf(a.record) - tickOf(b.record) || a.index - b.index)
    .map(({ record }) => record);
  return join([header, le16(records.length), ...sorted]);
}

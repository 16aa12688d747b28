import { clamp, MAX_BARS } from '../../../music/limits';
import type { Pattern, PatternEvent } from '../../../music/project';
import type { Model, PatternId } from '../../../types/ids';
import type { ByteCount } from '../../../types/units';
import { joinBytes, viewOf } from '../../bytes';
import { damaged, unsafe } from '../refusals';
import { readEvent, RECORD_SIZE, writeEvent } from './event';
import { field, storedValue, whole, writeFields, type Field } from './fields';

export const BARS = field('Uint8', 1, whole('bar count', 1, MAX_BARS));

/** By their first byte. The bars and the record count are left at zero. */
const HEADERS: readonly Uint8Array[] = [
  Uint8Array.of(0, 0, 0, 0),
  Uint8Array.of(1, 0, 0xff, 0xff, 0, 0),
];

interface PatternParts {
  header: Uint8Array;
  records: Uint8Array;
  /** Whatever follows the records that the header counts. */
  surplus: Uint8Array;
}

function countField(headerSize: ByteCount): Field {
  return field('Uint16', headerSize - 2, whole('note count', 0, 0xffff));
}

export function blankHeader(model: Model): Uint8Array {
  return HEADERS[model === 'ep40' ? 1 : 0];
}

export function splitPattern(stored: Uint8Array, id: PatternId): PatternParts {
  const start: number | undefined = HEADERS[stored[0]]?.length;
  if (start === undefined || stored.length < start) {
    throw damaged(`Pattern ${id} cannot be read`);
  }
  const end = start + storedValue(stored, countField(start)) * RECORD_SIZE;
  if (stored.length < end) {
    throw damaged(`Pattern ${id} is incomplete`);
  }
  return {
    header: stored.subarray(0, start),
    records: stored.subarray(start, end),
    surplus: stored.subarray(end),
  };
}

function isInTickOrder(records: Uint8Array): boolean {
  const view = viewOf(records);
  for (let at = RECORD_SIZE; at < records.length; at += RECORD_SIZE) {
    if (view.getUint16(at, true) < view.getUint16(at - RECORD_SIZE, true)) {
      return false;
    }
  }
  return true;
}

export function checkTickOrder(records: Uint8Array, id: PatternId): void {
  if (!isInTickOrder(records)) {
    throw unsafe(`Pattern ${id} has its notes out of order`);
  }
}

/** The pattern without its events, which are nearly all the work of reading a project. */
export function decodeOutline(stored: Uint8Array, id: PatternId): Pattern {
  const { header } = splitPattern(stored, id);
  return { bars: clamp(storedValue(header, BARS), 1, MAX_BARS), events: [] };
}

export function decodePattern(stored: Uint8Array, id: PatternId): Pattern {
  const { records } = splitPattern(stored, id);
  const view = viewOf(records);
  const events: PatternEvent[] = [];
  for (let at = 0; at < records.length; at += RECORD_SIZE) {
    events.push(readEvent(view, at));
  }
  if (!isInTickOrder(records)) {
    events.sort((a, b) => a.tick - b.tick);
  }
  return { ...decodeOutline(stored, id), events };
}

export function encodePattern(
  stored: Uint8Array | undefined,
  { bars, events }: Pattern,
  id: PatternId,
  model: Model,
): Uint8Array {
  const owner = `Pattern ${id}`;
  const parts = stored && splitPattern(stored, id);
  const blank = blankHeader(model);
  const header = new Uint8Array(
    parts && parts.header[0] === blank[0] ? parts.header : blank,
  );
  writeFields(header, [[BARS, bars]], owner);
  writeFields(header, [[countField(header.length), events.length]], owner);

  const records = new Uint8Array(events.length * RECORD_SIZE);
  events.forEach((event, index) =>
    writeEvent(records, index * RECORD_SIZE, event, owner),
  );
  checkTickOrder(records, id);
  return joinBytes([header, records, parts?.surplus ?? new Uint8Array(0)]);
}

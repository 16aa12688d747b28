import { FADER_PARAMETERS } from '../../../music/faders';
import {
  LAST_TICK,
  MAX_FADER_VALUE,
  MAX_PITCH,
  MAX_VELOCITY,
  PADS_PER_GROUP,
} from '../../../music/limits';
import type {
  FaderPoint,
  KeptEvent,
  Note,
  PatternEvent,
} from '../../../music/project';
import type { ByteCount } from '../../../types/units';
import { inRange, whole } from './fields';

export const RECORD_SIZE: ByteCount = 8;

export const PAD = whole('pad', 1, PADS_PER_GROUP);
export const VELOCITY = whole('velocity', 1, MAX_VELOCITY);
export const FADER_VALUE = whole('fader value', 0, MAX_FADER_VALUE);
export const FADER_PARAMETER = whole(
  'fader parameter',
  0,
  FADER_PARAMETERS.length - 1,
);

const TICK = whole('position', 0, LAST_TICK);
const PITCH = whole('pitch', 0, MAX_PITCH);
const LENGTH = whole('note length', 0, 0xffff);
const KEPT_BYTE = whole('recorded value', 0, 0xff);
const KEPT_SIZE = whole('recorded message length', 5, 5);
// From the low end: byte 7, byte 4, and the five bits of byte 2 above its kind.
const FADER_SPARE = whole('recorded value', 0, 2 ** 21 - 1);

const KIND_BITS = 3;
const KIND_MASK = 0b111;
const NOTE_KIND = 0;
const FADER_KIND = 1;

/** What the record's kind says that it is, whether or not its values are in range. */
export function claimedEvent(
  view: DataView,
  at: number,
): Note | FaderPoint | null {
  const kind = view.getUint8(at + 2) & KIND_MASK;
  const aboveKind = view.getUint8(at + 2) >> KIND_BITS;
  const tick = view.getUint16(at, true);
  const spare = view.getUint8(at + 7);
  if (kind === NOTE_KIND) {
    return {
      kind: 'note',
      tick,
      pad: aboveKind + 1,
      pitch: view.getUint8(at + 3),
      velocity: view.getUint8(at + 4),
      length: view.getUint16(at + 5, true),
      spare,
    };
  }
  if (kind === FADER_KIND) {
    return {
      kind: 'fader',
      tick,
      parameter: view.getUint8(at + 3),
      value: view.getUint16(at + 5, true),
      spare: spare | (view.getUint8(at + 4) << 8) | (aboveKind << 16),
    };
  }
  return null;
}

function isValid(event: Note | FaderPoint): boolean {
  if (event.kind === 'fader') {
    return (
      FADER_PARAMETER.accepts(event.parameter) &&
      FADER_VALUE.accepts(event.value)
    );
  }
  return (
    PAD.accepts(event.pad) &&
    PITCH.accepts(event.pitch) &&
    VELOCITY.accepts(event.velocity)
  );
}

export function readEvent(view: DataView, at: number): PatternEvent {
  const event = claimedEvent(view, at);
  if (event && isValid(event)) {
    return event;
  }
  return {
    kind: 'kept',
    tick: view.getUint16(at, true),
    data: [2, 3, 4, 5, 6].map(index => view.getUint8(at + index)),
    spare: view.getUint8(at + 7),
  };
}

function noteBytes(note: Note, owner: string): number[] {
  const length = inRange(note.length, LENGTH, owner);
  return [
    (inRange(note.pad, PAD, owner) - 1) << KIND_BITS,
    inRange(note.pitch, PITCH, owner),
    inRange(note.velocity, VELOCITY, owner),
    length & 0xff,
    length >> 8,
    inRange(note.spare, KEPT_BYTE, owner),
  ];
}

function faderBytes(point: FaderPoint, owner: string): number[] {
  const value = inRange(point.value, FADER_VALUE, owner);
  const spare = inRange(point.spare, FADER_SPARE, owner);
  return [
    ((spare >> 16) << KIND_BITS) | FADER_KIND,
    inRange(point.parameter, FADER_PARAMETER, owner),
    (spare >> 8) & 0xff,
    value & 0xff,
    value >> 8,
    spare & 0xff,
  ];
}

function keptBytes({ data, spare }: KeptEvent, owner: string): number[] {
  inRange(data.length, KEPT_SIZE, owner);
  return [...data, spare].map(byte => inRange(byte, KEPT_BYTE, owner));
}

function bytesAfterTick(event: PatternEvent, owner: string): number[] {
  switch (event.kind) {
    case 'note':
      return noteBytes(event, owner);
    case 'fader':
      return faderBytes(event, owner);
    case 'kept':
      return keptBytes(event, owner);
  }
}

export function writeEvent(
  bytes: Uint8Array,
  at: number,
  event: PatternEvent,
  owner: string,
): void {
  const tick = inRange(event.tick, TICK, owner);
  bytes[at] = tick & 0xff;
  bytes[at + 1] = tick >> 8;
  bytes.set(bytesAfterTick(event, owner), at + 2);
}

import { strFromU8 } from 'fflate';
import type { ByteCount } from '../../../src/types/units';
import { pack, unpack, unpackedLength } from './packing';

export const SYSEX_START = 0xf0;
export const SYSEX_END = 0xf7;
export const IDENTITY_REQUEST = Uint8Array.of(0xf0, 0x7e, 0x7f, 6, 1, 0xf7);
export const ID_COUNT = 4096;
export const STATUS_DONE = 0;
export const STATUS_STILL_WORKING = 0x40;

const MAKER = [0x00, 0x20, 0x76];
const UNIVERSAL = 0x7e;
const IDENTITY_REPLY = [0x06, 0x02, ...MAKER];
const IDENTITY_REPLY_LENGTH = 17;
const SAMPLER_FAMILY = 32;
const MESSAGE = 0x40;
const LOG = 0x33;
const KIND_BITS = 0x60;
const REQUEST = 0x60;
const REPLY = 0x20;
const EVENT = 0x40;
const HEADER_LENGTH = 9;

export interface Request {
  command: number;
  body: Uint8Array;
  /** For the connection log. Pages have none: one file would fill it. */
  label?: string;
  /** The unit may work for many seconds before it answers. */
  isSlow?: boolean;
}

export interface Reply {
  kind: 'reply';
  id: number;
  status: number;
  body: Uint8Array;
}

export type Frame =
  | Reply
  | { kind: 'identity'; product: number; sku: string }
  | { kind: 'event'; body: Uint8Array }
  | { kind: 'log'; text: string };

export function encodeRequest(
  product: number,
  id: number,
  { command, body }: Request,
): Uint8Array {
  const packed = pack(body);
  const frame = new Uint8Array(HEADER_LENGTH + packed.length + 1);
  frame[0] = SYSEX_START;
  frame.set(MAKER, 1);
  frame.set([product, MESSAGE, REQUEST | (id >> 7), id & 0x7f, command], 4);
  frame.set(packed, HEADER_LENGTH);
  frame[frame.length - 1] = SYSEX_END;
  return frame;
}

/** The longest body whose whole frame stays within the limit. */
export function longestBody(frameLimit: ByteCount): ByteCount {
  return unpackedLength(Math.max(0, frameLimit - HEADER_LENGTH - 1));
}

/** Reads a whole SysEx message. Null for one that no sampler of this family sent. */
export function decodeFrame(sysex: Uint8Array): Frame | null {
  if (sysex[1] === UNIVERSAL) {
    return decodeIdentity(sysex);
  }
  if (!holdsAt(sysex, 1, MAKER)) {
    return null;
  }
  if (sysex[5] === LOG) {
    return { kind: 'log', text: strFromU8(sysex.subarray(6, -1), true) };
  }
  return sysex[5] === MESSAGE ? decodeMessage(sysex) : null;
}

function decodeMessage(sysex: Uint8Array): Frame | null {
  const kind = sysex[6] & KIND_BITS;
  const rest = sysex.subarray(HEADER_LENGTH, -1);
  if (rest.length === 0) {
    return null;
  }
  if (kind === REPLY) {
    return {
      kind: 'reply',
      id: ((sysex[6] & ~KIND_BITS) << 7) | sysex[7],
      status: rest[0],
      body: unpack(rest.subarray(1)),
    };
  }
  return kind === EVENT ? { kind: 'event', body: unpack(rest) } : null;
}

function decodeIdentity(sysex: Uint8Array): Frame | null {
  const family = sysex[8] | (sysex[9] << 7);
  const member = sysex[10] | (sysex[11] << 7);
  if (
    sysex.length < IDENTITY_REPLY_LENGTH ||
    !holdsAt(sysex, 3, IDENTITY_REPLY) ||
    family !== SAMPLER_FAMILY
  ) {
    return null;
  }
  const sku = `TE032AS${String(member).padStart(3, '0')}`;
  return { kind: 'identity', product: sysex[2], sku };
}

function holdsAt(bytes: Uint8Array, at: number, expected: number[]): boolean {
  return expected.every((byte, index) => bytes[at + index] === byte);
}

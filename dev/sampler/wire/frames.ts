import { join, startsWith } from '../bytes';
import { crashUnless } from '../objections';
import type { Profile } from '../profile';

export const FRAME_LIMIT = 512;
export const STATUS = { done: 0, refused: 1, stillWorking: 0x40 };
export const IDENTITY_REQUEST = [0xf0, 0x7e, 0x7f, 0x06, 0x01, 0xf7];

const MAKER = [0x00, 0x20, 0x76];

export interface Request {
  id: number;
  command: number;
  body: Uint8Array;
}

export function pack(body: Uint8Array): Uint8Array {
  const packed = new Uint8Array(body.length + Math.ceil(body.length / 7));
  for (let index = 0; index < body.length; index++) {
    const place = index % 7;
    const run = ((index - place) / 7) * 8;
    packed[run] |= (body[index] >> 7) << place;
    packed[run + 1 + place] = body[index] & 0x7f;
  }
  return packed;
}

export function unpack(packed: Uint8Array): Uint8Array {
  const body = new Uint8Array(packed.length - Math.ceil(packed.length / 8));
  for (let index = 0; index < body.length; index++) {
    const offset = index % 7;
    const run = ((index - offset) / 7) * 8;
    const topBit = (packed[run] >> offset) & 1;
    body[index] = packed[run + 1 + offset] | (topBit << 7);
  }
  return body;
}

/** Splits what a host sent in one go into its MIDI messages. */
export function splitMessages(bytes: Uint8Array): Uint8Array[] {
  const messages = [];
  let start = 0;
  for (let end = 1; end <= bytes.length; end++) {
    if (end === bytes.length || (bytes[end] > 0x7f && bytes[end] !== 0xf7)) {
      messages.push(bytes.subarray(start, end));
      start = end;
    }
  }
  return messages;
}

/** Null for a frame that is meant for another product. */
export function readRequest(frame: Uint8Array, unit: Profile): Request | null {
  if (!startsWith(frame, [0xf0, ...MAKER, unit.productByte])) {
    return null;
  }
  crashUnless(
    frame.length <= FRAME_LIMIT,
    `a frame of ${frame.length} bytes is over the frame limit`,
  );
  const isRequest = frame[5] === 0x40 && (frame[6] & 0x60) === 0x60;
  const isWhole = frame.length >= 10 && frame[frame.length - 1] === 0xf7;
  crashUnless(isRequest && isWhole, 'a frame is malformed');
  return {
    id: ((frame[6] & 0x1f) << 7) | frame[7],
    command: frame[8],
    body: unpack(frame.subarray(9, -1)),
  };
}

function frameOf(unit: Profile, head: number[], rest: Uint8Array): Uint8Array {
  return join([[0xf0, ...MAKER, unit.productByte, ...head], rest, [0xf7]]);
}

export function replyFrame(
  unit: Profile,
  { id, command }: Request,
  status: number,
  body: Uint8Array,
): Uint8Array {
  const head = [0x40, 0x20 | (id >> 7), id & 0x7f, command, status];
  return frameOf(unit, head, pack(body));
}

export function eventFrame(unit: Profile, body: Uint8Array): Uint8Array {
  return frameOf(unit, [0x40, 0x40, 0x00, 0x05], pack(body));
}

export function logFrame(unit: Profile, text: string): Uint8Array {
  return frameOf(unit, [0x33], join([text]));
}

export function identityReply({ sku, productByte }: Profile): Uint8Array {
  const familyAndMember = [sku.slice(2, 5), sku.slice(7)]
    .map(Number)
    .flatMap(number => [number & 0x7f, number >> 7]);
  const head = [0xf0, 0x7e, productByte, 0x06, 0x02];
  return join([head, MAKER, familyAndMember, [0, 0, 0, 0, 0xf7]]);
}

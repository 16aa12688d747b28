import fc from 'fast-check';
import { parseEvent } from '../../../drivers/sampler/wire/events';
import {
  decodeFrame,
  encodeRequest,
  longestBody,
} from '../../../drivers/sampler/wire/frames';
import { MidiReader } from '../../../drivers/sampler/wire/MidiReader';
import { padNode, padOfNode } from '../../../drivers/sampler/wire/nodes';
import { pack, unpack } from '../../../drivers/sampler/wire/packing';
import * as replies from '../../../drivers/sampler/wire/replies';
import { numbersUpTo } from '../../../src/music/limits';
import { ALL_PADS } from '../../../src/music/pads';
import { AppError } from '../../../src/types/errors';

const dataByte = fc.nat(0x7f);

function readAll(pieces: number[][]) {
  const messages: unknown[] = [];
  const realTime: number[] = [];
  const reader = new MidiReader({
    sysex: message => messages.push([...message]),
    realTime: byte => realTime.push(byte),
    note: note => messages.push([note.channel, note.pitch, note.velocity]),
  });
  pieces.forEach(piece => reader.read(Uint8Array.from(piece), 0));
  return { messages, realTime };
}

describe('packing', () => {
  it('puts the top bits of a run ahead of it, the first byte in bit 0', () => {
    expect([...pack(Uint8Array.of(7, 2, 7, 0xd0, 0, 0))]).toEqual([
      8, 7, 2, 7, 0x50, 0, 0,
    ]);
  });

  it('carries any bytes in seven bits and gives them back', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 500, size: 'max' }), bytes => {
        expect(pack(bytes).every(byte => byte < 0x80)).toBe(true);
        expect(unpack(pack(bytes))).toEqual(bytes);
      }),
    );
  });
});

describe('frames', () => {
  it('finds the very longest body for any frame limit', () => {
    const frameOf = (length: number) =>
      encodeRequest(0x33, 1, { command: 5, body: new Uint8Array(length) });
    for (let limit = 12; limit < 600; limit++) {
      expect(frameOf(longestBody(limit)).length).toBeLessThanOrEqual(limit);
      expect(frameOf(longestBody(limit) + 1).length).toBeGreaterThan(limit);
    }
  });

  it('reads all 12 bits of an id, and a status outside the packing', () => {
    fc.assert(
      fc.property(
        fc.nat(4095),
        dataByte,
        fc.uint8Array(),
        (id, status, body) => {
          const head = [0xf0, 0, 0x20, 0x76, 0x33, 0x40, 0x20 | (id >> 7)];
          const frame = [...head, id & 0x7f, 5, status, ...pack(body), 0xf7];
          expect(decodeFrame(Uint8Array.from(frame))).toEqual({
            kind: 'reply',
            id,
            status,
            body,
          });
        },
      ),
    );
  });

  it("does not take the maker's other instruments for samplers", () => {
    const identity = Buffer.from('f07e2106020020762100010000000000f7', 'hex');
    expect(decodeFrame(identity)).toBeNull();
  });

  it('meets any bytes with a result or a plain error', () => {
    const parsers = [
      decodeFrame,
      parseEvent,
      replies.parseChildren,
      replies.parseFrameLimit,
      replies.parseOpenedSize,
      (body: Uint8Array) => replies.parseGreeting(body, ''),
    ];
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 40 }), bytes =>
        parsers.every(parse => {
          try {
            return parse(bytes) !== undefined;
          } catch (error) {
            return error instanceof AppError;
          }
        }),
      ),
    );
  });
});

it('gives each pad a node of its own, and takes no other node for a pad', () => {
  const pads = numbersUpTo(9).flatMap(project =>
    ALL_PADS.map(pad => ({ project, pad })),
  );
  expect(numbersUpTo(0xffff).flatMap(node => padOfNode(node) ?? [])).toEqual(
    pads,
  );
  expect(pads.map(each => padOfNode(padNode(each.project, each.pad)))).toEqual(
    pads,
  );
});

describe('reassembly', () => {
  const sysex = fc
    .array(dataByte, { maxLength: 60 })
    .map(data => [0xf0, ...data, 0xf7]);
  const message = fc.oneof(
    sysex,
    fc.tuple(fc.constantFrom(0x80, 0x90, 0x90, 0x9f, 0xb0), dataByte, dataByte),
    fc.tuple(fc.constantFrom(0xc0, 0xf3), dataByte),
  );
  const gap = fc.constantFrom('none', 'none', 'split', 0xf8, 0xfa, 0xfe);

  function meaningOf(bytes: number[]) {
    const [status, pitch, velocity] = bytes;
    if (status >= 0xa0) {
      return status === 0xf0 ? [bytes] : [];
    }
    return [[(status & 15) + 1, pitch, status < 0x90 ? 0 : velocity]];
  }

  it('reads the same from any pieces, with running status and real-time bytes', () => {
    const gaps = fc.array(gap, { minLength: 1, maxLength: 50 });
    fc.assert(
      fc.property(
        fc.array(message, { maxLength: 30, size: 'max' }),
        gaps,
        (messages, between) => {
          const stream = messages.flatMap((bytes, index) =>
            bytes[0] < 0xf0 && bytes[0] === messages[index - 1]?.[0]
              ? bytes.slice(1)
              : bytes,
          );
          const pieces: number[][] = [[]];
          stream.forEach((byte, index) => {
            const next = between[index % between.length];
            pieces
              .at(-1)
              ?.push(byte, ...(typeof next === 'number' ? [next] : []));
            if (next === 'split') {
              pieces.push([]);
            }
          });
          expect(readAll(pieces)).toEqual({
            messages: messages.flatMap(meaningOf),
            realTime: pieces.flat().filter(byte => byte >= 0xf8),
          });
        },
      ),
    );
  });

  it('drops a frame that is cut off or endless, and reads the next', () => {
    const endless = [0xf0, ...new Array(70000).fill(1), 0xf7];
    const pieces = [
      [3, 0xf7],
      [0xf0, 1, 0x90, 60, 9],
      endless,
      [0xf0, 2, 0xf7],
    ];
    expect(readAll(pieces).messages).toEqual([
      [1, 60, 9],
      [0xf0, 2, 0xf7],
    ]);
  });
});

import { parseEvent } from '../../drivers/sampler/wire/events';
import {
  decodeFrame,
  encodeRequest,
  IDENTITY_REQUEST,
  type Request,
} from '../../drivers/sampler/wire/frames';
import { unpack } from '../../drivers/sampler/wire/packing';
import * as replies from '../../drivers/sampler/wire/replies';
import * as requests from '../../drivers/sampler/wire/requests';
import { crcOf, joinBytes } from '../../src/formats/bytes';
import { connectedRig, hex } from '../logic/sampler/rig';
import { noiseSound } from '../support/backups/sounds';
import { readFixture } from './fixtures';

function readCapture(name: string) {
  const lines = Buffer.from(readFixture(`wire/${name}.jsonl`))
    .toString()
    .trim()
    .split('\n');
  const from = (sender: string) =>
    lines
      .map(line => JSON.parse(line))
      .filter(line => line.from === sender)
      .map(line => new Uint8Array(Buffer.from(line.hex, 'hex')));
  const frames = from('unit').map(decodeFrame);
  const answers = frames.filter(frame => frame?.kind === 'reply');
  const exchanges = from('host')
    .filter(bytes => hex(bytes) !== hex(IDENTITY_REQUEST))
    .map(bytes => {
      const id = ((bytes[6] & 0x1f) << 7) | bytes[7];
      const body = Buffer.from(unpack(bytes.subarray(9, -1)));
      return {
        id,
        bytes,
        body,
        reply: answers.find(each => each.id === id)?.body,
      };
    });
  return { frames, exchanges };
}

const captures = [
  'connect-and-list',
  'assign-pad-and-rename',
  'delete',
  'waveform-and-upload',
].map(readCapture);
const unitFrames = captures.flatMap(capture => capture.frames);
const captured = (start: string) =>
  captures
    .flatMap(capture => capture.exchanges)
    .filter(({ body }) => hex(body).startsWith(start));
const repliesTo = (start: string) =>
  captured(start).flatMap(({ reply }) => (reply ? [reply] : []));
const metadataOf = (...starts: string[]) =>
  replies.parseMetadata(
    starts
      .map((start, page) =>
        replies.readText(replies.parsePage(repliesTo(start)[0], page)),
      )
      .join(''),
  );

const pcm = joinBytes(captured('0201').map(({ body }) => body.subarray(4)));
const KICK = noiseSound(0, {
  name: 'kick-46875hz',
  size: pcm.length,
  crc: crcOf(pcm),
  pcm,
});

describe('requests', () => {
  const STAT = '0b';
  const OURS: Record<string, (body: Buffer) => Request> = {
    '0101': () => requests.start(),
    '0200': () => requests.openSoundToWrite(97, KICK),
    '0201': body => requests.writePage(body.readUInt16BE(2), body.subarray(4)),
    '0300': body =>
      requests.openWaveform(body.readUInt16BE(2), body.readUInt16BE(17), 2000),
    '0301': body => requests.readPage(body.readUInt16BE(2)),
    '04': body => requests.list(body.readUInt16BE(3), body.readUInt16BE(1)),
    '0501': body => requests.audition(body.readUInt16BE(2)),
    '06': () => requests.deleteSound(467),
    '0701': body =>
      requests.setMetadata(
        body.readUInt16BE(2),
        JSON.parse(body.subarray(4, -1).toString()),
      ),
    '0702': body =>
      requests.getMetadata(body.readUInt16BE(2), body.readUInt16BE(4)),
  };

  it("equal the maker's tool's, but for Stat, which the app never needs", () => {
    const kinds = new Set();
    for (const { id, bytes, body } of captured('')) {
      const kind = [STAT, ...Object.keys(OURS)].find(start =>
        hex(body).startsWith(start),
      );
      if (kind !== STAT) {
        const request = kind ? OURS[kind](body) : requests.greet();
        expect(hex(encodeRequest(0x33, id, request))).toBe(hex(bytes));
        kinds.add(kind);
      }
    }
    expect(kinds.size).toBe(Object.keys(OURS).length + 1);
  });

  it('are what the link sends for the same jobs', async () => {
    const { link, run, sampler, tap } = await connectedRig({
      firmware: '2.0.5',
    });
    const kicks = noiseSound(1, { size: 92516, channels: 2 });
    sampler.setSound(53, kicks);
    sampler.setSound(467, noiseSound(2));
    await run(link.writeSample(97, KICK));
    await run(link.changePad(7, { group: 'D', pad: 6 }, { sym: 53 }));
    await run(link.changeSample(53, { name: '53_name))' }));
    await run(link.readWaveform(53, kicks, 2000));
    await run(link.auditionSample(53));
    await run(link.deleteSample(467));
    for (const start of [
      '02',
      '07010061',
      '07012522',
      '07010035',
      '03000035',
      '05010035',
      '06',
    ]) {
      const theirs = new Set(captured(start).map(({ body }) => hex(body)));
      expect(theirs.size).toBeGreaterThan(0);
      expect(tap.requests(start).map(({ body }) => hex(body))).toEqual([
        ...theirs,
      ]);
    }
  });
});

describe("a real unit's messages", () => {
  it('are all recognised, and identify it', () => {
    expect(unitFrames).not.toContain(null);
    expect(unitFrames[0]).toEqual({
      kind: 'identity',
      product: 0x33,
      sku: 'TE032AS001',
    });
    expect(replies.parseGreeting(repliesTo('')[0], '')).toEqual({
      serial: '00000000',
      model: 'ep133',
      product: 'EP-133',
      sku: 'TE032AS001',
      baseSku: 'TE032AS001',
      firmware: '2.0.5',
    });
  });

  it('give its frame limit, memory and open project', () => {
    expect(replies.parseFrameLimit(repliesTo('0101')[0])).toBe(512);
    expect(replies.parseMemory(metadataOf('070203e8'))).toEqual({
      freeBytes: 2856216,
      capacityBytes: 62853120,
    });
    expect(replies.parseOpenProject(metadataOf('070207d0'))).toBe(1);
  });

  it('list and describe its sounds', () => {
    const children = (start: string, page: number) =>
      replies.parseChildren(replies.parsePage(repliesTo(start)[0], page));
    expect(children('04001203e8', 18).slice(0, 2)).toEqual([
      { node: 853, size: 2006 },
      { node: 900, size: 9374 },
    ]);
    expect(children('04001303e8', 19)).toEqual([]);
    expect(
      replies.parseSoundInfo(metadataOf('070201d10000', '070201d10001'), 2),
    ).toMatchObject({
      name: 'techno reverb ru',
      channels: 1,
      sampleRate: 44100,
      crc: 2022161490,
      settings: {
        'sound.pitch': -12,
        'sound.bpm': 129.76,
        'envelope.release': 255,
      },
    });
  });

  it('fill exactly the size that opening a waveform gave', () => {
    const pages = captures[3].exchanges.filter(({ body }) =>
      hex(body).startsWith('0301'),
    );
    const content = pages.map(({ reply }, page) =>
      replies.parsePage(reply!, page),
    );
    expect(joinBytes(content)).toHaveLength(
      replies.parseOpenedSize(repliesTo('030001d2')[0]),
    );
  });

  it('tell of pads, sounds and memory', () => {
    const events = unitFrames.flatMap(frame =>
      frame?.kind === 'event' ? [parseEvent(frame.body)] : [],
    );
    expect(events).not.toContain(null);
    expect(events).toEqual(
      expect.arrayContaining([
        { kind: 'padChanged', project: 7, pad: { group: 'D', pad: 6 } },
        { kind: 'padPressed', project: 8, pad: { group: 'A', pad: 10 } },
        { kind: 'soundAdded', slot: 97 },
        { kind: 'soundDeleted', slot: 467 },
        { kind: 'memory', freeBytes: 1865952 },
      ]),
    );
  });
});

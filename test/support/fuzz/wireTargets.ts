import assert from 'node:assert';
import fc from 'fast-check';
import { NO_BYTES } from '../../../dev/sampler/bytes';
import { profileOf } from '../../../dev/sampler/profile';
import {
  eventFrame,
  identityReply,
  logFrame,
  pack,
  replyFrame,
  unpack,
} from '../../../dev/sampler/wire/frames';
import { changedEvent, freeSpaceEvent } from '../../../dev/sampler/wire/json';
import { createDeviceLink } from '../../../drivers/sampler/createDeviceLink';
import { parseEvent } from '../../../drivers/sampler/wire/events';
import { decodeFrame } from '../../../drivers/sampler/wire/frames';
import { MidiReader } from '../../../drivers/sampler/wire/MidiReader';
import {
  parseMetadata,
  parseSoundInfo,
  readText,
} from '../../../drivers/sampler/wire/replies';
import { joinBytes } from '../../../src/formats/bytes';
import { patchPad } from '../../../src/formats/project/members/pad';
import { PAD_LAYOUT } from '../../../src/formats/project/members/padLayout';
import { LAST_SLOT } from '../../../src/music/limits';
import { BLANK_PAD } from '../../../src/music/pads';
import { decodeLiveFields } from '../../../src/workflows/pads/liveFields';
import { KICK_PAD } from '../backups/music';
import { noiseSound } from '../backups/sounds';
import { fakeUnit } from '../fakeUnit';
import { ALL_SOUND_SETTINGS, assertUsableSound } from './audioTargets';
import type { FuzzTarget } from './FuzzTarget';
import { mutateBytes, mutateJsonBytes } from './mutations';

const PROFILE = profileOf({ model: 'ep40' });
const SOUND = noiseSound(1, { settings: ALL_SOUND_SETTINGS });
/** Up to and including the status byte. */
const REPLY_HEADER_SIZE = 10;

/** One message of each kind that a unit sends. */
const MESSAGES = [
  identityReply(PROFILE),
  replyFrame(
    PROFILE,
    { id: 300, command: 5, body: NO_BYTES },
    0,
    Uint8Array.of(0x0c, 0, 0, 2, 0x80),
  ),
  eventFrame(PROFILE, freeSpaceEvent(1000)),
  eventFrame(PROFILE, changedEvent(3200, { active: 3201 })),
  eventFrame(PROFILE, Uint8Array.of(0x0a, 0, 7)),
  logFrame(PROFILE, 'err'),
  Uint8Array.of(0x90, 36, 100, 0xf8, 36, 0),
];

function readMessages(bytes: Uint8Array) {
  const messages: unknown[] = [];
  const reader = new MidiReader({
    sysex(sysex) {
      const frame = decodeFrame(sysex);
      messages.push(frame?.kind === 'event' ? parseEvent(frame.body) : frame);
    },
    note: message => messages.push(message),
    realTime: () => {},
  });
  reader.read(bytes, 0);
  const recognised = messages.filter(message => message !== null);
  return recognised.length > 0 ? recognised : null;
}

/** Sends each kind of query to a fake, and passes the body of each reply through `replaceBody`. */
function runQueries(
  replaceBody: (body: Uint8Array, replyIndex: number) => Uint8Array,
) {
  const { clock, cable, sampler } = fakeUnit({ model: 'ep40' });
  const { socket } = sampler.unit;
  const sendFrame = socket.send.bind(socket);
  let replyCount = 0;
  socket.send = frame => {
    if (decodeFrame(frame)?.kind !== 'reply') {
      return sendFrame(frame);
    }
    const body = replaceBody(
      unpack(frame.subarray(REPLY_HEADER_SIZE, -1)),
      replyCount++,
    );
    sendFrame(
      joinBytes([
        frame.subarray(0, REPLY_HEADER_SIZE),
        pack(body),
        frame.subarray(-1),
      ]),
    );
  };
  sampler.setSound(1, SOUND);
  const journal = { isMarked: async () => false, setMarked: async () => {} };
  const link = createDeviceLink({ midi: cable, clock, journal });

  async function sendQueries() {
    await link.connect();
    const unit = await link.info();
    const listing = await link.listSamples();
    const sound = await link.readSample(1);
    await link.readWaveform(1, sound, 4);
    return { unit, listing, sound, padValues: await link.readPad(1, KICK_PAD) };
  }
  return clock.run(sendQueries());
}

export const WIRE_TARGETS: FuzzTarget[] = [
  {
    name: 'wire frames and events',
    createInputs: () => fc.oneof(...MESSAGES.map(mutateBytes)),
    parse: readMessages,
    checkResult(messages: object[]) {
      const numbers = messages
        .flatMap(Object.values)
        .filter(value => typeof value === 'number');
      assert(
        numbers.every(number => Number.isSafeInteger(number) && number >= 0),
        `A message has the values ${numbers}.`,
      );
    },
  },
  {
    name: 'wire replies',
    async createInputs() {
      const bodies: Uint8Array[] = [];
      await runQueries(body => {
        bodies.push(body);
        return body;
      });
      return fc.oneof(
        ...bodies.map((body, index) =>
          fc.record({ index: fc.constant(index), body: mutateBytes(body) }),
        ),
      );
    },
    parse: mutation =>
      runQueries((body, index) =>
        index === mutation.index ? mutation.body : body,
      ),
    checkResult({ unit, listing, sound, padValues }) {
      assert(
        unit.freeBytes >= 0 && unit.capacityBytes >= 0,
        'The memory is negative.',
      );
      assert(
        listing.every(({ slot }) => slot >= 1 && slot <= LAST_SLOT),
        'A slot is out of range.',
      );
      assert.equal(sound.crc, SOUND.crc);
      assertUsableSound(sound);
      patchPad(
        PAD_LAYOUT.blank,
        decodeLiveFields(BLANK_PAD, padValues),
        KICK_PAD,
      );
    },
    isSlow: true,
  },
  {
    name: 'sound metadata',
    createInputs: () =>
      mutateJsonBytes({
        channels: 1,
        samplerate: 46875,
        crc: SOUND.crc,
        name: 'kick',
        ...ALL_SOUND_SETTINGS,
      }),
    parse: bytes => parseSoundInfo(parseMetadata(readText(bytes)), SOUND.size),
    checkResult: info => assertUsableSound({ ...info, pcm: SOUND.pcm }),
  },
];

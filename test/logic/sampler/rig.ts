import { createDeviceLink } from '../../../drivers/sampler/createDeviceLink';
import { unpack } from '../../../drivers/sampler/wire/packing';
import type { TimedNote } from '../../../src/services/DeviceLink';
import type { MidiAccess } from '../../../src/services/MidiAccess';
import type { TransferJournal } from '../../../src/services/TransferJournal';
import type { Model } from '../../../src/types/ids';
import { fakeUnit, type FakeUnitOptions } from '../../support/fakeUnit';
import {
  archiveOf,
  checkedArchiveOf,
  padsWith,
  projectWith,
} from '../../support/projects/builders';

export const A7 = { group: 'A', pad: 1 } as const;

export const hex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex');

class MemoryJournal implements TransferJournal {
  marks = new Set<string>();
  writes: boolean[] = [];
  beforeWrite = async () => {};

  async isMarked(serial: string) {
    return this.marks.has(serial);
  }

  async setMarked(serial: string, marked: boolean) {
    await this.beforeWrite();
    this.writes.push(marked);
    this.marks[marked ? 'add' : 'delete'](serial);
  }
}

/** Sits on the cable: it notes what is sent, and can change or lose what comes back. */
class Tap implements MidiAccess {
  sent: { device: string; bytes: Uint8Array; at: number }[] = [];
  openPorts = 0;
  alter = (bytes: Uint8Array) => bytes;

  constructor(
    private readonly cable: MidiAccess,
    private readonly now: () => number,
  ) {}

  list = () => this.cable.list();
  onDevicesChanged: MidiAccess['onDevicesChanged'] = listener =>
    this.cable.onDevicesChanged(listener);

  open: MidiAccess['open'] = async device => {
    const port = await this.cable.open(device);
    this.openPorts++;
    return {
      send: (bytes, at) => {
        this.sent.push({ device, bytes, at: at ?? this.now() });
        port.send(bytes, at);
      },
      onBytes: listener =>
        port.onBytes((bytes, at) => listener(this.alter(bytes), at)),
      close: () => {
        this.openPorts--;
        port.close();
      },
    };
  };

  /** The requests whose bodies start with these bytes. */
  requests(start: string) {
    return this.sent
      .map(({ bytes, at }) => ({ body: unpack(bytes.subarray(9, -1)), at }))
      .filter(({ body }) => hex(body).startsWith(start));
  }

  metadataSet() {
    return this.requests('0701').map(({ body }) =>
      JSON.parse(Buffer.from(body.subarray(4, -1)).toString()),
    );
  }
}

export function rig(options: FakeUnitOptions = {}) {
  const { clock, cable, sampler } = fakeUnit(options);
  const journal = new MemoryJournal();
  const tap = new Tap(cable, () => clock.now());
  const link = createDeviceLink({ midi: tap, clock, journal });
  const run = <Result>(work: Promise<Result>) => clock.run(work);
  /** The code of the error that the work ends in, or `done`. */
  const outcome = (work: Promise<unknown>) => run(outcomeOf(work));
  return { clock, cable, sampler, journal, tap, link, run, outcome };
}

export async function connectedRig(options: FakeUnitOptions = {}) {
  const parts = rig(options);
  await parts.run(parts.link.connect());
  await parts.clock.advance(6000);
  parts.tap.sent = [];
  parts.sampler.resetCounters();
  return parts;
}

export function outcomeOf(work: Promise<unknown>) {
  return work.then(
    () => 'done',
    error => error.code ?? error,
  );
}

export function staged(project: number, model: Model = 'ep133') {
  const pads = padsWith({ A: { 1: { slot: 1, trimLength: 100 } } });
  const bytes = archiveOf(projectWith({ tempo: 97, pads }), model);
  return { project, archive: checkedArchiveOf(bytes, model) };
}

export function timed(at: number, duration: number, pitch = 45): TimedNote {
  return { at, duration, pitch, channel: 1, velocity: 100 };
}

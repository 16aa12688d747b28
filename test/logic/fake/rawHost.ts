import {
  be16,
  be32,
  digits,
  join,
  textAt,
  viewOf,
} from '../../../dev/sampler/bytes';
import { pack, unpack } from '../../../dev/sampler/wire/frames';
import type { MidiPort } from '../../../src/services/MidiAccess';
import { fakeUnit } from '../../support/fakeUnit';
import type { FakeUnitOptions } from '../../support/fakeUnit';
import type { VirtualClock } from '../../support/VirtualClock';

type Parts = Parameters<typeof join>[0];

export const projectId = (project: number) => 2000 + 1000 * project;

/** A host that sends whatever it is told to, rules or no rules. */
export class RawHost {
  readonly pieces: { bytes: Uint8Array; at: number }[] = [];
  readonly frames: Uint8Array[] = [];
  readonly events: Uint8Array[] = [];
  readonly logTimes: number[] = [];
  readonly replies: { id: number; status: number; body: Uint8Array }[] = [];

  private frame: number[] = [];
  private lastId = 4090;

  constructor(
    readonly port: MidiPort,
    private readonly clock: VirtualClock,
    private readonly productByte: number,
  ) {
    port.onBytes((bytes, at) => {
      this.pieces.push({ bytes, at });
      bytes.filter(byte => byte < 0xf8).forEach(byte => this.take(byte));
    });
  }

  post(parts: Parts, command = 5) {
    const id = (this.lastId = (this.lastId + 1) % 4096);
    const head = [0xf0, 0, 0x20, 0x76, this.productByte, 0x40];
    const address = [0x60 | (id >> 7), id & 0x7f, command];
    this.port.send(join([head, address, pack(join(parts)), [0xf7]]));
    return id;
  }

  /** Undefined if no reply comes at once. */
  async ask(parts: Parts, command = 5) {
    const earlier = this.replies.length;
    const id = this.post(parts, command);
    await this.clock.advance(0);
    return this.replies.slice(earlier).find(reply => reply.id === id);
  }

  start() {
    return this.ask([[1, 1, 0, 0x40, 0, 0]]);
  }

  async get(id: number) {
    let json = '';
    for (let page = 0; ; page++) {
      const { body } = (await this.ask([[7, 2], be16(id), be16(page)]))!;
      json += textAt(body, 2);
      if (body[body.length - 1] === 0) {
        return JSON.parse(json);
      }
    }
  }

  set(id: number, values: object) {
    return this.ask([[7, 1], be16(id), JSON.stringify(values), [0]]);
  }

  switchTo(project: number) {
    return this.set(2000, { active: projectId(project) });
  }

  openRead(id: number) {
    return this.ask([[3, 0], be16(id), be32(0)]);
  }

  readPage(page: number) {
    return this.ask([[3, 1], be16(page)]);
  }

  async read(id: number) {
    let left = viewOf((await this.openRead(id))!.body).getUint32(3);
    const pages: Uint8Array[] = [];
    while (left > 0) {
      const page = (await this.readPage(pages.length))!.body.subarray(2);
      pages.push(page);
      left -= page.length;
    }
    return join(pages);
  }

  openProjectWrite(project: number, size: number) {
    const ids = [projectId(project), 2000].flatMap(be16);
    return this.ask([[2, 0, 6], ids, be32(size), digits(project, 2), [0]]);
  }

  openSoundWrite(slot: number, size: number, name = 'test') {
    const ids = [slot, 1000].flatMap(be16);
    const format = '{"channels":1,"samplerate":46875}';
    return this.ask([[2, 0, 5], ids, be32(size), name, [0], format]);
  }

  writePage(page: number, bytes: ArrayLike<number>) {
    return this.ask([[2, 1], be16(page), bytes]);
  }

  /** With the empty page that ends the file, unless `count` stops it sooner. */
  async writePages(
    bytes: Uint8Array,
    count = Math.ceil(bytes.length / 433) + 1,
  ) {
    for (let page = 0; page < count; page++) {
      await this.writePage(page, bytes.subarray(433 * page, 433 * (page + 1)));
    }
  }

  async writeProject(project: number, bytes: Uint8Array) {
    await this.openProjectWrite(project, bytes.length);
    await this.writePages(bytes);
  }

  async writeSound(slot: number, pcm: Uint8Array) {
    await this.openSoundWrite(slot, pcm.length);
    await this.writePages(pcm);
  }

  midi(...bytes: number[]) {
    this.port.send(Uint8Array.from(bytes));
  }

  private take(byte: number) {
    this.frame = byte === 0xf0 ? [] : this.frame;
    this.frame.push(byte);
    if (byte === 0xf7) {
      this.sort(Uint8Array.from(this.frame));
    }
  }

  private sort(frame: Uint8Array) {
    this.frames.push(frame);
    if (frame[5] === 0x33) {
      this.logTimes.push(this.clock.now());
    } else if (frame[6] === 0x40) {
      this.events.push(unpack(frame.subarray(9, -1)));
    } else if (frame[5] === 0x40) {
      this.replies.push({
        id: ((frame[6] & 0x1f) << 7) | frame[7],
        status: frame[9],
        body: unpack(frame.subarray(10, -1)),
      });
    }
  }
}

type Setup = ReturnType<typeof fakeUnit>;

export async function openHost({ cable, clock, sampler }: Setup) {
  const [device] = await cable.list();
  const port = await cable.open(device.id);
  return new RawHost(port, clock, sampler.profile.productByte);
}

/** A host that has sent Start and has listened for long enough to write. */
export async function readyHost(setup: Setup) {
  const host = await openHost(setup);
  await host.start();
  await setup.clock.advance(1200);
  return host;
}

export async function connected(options?: FakeUnitOptions) {
  const setup = fakeUnit(options);
  return { ...setup, host: await readyHost(setup) };
}

import fc from 'fast-check';
import { strFromU8 } from 'fflate';
import { readTar } from '../../../dev/sampler/archive/tar';
import { LATE_SAVE_DELAY } from '../../../dev/sampler/memory/ProjectBank';
import { sameBytes } from '../../../dev/sampler/bytes';
import { fakeUnit } from '../../support/fakeUnit';
import { connected, projectId } from './rawHost';
import { poke, rampSound, smallProject } from './smallProject';

const PAD = 3210;
const TAKE = [{ tick: 48, pad: 7 }];
const keys = {
  ...rampSound(10000),
  settings: {
    'sound.playmode': 'key',
    'sound.bpm': 93.5,
    'sound.loopstart': 1,
    'sound.loopend': 99,
  },
};
const contents = { projects: { 1: smallProject() }, sounds: { 5: keys } };

describe('sounds', () => {
  it('gives back any PCM, at either page size and in pieces', async () => {
    const pageSizes = fc.constantFrom(320 as const, 324 as const);
    const samples = fc.int16Array({
      minLength: 1,
      maxLength: 700,
      size: 'max',
    });
    const property = fc.asyncProperty(
      samples,
      pageSizes,
      async (sound, readPageSize) => {
        const { host, sampler } = await connected({
          readPageSize,
          splitReplies: true,
        });
        const pcm = new Uint8Array(sound.buffer);
        await host.writeSound(9, pcm);
        expect(await host.read(9)).toEqual(pcm);
        expect(sampler.counters.readPages).toBe(
          Math.ceil(pcm.length / readPageSize),
        );
      },
    );
    await fc.assert(property, { numRuns: 30 });
  });

  it('charges whole blocks, and refuses what does not fit', async () => {
    const { host, sampler } = await connected({ freeBytes: 10000 });
    await host.writeSound(1, new Uint8Array(4094));
    expect((await host.get(1000)).free_space_in_bytes).toBe(10000 - 2 * 4092);
    expect(strFromU8((await host.openSoundWrite(2, 2))!.body)).toBe(
      'not enough space',
    );
    expect(sampler.crashes).toEqual([]);
  });

  it('gives space back slowly after a delete, and keeps the metadata', async () => {
    const { host, sampler, clock } = await connected();
    sampler.setSound(7, rampSound(100 * 4092));
    sampler.setFreeBytes(0);
    await host.ask([[6, 0, 7]]);
    await clock.advance(1000);
    expect(sampler.freeBytes).toBe(24 * 4092);
    await clock.advance(4000);
    expect(sampler.freeBytes).toBe(100 * 4092);
    expect(sampler.soundSlots()).toEqual([]);
    expect((await host.get(7)).name).toBe('ramp');
  });

  it.each([
    [5, { crc: 1 }],
    [5, { format: 's16' }],
    [5, { 'sound.bpm': 0 }],
    [5, { name: 'seventeen letters' }],
    [5, { 'sample.mode': 'multi' }],
    [PAD, { 'sound.rootnote': 50 }],
    [PAD, { 'sound.playmode': 1 }],
    [PAD, { 'sound.playmode': 'loop' }],
  ])('refuses to give node %d %j, and changes nothing', async (id, values) => {
    const { host } = await connected({ contents });
    const reply = await host.set(id, { 'sound.pan': 4, ...values });
    expect(reply!.status).toBe(1);
    expect((await host.get(id))['sound.pan']).toBe(0);
  });

  it('takes metadata that is too long for one frame', async () => {
    const { host } = await connected({ model: 'ep1320', contents });
    const regions = Array(8).fill({
      'sample.start': 0,
      'sample.end': 9,
      'sample.lokey': 0,
      'sample.hikey': 9,
    });
    const json = JSON.stringify({ regions });
    await host.ask([
      [7, 4, 0, 0, 5, 0, 0, json.length >> 8, json.length & 255],
    ]);
    for (const page of [0, 1, 2]) {
      await host.ask([
        [7, 4, 1, 0, page],
        json.slice(400 * page, 400 * (page + 1)),
      ]);
    }
    expect((await host.get(5)).regions).toEqual(regions);
  });
});

describe('pads', () => {
  it("keeps their values in the project's bytes, and resets them for a new sound", async () => {
    const { host, sampler } = await connected({ contents });
    await host.set(PAD, { sym: 5, 'sound.pan': 9 });
    await host.set(PAD, { 'sample.start': 1000, 'sound.pitch': 2.25 });
    const record = sampler.projectFiles(1)['pads/a/p10'];
    expect(Buffer.from(record).toString('hex')).toBe(
      '00050000e8030000a00f00000000bb4264020000ff0000013c0019',
    );
  });

  it('reads a deleted sound as none, and plays the next one in its slot', async () => {
    const { host } = await connected({ contents });
    await host.set(PAD, { sym: 5 });
    await host.ask([[6, 0, 5]]);
    expect((await host.get(PAD)).sym).toBe(0);
    await host.writeSound(5, new Uint8Array(2));
    expect((await host.get(PAD)).sym).toBe(5);
  });
});

describe('projects', () => {
  it('fills in the pads that it was not sent', async () => {
    const { host } = await connected();
    await host.writeProject(
      2,
      smallProject(files => files.delete('pads/c/p04')),
    );
    expect(sameBytes(await host.read(projectId(2)), smallProject())).toBe(true);
  });

  it('hides a take from reads until it switches away', async () => {
    const { host, sampler } = await connected({ contents });
    const count = async () =>
      readTar(await host.read(3000)).files.get('patterns/a01')![2];
    sampler.record('A', 1, TAKE);
    expect(await count()).toBe(3);
    await host.switchTo(2);
    expect(await count()).toBe(4);
    expect(sampler.flaws(1)).toEqual([]);
    expect(host.events).toEqual([]);
  });

  it('saves a take late, over what a tool wrote meanwhile', async () => {
    const { host, sampler, clock } = await connected({ contents });
    const ticks = () => sampler.storedNotes(1, 'A', 1).map(note => note.tick);
    sampler.record('A', 1, TAKE);
    await host.writeProject(1, smallProject(poke('patterns/a01', 4, 24)));
    expect(ticks()).toEqual([24, 96]);
    await clock.advance(LATE_SAVE_DELAY);
    expect(ticks()).toEqual([0, 48, 96]);
  });
});

describe('keeping the contents', () => {
  it('reports a burst of changes once, and restores an unsaved take', async () => {
    const { sampler, clock } = await connected({ contents });
    const changed = jest.fn();
    sampler.onChange(changed);
    sampler.switchProject(3);
    sampler.record('B', 2, TAKE);
    await clock.advance(0);
    expect(changed).toHaveBeenCalledTimes(1);

    const copy = fakeUnit({ contents: sampler.snapshot() }).sampler;
    expect(copy.storedNotes(3, 'B', 2)).toEqual([]);
    copy.restart();
    expect(copy.storedNotes(3, 'B', 2)).toMatchObject(TAKE);
  });

  it('is the same after a backup, a wipe and a load', () => {
    const { sampler } = fakeUnit({ contents });
    const before = [sampler.soundMetadata(5), sampler.freeBytes];
    const backup = sampler.toBackup();
    sampler.wipe();
    expect([sampler.soundSlots(), sampler.projectFiles(1)]).toEqual([[], {}]);
    sampler.loadBackup(backup);
    expect([sampler.soundMetadata(5), sampler.freeBytes]).toEqual(before);
    expect(sameBytes(sampler.projectBytes(1), smallProject())).toBe(true);
  });
});

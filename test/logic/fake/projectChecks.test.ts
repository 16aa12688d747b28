import fc from 'fast-check';
import { flawsOf } from '../../../dev/sampler/archive/flaws';
import { readTar, writeTar } from '../../../dev/sampler/archive/tar';
import { profileOf } from '../../../dev/sampler/profile';
import { connected } from './rawHost';
import { poke, smallProject } from './smallProject';
import type { Change } from './smallProject';

const PATTERN = 'patterns/a01';
const PAD = 'pads/b/p03';

const put =
  (path: string, size: number): Change =>
  files =>
    files.set(path, new Uint8Array(size));

async function flawsAfter(change: Change, before = smallProject()) {
  const contents = { projects: { 2: before }, sounds: {} };
  const { host, sampler } = await connected({ firmware: '2.0.5', contents });
  await host.writeProject(2, smallProject(change));
  return sampler.flaws(2).join('\n');
}

// prettier-ignore
it.each<[string, Change]>([
  ["lacks this model's header", poke(PATTERN, 0, 1)],
  ['count that does not match', poke(PATTERN, 2, 4)],
  ['bars out of range', poke(PATTERN, 1, 100)],
  ['out of tick order', poke(PATTERN, 4, 97)],
  ['velocity out of range', poke(PATTERN, 8, 0)],
  ['unknown fader parameter', poke(PATTERN, 23, 12)],
  ['fader value out of range', poke(PATTERN, 26, 0x80)],
  ['does not start with 0', poke(PAD, 0, 1)],
  ['volume of 201', poke(PAD, 16, 201)],
  ['Supertone', poke(PAD, 1, 0xe8, 0x03)],
  ['loop mode', poke(PAD, 23, 3)],
  ['is reversed', poke(PAD, 21, 3)],
  ["EP-40's size", put(PAD, 29)],
  ['only for an EP-40', put('live', 48)],
  ['patterns beside it', put('live', 48)],
  ['phaser', files => files.set('fx_settings', new Uint8Array(160).fill(7, 4, 5))],
  ['pattern in every group', poke('scenes', 8, 0)],
  ['without a time signature', poke('scenes', 17, 0, 0)],
  ['pattern in every group', poke('scenes', 604, 2)],
  ['pattern in every group', poke('scenes', 613, 2)],
  ['song length', poke('scenes', 612, 0)],
  ['missing patterns/b02', poke('scenes', 8, 2)],
  ['invented', poke('settings', 10, 1)],
  ['tempo out of range', put('settings', 222)],
])('finds "%s" (%#)', async (flaw, change) => {
  expect(await flawsAfter(change)).toContain(flaw);
});

it('lets oddities stay that the unit itself left', async () => {
  const oddities = [
    poke('scenes', 8, 2),
    poke('settings', 10, 1),
    poke(PAD, 16, 201),
  ];
  const asLeft: Change = files => oddities.forEach(change => change(files));
  const edited: Change = files =>
    [asLeft, poke(PATTERN, 8, 50)].map(change => change(files));
  expect(await flawsAfter(edited, smallProject(asLeft))).toBe('');
});

it('reads back any archive that it wrote, and finds any cut in it', () => {
  const members = fc.dictionary(
    fc.stringMatching(/^[a-z]{1,12}$/),
    fc.uint8Array({ maxLength: 1100, size: 'max' }),
    { maxKeys: 4 },
  );
  fc.assert(
    fc.property(members, fc.nat(), (record, cut) => {
      const files = new Map(Object.entries(record));
      const tar = writeTar({ files, folders: new Set(), hasModes: true });
      expect(readTar(tar)).toMatchObject({ files, damage: null });
      expect(readTar(tar.subarray(0, cut % tar.length)).damage).not.toBeNull();
    }),
  );
});

it('names the flaw in a member of any few bytes, and never throws', () => {
  const paths = fc.constantFrom(PATTERN, PAD, 'scenes', 'settings');
  fc.assert(
    fc.property(paths, fc.uint8Array({ maxLength: 3 }), (path, bytes) => {
      const project = smallProject(files => files.set(path, bytes));
      expect(flawsOf(project, profileOf({}))[0]).toContain(path);
    }),
  );
});

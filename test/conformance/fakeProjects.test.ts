import { unzipSync } from 'fflate';
import { readTar, writeTar } from '../../dev/sampler/archive/tar';
import { readPak } from '../../dev/sampler/backup/pak';
import { connected, projectId } from '../logic/fake/rawHost';
import { fakeUnit } from '../support/fakeUnit';
import { readFixture, readJsonFixture } from './fixtures';

describe.each([
  ['official/project.ppak', 'ep133'],
  ['synthetic/ep133-system.pak', 'ep133'],
  ['synthetic/ep40-system.pak', 'ep40'],
  ['synthetic/ep1320-project.ppak', 'ep1320'],
] as const)('%s on a fake %s', (file, model) => {
  const backup = readFixture(file);
  const projects = Object.values(readPak(backup).projects);

  it('takes each project over the cable, gives it back and opens it', async () => {
    const { host, sampler } = await connected({ model });
    for (const bytes of projects) {
      await host.writeProject(2, bytes);
      const { files } = readTar(await host.read(projectId(2)));
      for (const [path, member] of readTar(bytes).files) {
        expect(files.get(path)).toEqual(member);
      }
      await host.switchTo(2);
      await host.switchTo(1);
      expect(sampler.crashes).toEqual([]);
    }
    expect(sampler.counters.projectSwitches).toBe(2 * projects.length);
  });

  it('writes each archive byte for byte', () => {
    for (const bytes of projects) {
      expect(Buffer.compare(writeTar(readTar(bytes)), bytes)).toBe(0);
    }
  });

  it('reports the checksum of each sound', () => {
    const { sampler } = fakeUnit({ model, backup });
    const { sounds } = readJsonFixture('expected.json')[file];
    expect(sampler.soundSlots().map(String)).toEqual(Object.keys(sounds));
    for (const slot of sampler.soundSlots()) {
      const { crc, channels, rate: samplerate } = sounds[slot];
      expect(sampler.soundMetadata(slot)).toMatchObject({
        crc,
        channels,
        samplerate,
      });
    }
  });
});

it("saves the entries of the maker's own backup byte for byte", () => {
  const backup = readFixture('official/project.ppak');
  const saved = unzipSync(fakeUnit({ backup }).sampler.toBackup());
  const differing = Object.entries(unzipSync(backup))
    .filter(([path, bytes]) => Buffer.compare(bytes, saved[path]) !== 0)
    .map(([path]) => path);
  expect(differing).toEqual(['/meta.json']);
});

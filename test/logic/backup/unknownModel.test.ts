import { strFromU8, unzipSync } from 'fflate';
import { UNKNOWN_SKU } from '../../../dev/sampler/profile';
import { backUpToFile } from '../../../src/state/backups/backUpToFile';
import { TestApp } from '../../support/app/TestApp';
import { BEAT_UNIT, encodeContents } from '../../support/backups/apps';
import { openBytes } from '../../support/backups/files';
import { getSamplerState } from '../../support/backups/samplerState';

function connectUnknownModel() {
  return TestApp.connected({
    sku: UNKNOWN_SKU,
    contents: encodeContents(BEAT_UNIT),
  });
}

async function runFileBackup(app: TestApp) {
  await app.run(backUpToFile());
  const [{ name, bytes }] = app.context.services.documents.shared;
  return { name, bytes, entries: unzipSync(bytes) };
}

describe('the backup file of an unknown model', () => {
  test('holds every project and sound', async () => {
    const app = await connectUnknownModel();
    const expected = getSamplerState(app.sampler);
    const { bytes } = await runFileBackup(app);
    app.sampler.wipe();
    app.sampler.loadBackup(bytes);
    expect(getSamplerState(app.sampler)).toEqual(expected);
  });

  test('carries the unit’s own name and SKU', async () => {
    const { name, entries } = await runFileBackup(await connectUnknownModel());
    expect(name).toBe('EP-999 backup.pak');
    expect(JSON.parse(strFromU8(entries['/meta.json']))).toMatchObject({
      device_name: 'EP-999',
      device_sku: UNKNOWN_SKU,
    });
  });

  test('is made without stopping playback', async () => {
    const app = await connectUnknownModel();
    app.sampler.play();
    await runFileBackup(app);
    expect(app.sampler.isPlaying).toBe(true);
  });

  test('keeps a project of unknown form outside the projects directory', async () => {
    const app = await connectUnknownModel();
    const bytes = new Uint8Array(1024).fill(7);
    app.sampler.setProject(3, bytes);
    const { entries } = await runFileBackup(app);
    expect(entries['/unchecked/project 3.tar']).toEqual(bytes);
    expect(entries['/projects/P03.tar']).toBeUndefined();
  });

  test('is named incomplete if a sound is unreadable', async () => {
    const app = await connectUnknownModel();
    app.sampler.faults.unreadableSlot = 100;
    expect((await runFileBackup(app)).name).toBe(
      'EP-999 backup (incomplete).pak',
    );
  });

  test('is refused by the import, so it cannot reach a known model', async () => {
    const { bytes } = await runFileBackup(await connectUnknownModel());
    await expect(openBytes(bytes)).rejects.toThrow(/does not know: EP-999/);
  });
});

import { unzipSync } from 'fflate';
import { readPak } from '../../../dev/sampler/backup/pak';
import { openProject } from '../../../src/formats/project/projectFile';
import {
  exportBackup,
  exportProject,
} from '../../../src/state/backups/exporting';
import { openProjectCopy } from '../../../src/state/localProjects/thunks';
import { disconnect } from '../../../src/state/connection/thunks';
import { chooseProject } from '../../../src/state/projects/reading';
import { choiceOfHome } from '../../../src/state/projects/slice';
import { contentPath } from '../../../src/storage/ContentStore';
import { TestApp } from '../../support/app/TestApp';
import { BEAT_PAK } from '../../support/backups/beatPak';
import { buildPak } from '../../support/backups/files';
import { importBytes, startOfflineApp } from '../../support/backups/library';
import { BASS, KICK, SNARE } from '../../support/backups/music';
import { noiseSound } from '../../support/backups/sounds';
import { liveArchive, note } from '../../support/projects/builders';
import { add } from '../commit/scenario';
import { buildModifiedPak } from './samplePak';

const getSharedFile = app => app.services.documents.shared[0];

async function importAndExport(bytes) {
  const app = await startOfflineApp();
  const [{ id }] = await importBytes(app, bytes);
  await app.run(exportBackup(id));
  return app;
}

describe('exporting a backup', () => {
  test('reproduces the imported entries', async () => {
    const { name, bytes } = getSharedFile(await importAndExport(BEAT_PAK));
    expect(name).toBe('Gig.pak');
    expect(unzipSync(bytes)).toEqual(unzipSync(BEAT_PAK));
  });

  test('keeps the order of the sounds when a later batch is deflated first', async () => {
    const pak = buildPak({}, { 1: noiseSound(1, { size: 1e6 }), 2: KICK });
    const { bytes } = getSharedFile(await importAndExport(pak));
    expect(Object.keys(unzipSync(bytes))).toEqual(Object.keys(unzipSync(pak)));
  });

  test('marks the file name of an incomplete backup', async () => {
    const app = await importAndExport(buildModifiedPak('004', { crc: 1 }));
    expect(getSharedFile(app).name).toBe('Gig (incomplete).pak');
  });

  test('omits and names a project that could crash the unit', async () => {
    const app = await importAndExport(
      buildModifiedPak('P03', { content: liveArchive() }),
    );
    expect(Object.keys(readPak(getSharedFile(app).bytes).projects)).toEqual([
      '1',
    ]);
    expect(app.state.toast.shown!.message).toBe(
      'Exported “Gig (incomplete).pak” without Project 3 (it could crash a sampler)',
    );
  });

  test('shares nothing if a stored sound is corrupt', async () => {
    const app = await startOfflineApp();
    const [{ id }] = await importBytes(app, BEAT_PAK);
    const { sounds } = await app.context.backups.loadRecord(id);
    app.storage.files.stored.get(contentPath(sounds[0].content))![0] ^= 1;
    await app.run(exportBackup(id));
    expect(app.services.documents.shared).toEqual([]);
    expect(app.state.toast.shown!.tone).toBe('bad');
  });
});

describe('exporting a project', () => {
  const ADDED_NOTE = note({ tick: 24 });
  const EXPECTED_PCM = [KICK.pcm, SNARE.pcm, BASS.pcm];

  async function connectWithBeat() {
    const app = await TestApp.connected({ backup: BEAT_PAK });
    await app.run(
      chooseProject(choiceOfHome({ ...app.record.home!, number: 2 })),
    );
    return app;
  }

  async function exportChosenProject(app) {
    await app.run(exportProject(app.record.id));
    return readPak(getSharedFile(app).bytes);
  }

  test('includes the staged edits without writing them to the unit', async () => {
    const app = await connectWithBeat();
    const unitBytes = app.sampler.projectBytes(2);
    await app.stage(add(ADDED_NOTE));
    const { projects } = await exportChosenProject(app);
    expect(
      openProject(projects[2]).project.patterns.A01!.events,
    ).toContainEqual(ADDED_NOTE);
    expect(app.sampler.projectBytes(2)).toEqual(unitBytes);
  });

  test('downloads the sounds that it uses', async () => {
    const { sounds } = await exportChosenProject(await connectWithBeat());
    expect(Object.values(sounds).map(({ pcm }) => pcm)).toEqual(EXPECTED_PCM);
  });

  test('is marked incomplete if its sounds are on a disconnected unit', async () => {
    const app = await connectWithBeat();
    await app.run(disconnect());
    await exportChosenProject(app);
    expect(getSharedFile(app).name).toBe('Project 2 (incomplete).ppak');
  });

  test('includes the sounds of an app-only project', async () => {
    const app = await startOfflineApp();
    const [{ id }] = await importBytes(app, BEAT_PAK);
    await app.run(openProjectCopy(id, 2));
    const { sounds } = await exportChosenProject(app);
    expect(Object.values(sounds).map(({ pcm }) => pcm)).toEqual(EXPECTED_PCM);
  });
});

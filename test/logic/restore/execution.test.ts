import { demoContents } from '../../../dev/demo/demoContents';
import { withPattern } from '../../../src/music/edits/applyEdit';
import { selectBackups } from '../../../src/state/backups/slice';
import { restoreToUnit } from '../../../src/state/restore/thunks';
import { undoFromToast } from '../../../src/state/toast';
import { contentPath } from '../../../src/storage/ContentStore';
import { MODELS } from '../../../src/types/ids';
import { loadBackup } from '../../../src/workflows/backups/loadBackup';
import { buildCheckedPlan } from '../../../src/workflows/restore/previewRestore';
import { createBackupSource } from '../../../src/workflows/restore/RestoreSource';
import { TestApp } from '../../support/app/TestApp';
import {
  BEAT_UNIT,
  connectApp,
  continueLatestRestore,
  createProjectUsingSlot,
  OTHER_UNIT,
  interruptAtStep,
  loadPreview,
  runBackup,
  runRestore,
  storeSource,
} from '../../support/backups/apps';
import {
  BEAT,
  hits,
  KICK_PAD,
  SNARE,
  SNARE_PAD,
} from '../../support/backups/music';
import { getSamplerState } from '../../support/backups/samplerState';
import { noiseSound, zonesAt } from '../../support/backups/sounds';
import { archiveOf, note } from '../../support/projects/builders';
import { add } from '../commit/scenario';

const PATTERN = { kind: 'parts', from: 1, patterns: ['A02'] };
const PROJECT = { kind: 'project', from: 1 };
const REPLACE = { kind: 'everything', replace: true };
const NEW_SOUND = noiseSound(30, { size: 900 });
const TAKE = [{ pad: 3, tick: 24 }];

const EDITED_UNIT = {
  ...BEAT_UNIT,
  projects: { 1: withPattern(BEAT, 'A02', hits(2, 7)) },
};

async function createScenario(contents) {
  const app = await connectApp(contents);
  return {
    app,
    source: await storeSource(app),
    before: getSamplerState(app.sampler),
  };
}

describe.each(MODELS)('on an %s', model => {
  test('back up, wipe and restore gives the same projects, PCM and settings', async () => {
    const sounds = {
      1: noiseSound(1, { name: '', channels: 2, sampleRate: 22050 }),
      2: noiseSound(2, {
        settings: {
          'sound.loopstart': 5,
          'sound.loopend': 50,
          'sound.bpm': 93.5,
          'sound.pitch': -1.25,
          'sound.playmode': 'key',
          'envelope.release': 12,
        },
      }),
      3: noiseSound(2, { name: 'copy' }),
      999: noiseSound(
        3,
        model === 'ep133' ? {} : { settings: zonesAt(48, 60, 72, 84) },
      ),
    };
    const app = await TestApp.connected({
      model,
      contents: { projects: demoContents(model).projects, sounds },
    });
    const before = getSamplerState(app.sampler);
    const { record } = await loadBackup(app.context, (await runBackup(app)).id);
    app.sampler.wipe();
    await runRestore(app, createBackupSource(record), { kind: 'everything' });
    expect(getSamplerState(app.sampler)).toEqual(before);
  });
});

describe('a restore', () => {
  test('of one pattern changes only that member', async () => {
    const { app, source, before } = await createScenario(EDITED_UNIT);
    await runRestore(app, source, PATTERN);
    expect(app.sampler.storedNotes(1, 'A', 2)).toMatchObject([
      { tick: 96 },
      { tick: 288 },
    ]);
    expect(getSamplerState(app.sampler)).toEqual({
      ...before,
      members: { ...before.members, '1/patterns/a02': expect.any(String) },
    });
    expect(app.sampler.openProject).toBe(1);
  });

  test('keeps an unsaved take in another pattern', async () => {
    const { app, source } = await createScenario(EDITED_UNIT);
    app.sampler.record('C', 1, TAKE);
    expect((await runRestore(app, source, PATTERN)).state).toBe('finished');
    expect(app.sampler.storedNotes(1, 'C', 1)).toMatchObject(TAKE);
  });

  test('writes nothing if an unsaved take changes the plan', async () => {
    const { app, source } = await createScenario(BEAT_UNIT);
    app.sampler.record('A', 2, TAKE);
    expect((await runRestore(app, source, PATTERN)).state).toBe('planChanged');
    expect(app.sampler.counters.writePages).toBe(0);
  });

  test('does not overwrite a take recorded during its uploads', async () => {
    const { app, source } = await createScenario(OTHER_UNIT);
    interruptAtStep(app, 'Sound 2 of 3', () => {
      app.sampler.switchProject(1);
      app.sampler.record('C', 1, TAKE);
    });
    expect((await runRestore(app, source, PROJECT)).failure.code).toBe(
      'conflict',
    );
    expect(app.sampler.storedNotes(1, 'C', 1)).toMatchObject(TAKE);
  });

  test('does not overwrite a sound sampled during its uploads', async () => {
    const { app, source } = await createScenario(OTHER_UNIT);
    interruptAtStep(app, 'Sound 2 of 3', () =>
      app.sampler.setSound(400, NEW_SOUND),
    );
    expect((await runRestore(app, source, PROJECT)).failure.code).toBe(
      'conflict',
    );
    expect(app.sampler.sound(400).pcm).toEqual(NEW_SOUND.pcm);
  });

  test('repoints a pad whose slot holds another sound', async () => {
    const { app, source, before } = await createScenario(OTHER_UNIT);
    await runRestore(app, source, { ...PROJECT, to: 5 });
    expect(app.sampler.pad(5, SNARE_PAD).slot).toBe(101);
    expect(app.sampler.sound(101).pcm).toEqual(SNARE.pcm);
    expect(getSamplerState(app.sampler).sounds).toMatchObject(before.sounds);
  });

  test('leaves staged edits staged', async () => {
    const { app, source } = await createScenario(EDITED_UNIT);
    await app.stage(add(note({ tick: 24 }), 'C01'));
    await runRestore(app, source, PATTERN);
    expect(app.draft.staged.patterns.C01.events).toHaveLength(1);
    expect(app.sampler.storedNotes(1, 'C', 1)).toEqual([]);
  });

  test('brings back scene names without writing to the unit', async () => {
    const { app, source } = await createScenario(BEAT_UNIT);
    const sceneLabels = { 2: { name: 'Hook', colour: null } };
    source.projects[0].kept = { sceneLabels, song: null };
    await runRestore(app, source, PROJECT);
    expect(app.draft.stored.sceneLabels).toEqual(sceneLabels);
    expect(app.sampler.counters.writePages).toBe(0);
  });

  test('is refused before any transfer if memory ran short after the preview', async () => {
    const { app, source } = await createScenario(OTHER_UNIT);
    const preview = await loadPreview(app, source, PROJECT);
    app.sampler.setFreeBytes(9000);
    const { failure } = await app.run(restoreToUnit(preview, PROJECT));
    expect(failure.code).toBe('notEnoughMemory');
    expect(app.sampler.counters.writePages).toBe(0);
  });

  test('writes nothing if its journal cannot be stored', async () => {
    const { app, source, before } = await createScenario(OTHER_UNIT);
    const preview = await loadPreview(app, source, PROJECT);
    app.storage.files.diskFull = true;
    expect((await app.run(restoreToUnit(preview, PROJECT))).failure.code).toBe(
      'storage',
    );
    expect(getSamplerState(app.sampler)).toEqual(before);
  });

  test('converts an EP-40 project for an EP-133 and lists the losses', async () => {
    const { app } = await createScenario(OTHER_UNIT);
    const content = await app.context.content.put(
      demoContents('ep40').projects[2],
    );
    const source = {
      title: 'EP-40',
      model: 'ep40',
      projects: [{ number: 1, content }],
      sounds: [],
    };
    const plan = buildCheckedPlan(
      await loadPreview(app, source, PROJECT),
      PROJECT,
    );
    expect(plan.messages.warnings).toContainEqual(
      expect.stringContaining('Supertone'),
    );
    expect((await runRestore(app, source, PROJECT)).state).toBe('finished');
    expect(app.sampler.flaws(1)).toEqual([]);
  });
});

describe("replacing the unit's contents", () => {
  test('backs them up first', async () => {
    const { app, source } = await createScenario(OTHER_UNIT);
    await runRestore(app, source, REPLACE);
    const { contents } = await loadBackup(
      app.context,
      selectBackups(app.state)[0].id,
    );
    expect(contents.sounds[200].crc).toBe(OTHER_UNIT.sounds[200].crc);
    expect(app.sampler.soundSlots()).toEqual([1, 7, 100, 400]);
  });

  test('succeeds on a full unit, which frees memory slowly', async () => {
    const { app, source } = await createScenario({
      ...OTHER_UNIT,
      sounds: { 200: noiseSound(5, { size: 120_000 }) },
    });
    app.sampler.setFreeBytes(0);
    expect((await runRestore(app, source, REPLACE)).state).toBe('finished');
  });

  test('keeps a sound that was resampled after the safety backup', async () => {
    const { app, source } = await createScenario(OTHER_UNIT);
    interruptAtStep(app, 'Removing sounds', () =>
      app.sampler.setSound(200, NEW_SOUND),
    );
    expect((await runRestore(app, source, REPLACE)).failure.code).toBe(
      'conflict',
    );
    expect(app.sampler.sound(200).pcm).toEqual(NEW_SOUND.pcm);
  });

  test('deletes nothing if a sound cannot be backed up', async () => {
    const { app, source, before } = await createScenario(OTHER_UNIT);
    app.sampler.faults.unreadableSlot = 200;
    expect((await runRestore(app, source, REPLACE)).failure.message).toMatch(
      'Sound 200',
    );
    expect(getSamplerState(app.sampler)).toEqual(before);
  });

  test('deletes nothing if a sound of the source is corrupt', async () => {
    const { app, source, before } = await createScenario(OTHER_UNIT);
    await app.storage.files.write(
      contentPath(source.sounds[3].content),
      SNARE.pcm,
    );
    expect((await runRestore(app, source, REPLACE)).failure.code).toBe(
      'storage',
    );
    expect(getSamplerState(app.sampler)).toEqual(before);
  });
});

describe('undo', () => {
  test('from the toast restores every byte', async () => {
    const { app, source, before } = await createScenario(OTHER_UNIT);
    await runRestore(app, source, PROJECT);
    await app.run(undoFromToast());
    expect(getSamplerState(app.sampler)).toEqual(before);
  });

  test('works after the safety backup was deleted and the app reloaded', async () => {
    const { app, source, before } = await createScenario(OTHER_UNIT);
    await runRestore(app, source, REPLACE);
    await app.context.backups.removeRecord(selectBackups(app.state)[0].id);
    await app.settle();
    await app.reload();
    await continueLatestRestore(app, 'revert');
    expect(getSamplerState(app.sampler)).toEqual(before);
  });

  test('can be redone', async () => {
    const { app, source } = await createScenario(OTHER_UNIT);
    await runRestore(app, source, REPLACE);
    const restored = getSamplerState(app.sampler);
    await continueLatestRestore(app, 'revert');
    await continueLatestRestore(app, 'apply');
    expect(getSamplerState(app.sampler)).toEqual(restored);
  });

  test('removes a restored sound that pads referenced before the restore', async () => {
    const { app, source } = await createScenario({ ...BEAT_UNIT, sounds: {} });
    await runRestore(app, source, { kind: 'everything' });
    await continueLatestRestore(app, 'revert');
    expect(app.sampler.soundSlots()).toEqual([]);
  });

  test('keeps a restored sound that another project has started to use', async () => {
    const { app, source } = await createScenario(OTHER_UNIT);
    await runRestore(app, source, PROJECT);
    app.sampler.setProject(4, archiveOf(createProjectUsingSlot(400)));
    await continueLatestRestore(app, 'revert');
    expect(app.sampler.soundSlots()).toEqual([100, 200, 400]);
  });

  test('keeps a new sound recorded into a restored slot', async () => {
    const { app, source } = await createScenario(OTHER_UNIT);
    await runRestore(app, source, PROJECT);
    app.sampler.setSound(400, NEW_SOUND);
    await continueLatestRestore(app, 'revert');
    expect(app.sampler.sound(400).pcm).toEqual(NEW_SOUND.pcm);
  });

  test('of a pattern keeps a later take in another pattern', async () => {
    const { app, source } = await createScenario(EDITED_UNIT);
    await runRestore(app, source, PATTERN);
    app.sampler.record('C', 1, TAKE);
    await continueLatestRestore(app, 'revert');
    expect(app.sampler.storedNotes(1, 'A', 2)).toMatchObject([{ tick: 7 }]);
    expect(app.sampler.storedNotes(1, 'C', 1)).toMatchObject(TAKE);
  });

  test('asks before it replaces a later take in the restored pattern', async () => {
    const { app, source } = await createScenario(EDITED_UNIT);
    await runRestore(app, source, PATTERN);
    app.sampler.record('A', 2, TAKE);
    await continueLatestRestore(app, 'revert');
    expect(app.state.restores.conflict).toMatchObject({ projects: [1] });
    expect(app.sampler.storedNotes(1, 'A', 2)).toHaveLength(3);
  });

  test('backs up newer changes before it overwrites them', async () => {
    const { app, source, before } = await createScenario(OTHER_UNIT);
    await runRestore(app, source, REPLACE);
    app.sampler.setSound(100, NEW_SOUND);
    await continueLatestRestore(app, 'revert', true);
    const { id } = selectBackups(app.state).find(
      ({ name }) => name === 'Before undoing a restore',
    );
    expect((await loadBackup(app.context, id)).contents.sounds[100].crc).toBe(
      NEW_SOUND.crc,
    );
    expect(getSamplerState(app.sampler)).toEqual(before);
  });

  test('ignores a project that the restore never wrote', async () => {
    const { app, source } = await createScenario(OTHER_UNIT);
    interruptAtStep(app, 'Sound 2 of 3', job =>
      app.context.jobs.cancel(job.id),
    );
    await runRestore(app, source, PROJECT);
    app.sampler.record('C', 1, TAKE);
    await continueLatestRestore(app, 'revert');
    expect(app.sampler.soundSlots()).toEqual([100, 200]);
    expect(app.sampler.storedNotes(1, 'C', 1)).toMatchObject(TAKE);
    expect(app.sampler.pad(1, KICK_PAD).slot).toBe(100);
  });
});

test.each([
  { kind: 'sounds', sounds: [100] },
  { ...PATTERN, sounds: [100] },
])(
  'a deleted sound that two projects use returns to its slot in a $kind restore',
  async request => {
    const projects = { 1: BEAT, 2: createProjectUsingSlot(100) };
    const app = await connectApp({ projects, sounds: {} });
    const source = await storeSource(app, { projects, sounds: { 100: SNARE } });
    await runRestore(app, source, request);
    expect(app.sampler.soundSlots()).toEqual([100]);
  },
);

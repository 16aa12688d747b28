import fc from 'fast-check';
import { writeWav } from '../../../src/formats/wav/writeWav';
import { planInsertPosition } from '../../../src/music/arrange/songEdits';
import { BLANK_PROJECT } from '../../../src/music/blankProject';
import { changeEvents } from '../../../src/music/edits/changes';
import { listPadNotes } from '../../../src/music/edits/padEvents';
import { padAt, slotsUsed, withPad } from '../../../src/music/pads';
import { buildSoundPad } from '../../../src/music/soundPad';
import {
  assignLocalPadSound,
  deleteProject,
  duplicateProject,
  startNewProject,
} from '../../../src/state/localProjects/thunks';
import { fetchProjectSounds } from '../../../src/state/projects/offlineSounds';
import { chooseProject } from '../../../src/state/projects/reading';
import { discard, stage } from '../../../src/state/projects/staging';
import { undoFromToast } from '../../../src/state/toast';
import { MODELS } from '../../../src/types/ids';
import { buildCommitSource } from '../../../src/workflows/restore/localCommit';
import { importSoundFile } from '../../../src/workflows/samples/importSound';
import { TestApp } from '../../support/app/TestApp';
import { createContents } from '../../support/audio/previewProject';
import { createSine } from '../../support/audio/tones';
import {
  continueLatestRestore,
  interruptAtStep,
  runRestore,
} from '../../support/backups/apps';
import { createReadableFile } from '../../support/backups/files';
import { startOfflineApp } from '../../support/backups/library';
import {
  archiveOf,
  checkedArchiveOf,
  note,
} from '../../support/projects/builders';
import { DRUMS, PreviewApp } from '../preview/scenario';

const PAD_ID = { group: 'A', pad: 10 };
const UPLOAD_STEP = 'Sound 1 of 1';
const TONE = createSine(110, 0.05);

async function assignSound(app, sound = TONE, pad = PAD_ID) {
  await app.run(
    assignLocalPadSound(pad, await app.context.sounds.put(1, sound)),
  );
}

async function createBeat(app, model = 'ep133') {
  await app.run(startNewProject('Night bus', model));
  await assignSound(app);
  await app.stage(project => ({
    title: 'Added a note',
    detail: '',
    changes: [changeEvents(project, 'A01', [], [note()])],
  }));
  return app;
}

async function commitToSlot(app, number) {
  const source = await buildCommitSource(app.context, app.record.id);
  return runRestore(app, source, { kind: 'project', from: 1, to: number });
}

const MODEL_PAIRS = MODELS.flatMap(projectModel =>
  MODELS.map(unitModel => [projectModel, unitModel]),
);

test.each(MODEL_PAIRS)(
  'the song of a project made for the %s survives a commit to an %s',
  async (projectModel, model) => {
    const app = await createBeat(
      await TestApp.connected({ model }),
      projectModel,
    );
    await app.stage(project => planInsertPosition(project, 0, 1));
    await app.stage(project => planInsertPosition(project, 1, 1));

    await commitToSlot(app, 6);

    expect(app.record.home).toMatchObject({ number: 6 });
    expect(app.draft.stored.song).toEqual([1, 1]);
  },
);

test.each(MODEL_PAIRS)(
  'a project made for the %s commits to an %s',
  async (projectModel, model) => {
    const app = await createBeat(
      await TestApp.connected({ model }),
      projectModel,
    );
    await commitToSlot(app, 6);
    expect(app.sampler.flaws(6)).toEqual([]);
    expect(app.sampler.storedNotes(6, 'A', 1)).toMatchObject([
      { tick: 0, pad: 10 },
    ]);
  },
);

test.each([{ 'sound.playmode': 'loop' }, { 'time.mode': 'rev' }])(
  'a sound with %j keeps its other settings on a unit without that mode',
  async mode => {
    const app = await TestApp.connected({ model: 'ep1320' });
    const settings = {
      'sound.rootnote': 45,
      'sound.loopstart': 2,
      'sound.loopend': 30,
    };
    await app.run(startNewProject('Night bus', 'ep40'));
    await assignSound(app, { ...TONE, settings: { ...settings, ...mode } });
    await commitToSlot(app, 6);
    const { slot } = app.sampler.pad(6, PAD_ID);
    expect(app.sampler.soundMetadata(slot)).toMatchObject(settings);
  },
);

test('Commit uploads a sound to a free slot when its own is taken', async () => {
  const app = await createBeat(
    await TestApp.connected({ contents: createContents() }),
  );
  await commitToSlot(app, 6);
  expect(app.sampler.pad(6, PAD_ID).slot).toBe(4);
  expect(app.sampler.sound(4).pcm).toEqual(TONE.pcm);
});

test('after Commit the user continues in the unit’s project, under the same name', async () => {
  const app = await createBeat(await TestApp.connected());
  await commitToSlot(app, 6);
  expect(app.record).toMatchObject({ name: 'Night bus', home: { number: 6 } });
});

test('undoing a Commit empties the slot and returns to the app’s project', async () => {
  const app = await createBeat(await TestApp.connected());
  await commitToSlot(app, 6);
  const unitProjectId = app.record.id;
  await app.run(undoFromToast());
  expect(app.sampler.storedNotes(6, 'A', 1)).toEqual([]);
  expect(app.context.drafts.record(unitProjectId).name).toBe('');
  expect(app.draft.staged.patterns.A01.events).toEqual([note()]);
});

describe('a Commit that is interrupted, and resumed after a restart', () => {
  let app;
  let originId;
  beforeAll(async () => {
    app = await createBeat(await TestApp.connected());
    originId = app.record.id;
    interruptAtStep(app, UPLOAD_STEP, job => app.context.jobs.cancel(job.id));
    expect(await commitToSlot(app, 6)).toEqual({ state: 'cancelled' });
    await app.reload();
    await continueLatestRestore(app, 'apply');
  });

  test('continues in the unit’s project, under the same name', () => {
    expect(app.record).toMatchObject({
      name: 'Night bus',
      home: { number: 6 },
    });
  });

  test('leaves no staged edits in the app’s project', () => {
    expect(app.context.drafts.getEdits(originId)).toEqual([]);
  });
});

test('an edit made during a Commit stays staged and on screen', async () => {
  const app = await createBeat(await TestApp.connected());
  const changes = [
    changeEvents(app.draft.staged, 'A01', [], [note({ tick: 96 })]),
  ];
  interruptAtStep(app, UPLOAD_STEP, () =>
    app.running.store.dispatch(
      stage({ title: 'Late edit', detail: '', changes }),
    ),
  );
  await commitToSlot(app, 6);
  expect(app.draft.edits.at(-1).title).toBe('Late edit');
});

test('undoing a Commit from the history restores the slot’s name', async () => {
  const app = await createBeat(await TestApp.connected());
  await commitToSlot(app, 6);
  const unitProjectId = app.record.id;
  await continueLatestRestore(app, 'revert');
  expect(app.context.drafts.record(unitProjectId).name).toBe('');
});

test('a project and its sounds survive a restart', async () => {
  const app = await createBeat(await startOfflineApp());
  await app.reload();
  const sounds = await app.context.projectSounds.load(
    app.record,
    slotsUsed(app.draft.staged),
  );
  expect([...sounds.values()]).toEqual([TONE]);
});

test('different sounds from the same slot get different slots', async () => {
  const app = await createBeat(await startOfflineApp());
  await assignSound(app, createSine(220, 0.05), { group: 'A', pad: 1 });
  expect(slotsUsed(app.draft.staged)).toEqual([1, 2]);
});

test('the hits of a pad follow the root of its new sound', async () => {
  const app = await createBeat(await startOfflineApp());
  await assignSound(app, { ...TONE, settings: { 'sound.rootnote': 36 } });
  expect(padAt(app.draft.staged, PAD_ID).root).toBe(36);
  expect(listPadNotes(app.draft.staged, PAD_ID)).toMatchObject([{ pitch: 36 }]);
});

test('any sound settings give a pad that can be stored', () => {
  const keys = [
    'sample.start',
    'sample.end',
    'sound.amplitude',
    'sound.pitch',
    'sound.pan',
    'envelope.attack',
    'envelope.release',
    'sound.rootnote',
    'sound.playmode',
    'sound.bpm',
    'sound.bars',
    'time.mode',
  ];
  fc.assert(
    fc.property(
      fc.dictionary(
        fc.constantFrom(...keys),
        fc.oneof(fc.double({ noNaN: true }), fc.string()),
      ),
      settings => {
        const project = withPad(
          BLANK_PROJECT,
          PAD_ID,
          buildSoundPad(1, { ...TONE, settings }),
        );
        expect(() => checkedArchiveOf(archiveOf(project))).not.toThrow();
      },
    ),
  );
});

test('a duplicate keeps its edits when the original’s are discarded', async () => {
  const app = await createBeat(await startOfflineApp());
  const original = app.record;
  await app.run(duplicateProject(original.id));
  const duplicate = app.record;
  await app.run(chooseProject(original));
  await app.run(discard());
  await app.reload();
  await app.run(chooseProject(duplicate));
  expect(app.draft.staged.patterns.A01.events).toEqual([note()]);
});

test('a deleted project is gone after a restart', async () => {
  const app = await createBeat(await startOfflineApp());
  await app.run(deleteProject(app.record.id));
  await app.reload();
  expect(app.context.drafts.views()).toEqual([]);
});

test('Undo brings back a deleted project with its edits and sounds', async () => {
  const app = await createBeat(await startOfflineApp());
  await app.run(deleteProject(app.record.id));
  await app.run(undoFromToast());
  await app.reload();
  expect(app.draft.edits).toHaveLength(2);
  expect(await app.context.sounds.get(app.record.sounds[0])).toEqual(TONE);
});

test('a WAV file gets a name that the unit accepts', async () => {
  const app = await startOfflineApp();
  const file = createReadableFile(writeWav(TONE), 'Café "kick" number 12.wav');
  const sound = await app.clock.run(
    importSoundFile(app.context, file, '2.5.1', {}),
  );
  expect(sound.info.name).toBe('Cafe kick number');
});

test('a WAV file longer than the unit takes is refused', async () => {
  const app = await startOfflineApp();
  const file = createReadableFile(
    writeWav(createSine(110, 41, { sampleRate: 8000 })),
    'long.wav',
  );
  await expect(
    app.clock.run(importSoundFile(app.context, file, '2.5.1', {})),
  ).rejects.toThrow(/40 seconds/);
});

test('a unit’s project whose sounds were fetched is audible without the unit', async () => {
  const app = await PreviewApp.create();
  await app.run(fetchProjectSounds(app.record.id));
  app.cable.unplug(app.sampler);
  await app.settle();
  await app.playPreview(DRUMS, 1000);
  expect(app.getAudioOnsetTimes()).toHaveLength(2);
});

test('a project that cannot be deleted stays listed', async () => {
  const app = await createBeat(await startOfflineApp());
  const { id } = app.record;
  app.storage.setDiskFull(true);
  await app.run(deleteProject(id));
  expect(app.context.drafts.getEdits(id)).toHaveLength(2);
});

import { planMakeUnique } from '../../../src/music/arrange/makeUnique';
import {
  planDeleteScene,
  planLabelScene,
  planMoveScene,
} from '../../../src/music/arrange/sceneEdits';
import { changeArrangement } from '../../../src/music/edits/changes';
import { planAssignSound } from '../../../src/music/padEdits/padSoundEdits';
import type { Note } from '../../../src/music/project';
import { NO_TUNING_DATA } from '../../../src/music/tuning/padTrack';
import { resumeRestore } from '../../../src/state/restore/thunks';
import { deleteSamples, moveSamples } from '../../../src/state/samples/library';
import type { PadId, PatternId } from '../../../src/types/ids';
import type { TestApp } from '../../support/app/TestApp';
import {
  connectApp,
  continueLatestRestore,
  createProjectUsingSlot,
  interruptAfterAudio,
  interruptAtStep,
  OTHER_UNIT,
  runRestore,
  storeSource,
} from '../../support/backups/apps';
import { BEAT, hits, KICK_PAD, SNARE_PAD } from '../../support/backups/music';
import { noiseSound } from '../../support/backups/sounds';
import {
  archiveOf,
  padsWith,
  projectWith,
  scene,
} from '../../support/projects/builders';
import { runOperation, saveSettings } from '../pads/scenario';

const CLAP_SLOT = 50;
const CLAP = noiseSound(8, { name: 'clap', settings: { 'sound.pan': 4 } });
const BASS_PAD = { group: 'B', pad: 1 } as const;
const TAKE = [{ pad: 3, tick: 24 }];
const LABEL = { name: 'Intro', colour: null };
const SOURCE_CONTENTS = {
  projects: {
    1: projectWith({
      pads: padsWith({
        A: { 1: { slot: CLAP_SLOT, root: 48 }, 2: { slot: CLAP_SLOT, pan: 3 } },
      }),
      patterns: { A02: hits(1, 7) },
      scenes: [scene([2, 1, 1, 1])],
    }),
  },
  sounds: { [CLAP_SLOT]: CLAP },
};

const PADS = { kind: 'parts', from: 1, groups: ['A'] };
const PATTERN = { kind: 'parts', from: 1, patterns: ['A02'] };
const SCENE = { kind: 'parts', from: 1, scenes: [1], numbers: 'free' };
const PROJECT = { kind: 'project', from: 1 };

let app: TestApp;
let restoreId: string;

beforeEach(async () => {
  app = await connectApp();
});

async function restoreSelection(request) {
  const source = await storeSource(app, SOURCE_CONTENTS);
  const sceneLabels = { 1: { name: 'Hook', colour: null } };
  source.projects[0].kept = { sceneLabels, song: null };
  await runRestore(app, source, request);
  restoreId = app.state.restores.summaries[0].id;
}

function undoRestore({ overwrite = false } = {}) {
  return app.run(resumeRestore({ restoreId, direction: 'revert', overwrite }));
}

async function commitEdit(planEdit) {
  await app.stage(planEdit);
  await app.commit();
}

function changeClap(changes) {
  return app.clock.run(app.context.link.changeSample(CLAP_SLOT, changes));
}

function swapPads(from: PadId, to: PadId) {
  return runOperation(app, { kind: 'move', from, to, includesNotes: true });
}

function moveSound(slot: number, firstSlot: number) {
  const { serial } = app.sampler.profile;
  return app.run(moveSamples(serial, { slots: [slot], firstSlot }));
}

function listNotes(id: PatternId) {
  return app.draft.stored.patterns[id]!.events as Note[];
}

describe('a restored sound', () => {
  test.each([
    { 'sound.pan': 0 },
    { 'sound.loopstart': 5, 'sound.loopend': 50 },
  ])('stays after the edit %j', async changes => {
    await restoreSelection(PADS);
    await changeClap(changes);
    await undoRestore();
    expect(app.sampler.sound(CLAP_SLOT)?.settings).toMatchObject(changes);
  });

  test('that was edited stays when an interrupted Undo is retried', async () => {
    await restoreSelection(PADS);
    await changeClap({ 'sound.pan': 0 });
    interruptAtStep(app, 'Writing Project 1', job =>
      app.context.jobs.cancel(job.id),
    );
    await undoRestore();
    await app.reload();
    await undoRestore();
    expect(app.sampler.pad(1, KICK_PAD).slot).toBe(1);
    expect(app.sampler.soundSlots()).toContain(CLAP_SLOT);
  });

  test('that was edited is not reset by Redo without asking', async () => {
    await restoreSelection(PADS);
    await changeClap({ name: 'snap' });
    await undoRestore();
    await continueLatestRestore(app, 'apply');
    expect(app.state.restores.conflict).toMatchObject({ slots: [CLAP_SLOT] });
  });

  test('is removed if an interrupted Redo left it without settings', async () => {
    await restoreSelection(PADS);
    await undoRestore();
    interruptAfterAudio(app, CLAP_SLOT, () => app.cable.unplug(app.sampler));
    await continueLatestRestore(app, 'apply');
    await app.reconnect();
    await undoRestore();
    expect(app.sampler.soundSlots()).not.toContain(CLAP_SLOT);
  });

  test('stays if a staged edit puts it on another pad', async () => {
    await restoreSelection(PADS);
    await app.stage(project =>
      planAssignSound(project, BASS_PAD, CLAP_SLOT, CLAP, NO_TUNING_DATA),
    );
    await undoRestore();
    expect(app.sampler.soundSlots()).toContain(CLAP_SLOT);
  });
});

test('the Redo of a delete asks before it removes a sound that was edited', async () => {
  await restoreSelection(PADS);
  await app.run(deleteSamples(app.sampler.profile.serial, [CLAP_SLOT]));
  await continueLatestRestore(app, 'revert');
  await changeClap({ 'sound.pan': 0 });
  await continueLatestRestore(app, 'apply');
  expect(app.state.restores.conflict).toMatchObject({ slots: [CLAP_SLOT] });
});

describe('the Undo of a delete whose sound was restored since', () => {
  let deleteId: string;

  function undoDelete() {
    return app.run(resumeRestore({ restoreId: deleteId, direction: 'revert' }));
  }

  beforeEach(async () => {
    await restoreSelection(PADS);
    await app.run(deleteSamples(app.sampler.profile.serial, [CLAP_SLOT]));
    deleteId = app.state.restores.summaries[0].id;
    await restoreSelection({ kind: 'sounds', sounds: [CLAP_SLOT] });
  });

  test.each([
    { 'sound.pan': 0 },
    { 'sound.loopstart': 5, 'sound.loopend': 50 },
  ])('asks before it replaces the edit %j', async changes => {
    await changeClap(changes);
    await undoDelete();
    expect(app.state.restores.conflict).toMatchObject({ slots: [CLAP_SLOT] });
  });

  test('does not ask if the sound is unedited', async () => {
    await undoDelete();
    expect(app.state.restores.conflict).toBeNull();
  });
});

describe('after Replace all gave a slot another sound', () => {
  const REPLACED_SLOT = 100;

  function useSlotInNewProject() {
    app.sampler.setProject(5, archiveOf(createProjectUsingSlot(REPLACED_SLOT)));
  }

  beforeEach(async () => {
    const source = await storeSource(app, OTHER_UNIT);
    await runRestore(app, source, { kind: 'everything', replace: true });
  });

  test('Undo asks if a newer project uses it', async () => {
    useSlotInNewProject();
    await continueLatestRestore(app, 'revert');
    expect(app.state.restores.conflict?.slots).toEqual([REPLACED_SLOT]);
  });

  test('Redo asks if a newer project uses the original', async () => {
    await continueLatestRestore(app, 'revert');
    useSlotInNewProject();
    await continueLatestRestore(app, 'apply');
    expect(app.state.restores.conflict?.slots).toEqual([REPLACED_SLOT]);
  });
});

describe('after a change of root', () => {
  test('the notes of a restored pad return to their pitch', async () => {
    await restoreSelection(PADS);
    await saveSettings(app, [KICK_PAD], { root: 67 });
    await undoRestore({ overwrite: true });
    expect(listNotes('A01')).toEqual(BEAT.patterns.A01!.events);
  });

  test('Undo asks if a later note cannot be transposed back', async () => {
    await restoreSelection(PADS);
    await saveSettings(app, [KICK_PAD], { root: 67 });
    app.sampler.record('A', 2, [{ pad: KICK_PAD.pad, tick: 24, pitch: 0 }]);
    await undoRestore();
    expect(listNotes('A02')[0].pitch).toBe(0);
    expect(app.state.restores.conflict).toMatchObject({ projects: [1] });
  });

  test('a retried Undo finishes without transposing them again', async () => {
    await restoreSelection(PADS);
    app.sampler.record('B', 2, TAKE);
    await saveSettings(app, [KICK_PAD], { root: 67 });
    interruptAtStep(app, 'Checking Project 1', () =>
      app.cable.unplug(app.sampler),
    );
    await undoRestore({ overwrite: true });
    expect(app.state.restores.summaries[0].status).toBe('unfinished');
    await app.reconnect();
    await undoRestore();
    expect(app.state.restores.summaries[0].status).toBe('finished');
    expect(listNotes('A01')).toEqual(BEAT.patterns.A01!.events);
  });

  test('the notes of a reverted pattern follow the new root', async () => {
    await restoreSelection(PATTERN);
    await saveSettings(app, [SNARE_PAD], { root: 67 });
    await undoRestore();
    expect(listNotes('A02')).toMatchObject([{ pitch: 67 }, { pitch: 67 }]);
  });
});

describe('after a swap of pads with their notes', () => {
  test('a reverted pad follows its notes to another group', async () => {
    await restoreSelection(PADS);
    await swapPads(KICK_PAD, BASS_PAD);
    await undoRestore({ overwrite: true });
    const slots = [KICK_PAD, BASS_PAD].map(id => app.sampler.pad(1, id).slot);
    expect(slots).toEqual([400, 1]);
  });

  test('the notes of a reverted pattern follow their pad', async () => {
    await restoreSelection(PATTERN);
    await swapPads(KICK_PAD, SNARE_PAD);
    await undoRestore({ overwrite: true });
    expect(listNotes('A02')).toEqual(hits(KICK_PAD.pad, 96, 288).events);
  });
});

describe('after a move of a sound', () => {
  test.each([PADS, PROJECT])(
    'a pad follows it when a $kind restore is undone',
    async request => {
      await restoreSelection(request);
      await moveSound(1, 600);
      await moveSound(600, 700);
      await undoRestore();
      expect(app.sampler.pad(1, KICK_PAD).slot).toBe(700);
    },
  );

  test('a pad ignores it once the move is undone', async () => {
    await restoreSelection(PADS);
    await moveSound(1, 600);
    await continueLatestRestore(app, 'revert');
    await undoRestore();
    expect(app.sampler.pad(1, KICK_PAD).slot).toBe(1);
  });
});

describe('after a change of scenes', () => {
  test.each([
    ['a moved scene', project => planMoveScene(project, 1, 3)],
    ['a deleted scene', project => planDeleteScene(project, 1)],
    ['a scene made unique', project => planMakeUnique(project, 3)],
  ])('the Undo of a pattern keeps %s', async (_name, planEdit) => {
    await restoreSelection(PATTERN);
    await commitEdit(planEdit);
    const { scenes, patterns } = app.draft.stored;
    await undoRestore({ overwrite: true });
    expect(app.draft.stored).toMatchObject({
      scenes,
      patterns: { ...patterns, A02: BEAT.patterns.A02 },
    });
  });

  test('the Undo of a scene keeps a later scene name', async () => {
    await restoreSelection(SCENE);
    await commitEdit(project => planLabelScene(project, 1, LABEL));
    await undoRestore();
    expect(app.draft.stored.sceneLabels).toEqual({ 1: LABEL });
  });

  test('the Undo of a project asks before it drops a later scene name', async () => {
    await restoreSelection(PROJECT);
    await commitEdit(project => planLabelScene(project, 1, LABEL));
    await undoRestore();
    expect(app.state.restores.conflict).toMatchObject({ projects: [1] });
  });
});

describe('after a restored scene was added to the song', () => {
  beforeEach(async () => {
    await restoreSelection(SCENE);
    await commitEdit(project => ({
      title: 'Changed the song',
      detail: '',
      changes: [changeArrangement(project, { song: [3, 4, 1] })],
    }));
  });

  test('Undo asks', async () => {
    await undoRestore();
    expect(app.state.restores.conflict).toMatchObject({ projects: [1] });
  });

  test('a confirmed Undo removes only its positions', async () => {
    app.sampler.record('B', 2, TAKE);
    await undoRestore({ overwrite: true });
    expect(app.draft.stored.song).toEqual([3, 1]);
    expect(listNotes('B02')).toHaveLength(2);
  });
});

import { writeWav } from '../../../src/formats/wav/writeWav';
import { createIdentityMap } from '../../../src/music/frameMap';
import { listKitGroups } from '../../../src/music/kit';
import type { PadOperation } from '../../../src/music/padEdits/padOperation';
import type { Pad } from '../../../src/music/project';
import type { RestoreRequest } from '../../../src/music/restore/request';
import { sliceAudio } from '../../../src/music/sampleEdit/clip';
import type { EditableSound } from '../../../src/music/sampleEdit/SampleEdit';
import type { Sound } from '../../../src/music/sound';
import { BUILT_IN_TEMPLATES } from '../../../src/music/tuning/noteTemplates';
import { selectBackups } from '../../../src/state/backups/slice';
import { recordTake } from '../../../src/state/bounce/thunks';
import { saveNewKit } from '../../../src/state/kits/thunks';
import {
  assignLocalPadSound,
  startNewProject,
} from '../../../src/state/localProjects/thunks';
import { changeUnitPads } from '../../../src/state/pads/changeUnitPads';
import { setUpPad } from '../../../src/state/play/thunks';
import { commitProject } from '../../../src/state/projects/committing';
import { restoreVersion } from '../../../src/state/projects/earlierVersions';
import {
  restoreToUnit,
  resumeRestore,
} from '../../../src/state/restore/thunks';
import {
  createSaveProgress,
  type Destination,
} from '../../../src/state/sampleEditor/SaveRequest';
import { saveSounds } from '../../../src/state/sampleEditor/saveSounds';
import {
  deleteSamples,
  deleteSamplesPermanently,
  moveSamples,
  renameSample,
} from '../../../src/state/samples/library';
import { recoverUploads } from '../../../src/state/samples/unfinishedUploads';
import { queueFiles, startUpload } from '../../../src/state/samples/uploading';
import { AppError } from '../../../src/types/errors';
import type { Group, Model, PadId } from '../../../src/types/ids';
import { hasUsableTake } from '../../../src/workflows/bounce/takes/saveTake';
import {
  createKitSource,
  createPadSource,
} from '../../../src/workflows/kits/kitSources';
import {
  setPadEffect,
  type PadEffect,
} from '../../../src/workflows/pads/padEffects';
import { listEarlierVersions } from '../../../src/workflows/projects/earlierVersions';
import { buildCommitSource } from '../../../src/workflows/restore/localCommit';
import {
  createBackupSource,
  type RestoreSource,
} from '../../../src/workflows/restore/RestoreSource';
import { loadSource } from '../../../src/workflows/sampleEditor/loadSource';
import { TestApp } from '../app/TestApp';
import { interruptAfterAudio, loadPreview } from '../backups/apps';
import { createReadableFile } from '../backups/files';
import { KICK_PAD, SNARE_PAD, VOICE } from '../backups/music';
import { noiseSound, zonesAt } from '../backups/sounds';
import { bounceScene, getStem } from '../bounce/bounceApp';
import { BELL, buildNoteEdit, CLAP } from './studio';
import type { WriteKind } from './WriteKind';

const EMPTY_PAD = { group: 'C', pad: 5 } as const;
const FREE_SLOT = 600;
/** Takes as much memory as a project write and two small sounds need. */
const DRONE = noiseSound(32, { name: 'drone', size: 72_000 });

const getSerial = (app: TestApp) => app.sampler.profile.serial;
const getHome = (app: TestApp) => ({ serial: getSerial(app), number: 1 });

/** `write`, and the Undo of its journal. */
function addJournalUndo(write: WriteKind): WriteKind[] {
  const undo: WriteKind = {
    name: `undo: ${write.name}`,
    model: write.model,
    async setUp(app) {
      await write.setUp?.(app);
      await app.run(await write.prepareAction(app));
    },
    prepareAction({ state }) {
      const [{ id }] = state.restores.summaries;
      return resumeRestore({ restoreId: id, direction: 'revert' });
    },
  };
  return [write, undo];
}

async function prepareRestore(
  app: TestApp,
  source: RestoreSource,
  request: RestoreRequest,
) {
  return restoreToUnit(await loadPreview(app, source, request), request);
}

function defineRestore(
  name: string,
  request: RestoreRequest,
  model?: Model,
): WriteKind {
  return {
    name: `restore ${name}`,
    model,
    async prepareAction(app) {
      const { backups } = app.context;
      const { id } = backups
        .getSummaries()
        .find(({ source }) => source === 'import')!;
      return prepareRestore(
        app,
        createBackupSource(await backups.loadRecord(id)),
        request,
      );
    },
  };
}

function defineKitLoad(name: string, group: Group | null): WriteKind {
  return {
    name: `load ${name}`,
    setUp(app) {
      const [{ id }] = selectBackups(app.state);
      return app.run(
        saveNewKit({ name, origin: { kind: 'backup', id, number: 1 }, group }),
      );
    },
    async prepareAction(app) {
      const [kit] = app.context.kits.listRecords();
      const source = await createKitSource(app.context, kit);
      return prepareRestore(app, source, {
        kind: 'parts',
        from: 1,
        to: 2,
        groups: listKitGroups(kit.kind),
      });
    },
  };
}

function definePadChange(name: string, operation: PadOperation): WriteKind {
  return {
    name,
    prepareAction: app => changeUnitPads(getHome(app), operation),
  };
}

function defineSettingsChange(
  name: string,
  pads: PadId[],
  changes: Partial<Pad>,
): WriteKind {
  const updates = pads.map(pad => ({ pad, changes }));
  return {
    ...definePadChange(name, { kind: 'settings', updates }),
    retry: 'button',
  };
}

function openInEditor(app: TestApp, slot: number) {
  return app.clock.run(
    loadSource(app.context, { kind: 'unit', serial: getSerial(app), slot }),
  );
}

function prepareSave(sound: EditableSound, destination: Destination) {
  return saveSounds({ sounds: [sound], destination }, createSaveProgress());
}

function hasSoundNamed({ sampler }: TestApp, name: string) {
  return sampler.soundSlots().some(slot => sampler.sound(slot)!.name === name);
}

/** The queue is not stored, so after a reload the user chooses the files that have not arrived. */
async function prepareUpload(app: TestApp, sounds: Sound[]) {
  const files = sounds
    .filter(({ name }) => !hasSoundNamed(app, name))
    .map(sound => createReadableFile(writeWav(sound), `${sound.name}.wav`));
  await app.run(queueFiles(files));
  app.context.uploadQueue.updateState({ firstSlot: FREE_SLOT });
  return startUpload();
}

const SWAP_WITH_NOTES: PadOperation = {
  kind: 'move',
  from: KICK_PAD,
  to: SNARE_PAD,
  includesNotes: true,
};

const PROJECT_WRITES: WriteKind[] = [
  { name: 'commit', prepareAction: app => commitProject(getHome(app)) },
  {
    name: 'bring back an earlier version',
    async setUp(app) {
      await app.commit();
      await app.stage(project => buildNoteEdit(project, 72));
    },
    async prepareAction({ context }) {
      const versions = await listEarlierVersions(context);
      return restoreVersion(
        versions.find(({ replacedBy }) => replacedBy === '1 edit committed')!,
      );
    },
  },
  ...addJournalUndo({
    name: 'commit a new project',
    async setUp(app) {
      await app.run(startNewProject('Night bus', 'ep133'));
      await app.run(
        assignLocalPadSound(KICK_PAD, await app.context.sounds.put(0, CLAP)),
      );
      await app.stage(project => buildNoteEdit(project, 0));
    },
    async prepareAction(app) {
      const { record } = app.context.drafts
        .views()
        .find(view => !view.record.home)!;
      const source = await buildCommitSource(app.context, record.id);
      return prepareRestore(app, source, { kind: 'project', from: 1, to: 6 });
    },
  }),
];

const RESTORES: WriteKind[] = [
  defineRestore('a pattern', { kind: 'parts', from: 1, patterns: ['A02'] }),
  defineRestore(
    'a scene',
    { kind: 'parts', from: 1, to: 3, scenes: [2], includeOldSounds: true },
    'ep1320',
  ),
  defineRestore('a group', { kind: 'parts', from: 1, groups: ['A'] }),
  defineRestore('sounds', { kind: 'sounds', sounds: [100, 500] }),
  defineRestore('a project', { kind: 'project', from: 1 }, 'ep40'),
  defineRestore('everything', { kind: 'everything' }),
  defineRestore('and replace everything', {
    kind: 'everything',
    replace: true,
  }),
  {
    ...defineRestore('sounds by making room', {
      kind: 'sounds',
      sounds: [100, 500],
      removableSounds: { 7: { size: VOICE.size } },
    }),
    // One of the two sounds fits.
    setUp: async app => app.sampler.setFreeBytes(5000),
  },
  {
    ...defineRestore('a project on a full unit', {
      kind: 'project',
      from: 1,
      removableSounds: { 900: { size: DRONE.size } },
    }),
    async setUp({ sampler }: TestApp) {
      sampler.setSound(900, DRONE);
      sampler.setFreeBytes(0);
    },
  },
  defineKitLoad('a kit', 'A'),
  defineKitLoad('a snapshot', null),
].flatMap(addJournalUndo);

const PAD_WRITES: WriteKind[] = [
  defineSettingsChange('save a pad', [KICK_PAD], {
    volume: 70,
    playMode: 'key',
  }),
  defineSettingsChange('save bulk settings', [KICK_PAD, SNARE_PAD], {
    pan: -5,
  }),
  definePadChange('apply a note template', {
    kind: 'settings',
    updates: BUILT_IN_TEMPLATES[1].notes.map((root, index) => ({
      pad: { group: 'A', pad: index + 1 },
      changes: { root },
    })),
  }),
  definePadChange('assign a sound to a pad', {
    kind: 'assign',
    pad: EMPTY_PAD,
    slot: 7,
    sound: VOICE,
  }),
  definePadChange('clear a pad', { kind: 'clear', pads: [SNARE_PAD] }),
  definePadChange('copy a pad', {
    kind: 'copy',
    from: KICK_PAD,
    to: [EMPTY_PAD],
  }),
  definePadChange('move a pad', {
    kind: 'move',
    from: KICK_PAD,
    to: EMPTY_PAD,
    includesNotes: false,
  }),
  definePadChange('swap pads with their notes', SWAP_WITH_NOTES),
  {
    name: 'upload a sound to a pad',
    async prepareAction(app) {
      const { context, draft } = app;
      const sound = await context.sounds.put(FREE_SLOT, CLAP);
      const source = await createPadSource(
        context,
        draft.staged,
        EMPTY_PAD,
        sound,
        'ep133',
      );
      return prepareRestore(app, source, {
        kind: 'parts',
        from: 1,
        pads: [EMPTY_PAD],
      });
    },
  },
  {
    name: 'set up a pad for Play',
    prepareAction: app =>
      setUpPad(getHome(app), KICK_PAD, { playMode: 'key', midiChannel: 3 }),
  },
  {
    name: 'mute and performance effects',
    isTemporary: true,
    prepareAction: app => async () => {
      const setEffect = (effect: PadEffect, isOn: boolean) =>
        setPadEffect(
          app.context.padOverrides,
          getHome(app),
          effect,
          [KICK_PAD, SNARE_PAD],
          isOn,
        );
      try {
        await setEffect('mute', true);
        expect(app.sampler.pad(1, SNARE_PAD).volume).toBe(0);
        await Promise.all([
          setEffect('pitchUp', true),
          setEffect('reverse', true),
        ]);
        expect(app.sampler.pad(1, SNARE_PAD).pitch).toBe(12);
      } finally {
        await setEffect('mute', false);
        await Promise.all([
          setEffect('pitchUp', false),
          setEffect('reverse', false),
        ]);
      }
    },
  },
  {
    name: 'solo a pad and record its stem',
    isTemporary: true,
    setUp: app =>
      bounceScene(app, { isRealTime: true, ending: 'cut', bitDepth: 16 }),
    async prepareAction(app) {
      const { clock, context, sampler, services } = app;
      const [record] = await context.bounces.listRecords();
      services.audioInput.getSample = () => 0.25;
      const unsubscribe = context.takeRecorder.onChange(() => {
        if (context.takeRecorder.getStatus()?.phase === 'armed') {
          unsubscribe();
          sampler.play();
          clock.after(2000, () => sampler.stop());
        }
      });
      return async dispatch => {
        const stem = await dispatch(recordTake(record, getStem(record, 'A7')));
        if (!hasUsableTake(stem)) {
          throw new AppError('audio', `The take is flagged: ${stem.warnings}`);
        }
      };
    },
  },
];

const SOUND_WRITES: WriteKind[] = [
  {
    name: 'upload files',
    retry: 'button',
    prepareAction: app => prepareUpload(app, [CLAP, BELL]),
  },
  {
    name: 'finish an interrupted upload',
    retry: 'button',
    async prepareAction(app) {
      if (!hasSoundNamed(app, CLAP.name)) {
        interruptAfterAudio(app, FREE_SLOT, () => app.sampler.faults.refuse());
        // A loop would add a query of every pad, each a step with the same outcome.
        const settings = { 'sound.rootnote': 45 };
        await app.run(await prepareUpload(app, [{ ...CLAP, settings }]));
      }
      return recoverUploads(getSerial(app));
    },
  },
  {
    name: 'save a multi-sample',
    model: 'ep40',
    retry: 'button',
    async prepareAction(app) {
      const { sound } = await openInEditor(app, 7);
      const settings = zonesAt(36, 49, 62, 75);
      return prepareSave(
        { ...sound, settings },
        { kind: 'slots', firstSlot: FREE_SLOT },
      );
    },
  },
  {
    name: 'rename a sound',
    retry: 'button',
    prepareAction: app =>
      renameSample(getSerial(app), { slot: 7, size: VOICE.size }, 'choir'),
  },
  {
    name: 'delete a sound permanently',
    prepareAction: app => deleteSamplesPermanently(getSerial(app), [7]),
  },
  ...addJournalUndo({
    name: 'delete sounds',
    prepareAction: app => deleteSamples(getSerial(app), [7, 100]),
  }),
  ...addJournalUndo({
    name: 'move sounds',
    prepareAction: app =>
      moveSamples(getSerial(app), { slots: [7, 100], firstSlot: FREE_SLOT }),
  }),
  ...addJournalUndo({
    name: 'replace a sound in place',
    retry: 'button',
    async prepareAction(app) {
      const { sound, replaceTarget } = await openInEditor(app, 100);
      const sourceRange = { from: 10, to: 90 };
      const audio = sliceAudio(sound.audio, sourceRange);
      const frameMap = { ...createIdentityMap(80), sourceRange };
      return prepareSave(
        { ...sound, audio },
        { kind: 'replace', target: replaceTarget!, frameMap },
      );
    },
  }),
  ...addJournalUndo({
    name: 'chop to pads',
    retry: 'button',
    async prepareAction(app) {
      const { sound } = await openInEditor(app, 7);
      const assignment = {
        slices: [
          { from: 0, to: 50 },
          { from: 50, to: 100 },
        ],
        pads: [KICK_PAD, EMPTY_PAD],
        // The kick's stored and staged notes must follow its new root.
        roots: [57, 62],
        inMuteGroup: true,
      };
      return prepareSave(sound, {
        kind: 'pads',
        projectNumber: 1,
        assignment,
        firstSlot: FREE_SLOT,
      });
    },
  }),
];

export const UNIT_WRITES = [
  ...PROJECT_WRITES,
  ...RESTORES,
  ...PAD_WRITES,
  ...SOUND_WRITES,
];

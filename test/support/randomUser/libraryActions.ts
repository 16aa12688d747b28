import { writeWav } from '../../../src/formats/wav/writeWav';
import { getFrameCount } from '../../../src/music/floatAudio';
import { listKitGroups } from '../../../src/music/kit';
import { PROJECT_COUNT } from '../../../src/music/limits';
import type { RestoreRequest } from '../../../src/music/restore/request';
import { createIdentityMap } from '../../../src/music/frameMap';
import { backUpUnit } from '../../../src/state/backups/backUp';
import { exportBackup } from '../../../src/state/backups/exporting';
import { startImport } from '../../../src/state/backups/importing';
import {
  deleteBackup,
  saveExtractedProject,
} from '../../../src/state/backups/library';
import { openProjectCopy } from '../../../src/state/localProjects/thunks';
import {
  deleteKit,
  duplicateKit,
  saveNewKit,
  shareKit,
} from '../../../src/state/kits/thunks';
import { clearCache } from '../../../src/state/maintenance';
import { selectUnfinishedRestore } from '../../../src/state/restore/selectors';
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
  auditionOnUnit,
  deleteSamples,
  moveSamples,
  refreshPadUsage,
  renameSample,
  shareSamples,
} from '../../../src/state/samples/library';
import {
  deleteRecording,
  queueRecording,
} from '../../../src/state/samples/recordings';
import { queueFiles, startUpload } from '../../../src/state/samples/uploading';
import { disableSync, enableSync } from '../../../src/state/sync';
import { MODELS } from '../../../src/types/ids';
import type { BackupScope } from '../../../src/workflows/backups/readInventory';
import { createKitSource } from '../../../src/workflows/kits/kitSources';
import { previewRestore } from '../../../src/workflows/restore/previewRestore';
import {
  createBackupSource,
  type RestoreSource,
} from '../../../src/workflows/restore/RestoreSource';
import {
  loadSource,
  type LoadedSource,
} from '../../../src/workflows/sampleEditor/loadSource';
import { watchLibrary } from '../../../src/workflows/samples/watchLibrary';
import { createReadableFile } from '../backups/files';
import { KICK_PAD } from '../backups/music';
import { noiseSound } from '../backups/sounds';
import { buildOldBackup } from '../faults/studio';
import { buildGrooveFile } from '../midiFiles';
import { RandomUser, type UserAction } from './RandomUser';

function pickRestoreRequest(
  user: RandomUser,
  source: RestoreSource,
): RestoreRequest {
  const from = user.pickItem(source.projects.slice(0, 3)).number;
  const to = user.pickItem([1, 2, 3, PROJECT_COUNT]);
  return user.pickItem<RestoreRequest>([
    { kind: 'parts', from, to, patterns: ['A02'] },
    { kind: 'parts', from, to, scenes: [1], includeOldSounds: true },
    { kind: 'parts', from, to, groups: ['A'] },
    { kind: 'sounds', sounds: source.sounds.map(({ slot }) => slot) },
    { kind: 'project', from, to },
    { kind: 'everything', replace: user.pickBoolean() },
  ]);
}

/** Opens the restore sheet and confirms it a while later, by when its plan may be stale. */
export async function confirmRestore(
  user: RandomUser,
  source: RestoreSource,
  request: RestoreRequest,
) {
  user.require(!selectUnfinishedRestore(user.app.state));
  const preview = await previewRestore(user.context, source, request);
  await user.hesitate(2000);
  await user.dispatch(restoreToUnit(preview, request));
}

function pickDestination(
  user: RandomUser,
  { sound, replaceTarget }: LoadedSource,
): Destination {
  const frameCount = getFrameCount(sound.audio);
  const assignment = {
    slices: [{ from: 0, to: frameCount }],
    pads: [user.pickPad()],
    inMuteGroup: true,
  };
  return user.pickItem<Destination>([
    {
      kind: 'replace',
      target: replaceTarget!,
      frameMap: { ...createIdentityMap(frameCount), isReversed: true },
    },
    {
      kind: 'pads',
      projectNumber: user.pickNumber(3),
      assignment,
      firstSlot: 1,
    },
    { kind: 'slots', firstSlot: 1 },
    { kind: 'slicedKit', assignment: { ...assignment, pads: [KICK_PAD] } },
  ]);
}

export const LIBRARY_ACTIONS: Record<string, UserAction> = {
  backUp(user) {
    const scope = user.pickItem<BackupScope>([
      { kind: 'system' },
      { kind: 'project', number: 1 },
    ]);
    return user.dispatch(backUpUnit({ scope, name: 'Backup' }));
  },
  importFile(user) {
    const bytes = user.pickBoolean()
      ? buildGrooveFile()
      : buildOldBackup(user.pickItem(MODELS));
    return user.dispatch(startImport([createReadableFile(bytes)]));
  },
  manageBackup(user) {
    const { id, projectNumbers } = user.pickBackup();
    const number = user.pickItem(projectNumbers);
    return user.dispatch(
      user.pickItem([
        saveExtractedProject(id, number),
        openProjectCopy(id, number),
        exportBackup(id),
        deleteBackup(id),
      ]),
    );
  },
  async restoreFromBackup(user) {
    const source = createBackupSource(
      await user.context.backups.loadRecord(user.pickBackup().id),
    );
    await confirmRestore(user, source, pickRestoreRequest(user, source));
  },
  resumeOrUndoJournal(user) {
    const { state } = user.app;
    const { id } =
      selectUnfinishedRestore(state) ?? user.pickItem(state.restores.summaries);
    const direction = user.pickItem(['apply', 'revert'] as const);
    return user.dispatch(
      resumeRestore({
        restoreId: id,
        direction,
        overwrite: user.pickBoolean(),
      }),
    );
  },
  saveKit(user) {
    const origin = { kind: 'project', id: user.getView().record.id } as const;
    return user.dispatch(
      saveNewKit({
        name: 'Kit',
        origin,
        group: user.pickItem(['A', 'B', null]),
      }),
    );
  },
  manageKit(user) {
    const kit = user.pickKit();
    return user.dispatch(
      user.pickItem([duplicateKit(kit), shareKit(kit), deleteKit(kit)]),
    );
  },
  async loadKit(user) {
    const kit = user.pickKit();
    const source = await createKitSource(user.context, kit);
    await confirmRestore(user, source, {
      kind: 'parts',
      from: 1,
      to: user.pickNumber(3),
      groups: listKitGroups(kit.kind),
    });
  },
  async browseSamples(user) {
    const { context, serial } = user;
    const stopWatching = watchLibrary(context, serial, {
      onListing() {},
      onFailure() {},
    });
    user.dispatch(refreshPadUsage());
    await user.hesitate(10_000);
    stopWatching();
    await context.unitThumbnails.loadPeaks(
      user.pickItem(context.soundCache.all()),
    );
  },
  async uploadFile(user) {
    const sound = noiseSound(user.pickNumber(1000), {
      size: 2 * user.pickNumber(2000),
    });
    await user.dispatch(
      queueFiles([createReadableFile(writeWav(sound), 'noise.wav')]),
    );
    await user.dispatch(startUpload());
  },
  manageSample(user) {
    const { serial } = user;
    const slot = user.pickSlot();
    const size = user.app.sampler.sound(slot)!.pcm.length;
    return user.dispatch(
      user.pickItem([
        renameSample(serial, { slot, size }, 'renamed'),
        auditionOnUnit(slot),
        shareSamples(serial, [slot]),
        deleteSamples(serial, [slot]),
      ]),
    );
  },
  moveSample: user =>
    user.dispatch(
      moveSamples(user.serial, {
        slots: [user.pickSlot()],
        firstSlot: user.pickNumber(10),
      }),
    ),
  async reverseSample(user) {
    const source = await loadSource(user.context, {
      kind: 'unit',
      serial: user.serial,
      slot: user.pickSlot(),
    });
    source.sound.audio.channels.forEach(samples => samples.reverse());
    await user.hesitate(2000);
    const request = {
      sounds: [source.sound],
      destination: pickDestination(user, source),
    };
    await user.dispatch(saveSounds(request, createSaveProgress()));
  },
  async recordSample(user) {
    const { sampleRecorder } = user.context;
    user.hesitate(200).then(() => sampleRecorder.stopRecording());
    const recording = await sampleRecorder.recordTake();
    user.require(recording);
    await user.dispatch(
      user.pickItem([queueRecording(recording), deleteRecording(recording)]),
    );
  },
  clearCache: user => user.dispatch(clearCache()),
  toggleSync: user =>
    user.dispatch(user.pickItem([enableSync(), disableSync()])),
};

import { planSetTempo } from '../../../src/music/arrange/sceneSettingEdits';
import { backUpUnit, resumeBackup } from '../../../src/state/backups/backUp';
import { startImport } from '../../../src/state/backups/importing';
import {
  deleteBackup,
  saveExtractedProject,
} from '../../../src/state/backups/library';
import {
  openProjectCopy,
  startNewProject,
} from '../../../src/state/localProjects/thunks';
import { selectBackups } from '../../../src/state/backups/slice';
import { runBounce } from '../../../src/state/bounce/thunks';
import { editKit, saveNewKit, shareKit } from '../../../src/state/kits/thunks';
import { stage } from '../../../src/state/projects/staging';
import type { BackupScope } from '../../../src/workflows/backups/readInventory';
import { applyKitOperation } from '../../../src/workflows/kits/kitRecords';
import { TestApp } from '../app/TestApp';
import { BEAT_PAK } from '../backups/beatPak';
import { createReadableFile } from '../backups/files';
import { KICK_PAD } from '../backups/music';
import { createBounceRequest } from '../bounce/bounceApp';
import { buildGrooveFile } from '../midiFiles';
import { buildNoteEdit } from './studio';
import type { WriteKind } from './WriteKind';

function getImportedBackupId({ state }: TestApp) {
  return selectBackups(state).find(({ name }) => name === 'Gig')!.id;
}

function saveSnapshot({ record }: TestApp) {
  return saveNewKit({
    name: 'Live',
    origin: { kind: 'project', id: record.id },
    group: null,
  });
}

function defineImport(
  fileName: string,
  getBytes: (app: TestApp) => Uint8Array | Promise<Uint8Array>,
): WriteKind {
  return {
    name: `import ${fileName}`,
    prepareAction: async app =>
      startImport([createReadableFile(await getBytes(app), fileName)]),
  };
}

function defineBackup(name: string, scope: BackupScope): WriteKind {
  return {
    name: `back up ${name}`,
    prepareAction({ state }) {
      const incomplete = selectBackups(state).find(
        ({ source }) => source === 'device',
      );
      return incomplete
        ? resumeBackup(incomplete.id)
        : backUpUnit({ scope, name });
    },
  };
}

/** The writes that change only the app's own storage. */
export const LOCAL_WRITES: WriteKind[] = [
  {
    name: 'stage an edit',
    retry: 'automatic',
    prepareAction: ({ draft }) => stage(buildNoteEdit(draft.staged, 72)),
  },
  {
    name: 'start a new project',
    retry: 'button',
    prepareAction: () => startNewProject('Night bus', 'ep133'),
  },
  defineImport('Tour.pak', () => BEAT_PAK),
  defineImport('Groove.mid', buildGrooveFile),
  {
    ...defineImport('Live.padkit', async app => {
      const [kit] = app.context.kits.listRecords();
      await app.run(shareKit({ ...kit, name: 'Shared' }));
      return app.services.documents.shared.at(-1)!.bytes;
    }),
    setUp: app => app.run(saveSnapshot(app)),
  },
  defineBackup('everything', { kind: 'system' }),
  defineBackup('a project', { kind: 'project', number: 1 }),
  {
    name: 'extract a project',
    prepareAction: app => saveExtractedProject(getImportedBackupId(app), 1),
  },
  {
    name: 'copy a project out of a backup',
    prepareAction: app => openProjectCopy(getImportedBackupId(app), 1),
  },
  {
    name: 'delete a backup',
    prepareAction: app => deleteBackup(getImportedBackupId(app)),
  },
  { name: 'save a snapshot', prepareAction: saveSnapshot },
  {
    name: 'edit a kit',
    setUp: app => app.run(saveSnapshot(app)),
    prepareAction({ context }) {
      const [{ id }] = context.kits.listRecords();
      return editKit(id, 'Cleared', kit =>
        applyKitOperation(kit, { kind: 'clear', pads: [KICK_PAD] }),
      );
    },
  },
  {
    name: 'render a bounce',
    setUp: app => app.stage(project => planSetTempo(project, 399)),
    prepareAction: app =>
      runBounce(createBounceRequest(app, { ending: 'cut', bitDepth: 16 })),
  },
  {
    name: 'record a sample',
    retry: 'automatic',
    prepareAction:
      ({ context, services }) =>
      () => {
        services.clock.after(2100, () =>
          context.sampleRecorder.stopRecording(),
        );
        return context.sampleRecorder.recordTake();
      },
  },
];

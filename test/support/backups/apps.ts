import {
  getNumberedEntries,
  mapNumberedValues,
} from '../../../src/music/backup';
import { backUpUnit } from '../../../src/state/backups/backUp';
import { selectBackups } from '../../../src/state/backups/slice';
import {
  restoreToUnit,
  resumeRestore,
} from '../../../src/state/restore/thunks';
import type { Model } from '../../../src/types/ids';
import type { BackupScope } from '../../../src/workflows/backups/readInventory';
import { previewRestore } from '../../../src/workflows/restore/previewRestore';
import { TestApp } from '../app/TestApp';
import { fakeUnit } from '../fakeUnit';
import { archiveOf, padsWith, projectWith } from '../projects/builders';
import { BASS, BEAT, KICK, SNARE, VOICE } from './music';
import { noiseSound } from './sounds';

export const BEAT_UNIT = {
  projects: { 1: BEAT },
  sounds: { 1: KICK, 7: VOICE, 100: SNARE, 400: BASS },
};

export function createProjectUsingSlot(slot: number) {
  return projectWith({ pads: padsWith({ A: { 1: { slot } } }) });
}

/** Shares project 1 and slot 100 with `BEAT_UNIT`, with other contents in both. */
export const OTHER_UNIT = {
  projects: { 1: createProjectUsingSlot(100), 2: createProjectUsingSlot(100) },
  sounds: { 100: noiseSound(20), 200: noiseSound(21) },
};

/** Encodes `projects` as a unit stores them, with a record for each of the 48 pads. */
export function encodeContents({ projects, sounds }, model: Model = 'ep133') {
  const { sampler } = fakeUnit({ model });
  const encodeStored = project => {
    sampler.unit.projects.receive(2, archiveOf(project, model));
    return sampler.projectBytes(2);
  };
  return { projects: mapNumberedValues(projects, encodeStored), sounds };
}

export function connectApp(contents = BEAT_UNIT, model: Model = 'ep133') {
  return TestApp.connected({
    model,
    contents: encodeContents(contents, model),
  });
}

/** Runs a backup and returns its summary, or undefined if none was stored. */
export async function runBackup(
  app: TestApp,
  scope: BackupScope = { kind: 'system' },
) {
  const previousIds = selectBackups(app.state).map(({ id }) => id);
  await app.run(backUpUnit({ scope, name: 'Before the gig' }));
  return selectBackups(app.state).find(({ id }) => !previousIds.includes(id));
}

/** Stores `contents` in the app as a restore source that is not a backup. */
export async function storeSource(
  app: TestApp,
  contents = BEAT_UNIT,
  model: Model = 'ep133',
) {
  const { content, sounds } = app.context;
  const encoded = encodeContents(contents, model);
  return {
    title: 'Before the gig',
    model,
    projects: await Promise.all(
      getNumberedEntries(encoded.projects).map(async ([number, bytes]) => ({
        number,
        content: await content.put(bytes),
      })),
    ),
    sounds: await Promise.all(
      getNumberedEntries(encoded.sounds).map(([slot, sound]) =>
        sounds.put(slot, sound),
      ),
    ),
  };
}

export function loadPreview(app: TestApp, source, request) {
  return app.clock.run(previewRestore(app.context, source, request));
}

export async function runRestore(app: TestApp, source, request) {
  return app.run(
    restoreToUnit(await loadPreview(app, source, request), request),
  );
}

/** Resumes (`apply`) or undoes (`revert`) the latest restore. */
export function continueLatestRestore(
  app: TestApp,
  direction,
  overwrite = false,
) {
  const [{ id }] = app.state.restores.summaries;
  return app.run(resumeRestore({ restoreId: id, direction, overwrite }));
}

/** Calls `interrupt` when the running job reaches `step`. */
export function interruptAtStep(app: TestApp, step: string, interrupt) {
  const unsubscribe = app.context.jobs.onChange(([job]) => {
    if (job?.step === step) {
      unsubscribe();
      interrupt(job);
    }
  });
}

/** Calls `interrupt` when the unit has stored the audio for `slot`, and none of its settings. */
export function interruptAfterAudio(
  { sampler }: TestApp,
  slot: number,
  interrupt: () => void,
) {
  const unsubscribe = sampler.onChange(() => {
    if (sampler.sound(slot)) {
      unsubscribe();
      interrupt();
    }
  });
}

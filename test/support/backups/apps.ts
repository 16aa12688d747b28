import { mapNumberedValues } from '../../../src/music/backup';
import { backUpUnit } from '../../../src/state/backups/backUp';
import { selectBackups } from '../../../src/state/backups/slice';
import type { Model } from '../../../src/types/ids';
import type { BackupScope } from '../../../src/workflows/backups/readInventory';
import { TestApp } from '../app/TestApp';
import { archiveOf } from '../projects/builders';
import { BASS, BEAT, KICK, SNARE, VOICE } from './music';

export const BEAT_UNIT = {
  projects: { 1: BEAT },
  sounds: { 1: KICK, 7: VOICE, 100: SNARE, 400: BASS },
};

/** Encodes the project models of `contents` for a fake sampler. */
export function encodeContents({ projects, sounds }, model: Model = 'ep133') {
  return {
    projects: mapNumberedValues(projects, project => archiveOf(project, model)),
    sounds,
  };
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

import { selectBackups } from '../../src/state/backups/slice';
import { createBackupSource } from '../../src/workflows/restore/RestoreSource';
import { TestApp } from '../support/app/TestApp';
import { runRestore } from '../support/backups/apps';
import { importBytes } from '../support/backups/library';
import { getSamplerState } from '../support/backups/samplerState';
import { fakeUnit } from '../support/fakeUnit';
import { readFixture } from './fixtures';

test("restoring the official tool's project backup gives its project, PCM and settings", async () => {
  const backup = readFixture('official/project.ppak');
  const app = await TestApp.connected();
  await importBytes(app, backup);
  const record = await app.context.backups.loadRecord(
    selectBackups(app.state)[0].id,
  );
  await runRestore(app, createBackupSource(record), { kind: 'everything' });
  // The fake loads the file with its own decoder.
  expect(getSamplerState(app.sampler)).toEqual(
    getSamplerState(fakeUnit({ backup }).sampler),
  );
});

import { fireEvent, screen } from '@testing-library/react-native';
import { BEAT_PAK } from '../support/backups/beatPak';
import { createReadableFile } from '../support/backups/files';
import { importBytes, startOfflineApp } from '../support/backups/library';
import { flushApp, renderApp } from '../support/screens/renderApp';

async function pressControl(app, role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushApp(app);
}

test('a truncated file is reported as an unrecognised backup', async () => {
  const app = await startOfflineApp();
  app.services.documents.toPick = [createReadableFile(BEAT_PAK.slice(0, 900))];
  await renderApp(app);
  await pressControl(app, 'tab', 'Backups');
  await pressControl(app, 'button', 'Import');
  expect(screen.getByText('Unrecognised backup')).toBeVisible();
  expect(screen.getByText(/is incomplete/)).toBeVisible();
});

test('selecting a pattern of a project changes what Restore offers', async () => {
  const app = await startOfflineApp();
  await importBytes(app, BEAT_PAK);
  await renderApp(app);
  await pressControl(app, 'tab', 'Backups');
  await pressControl(app, 'button', /^Gig,/);
  await pressControl(app, 'button', /^Project 2,/);
  await pressControl(app, 'checkbox', /^Pattern A02/);
  expect(
    screen.getByRole('button', { name: 'Restore 1 pattern' }),
  ).toBeEnabled();
});

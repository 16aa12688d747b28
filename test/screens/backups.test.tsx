import { act, fireEvent, screen } from '@testing-library/react-native';
import { connectApp } from '../support/backups/apps';
import { BEAT_PAK } from '../support/backups/beatPak';
import { createReadableFile } from '../support/backups/files';
import { importBytes, startOfflineApp } from '../support/backups/library';
import { noiseSound } from '../support/backups/sounds';
import { flushApp, renderApp } from '../support/screens/renderApp';

async function pressControl(app, role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushApp(app);
}

async function openImportedBackup(app) {
  await importBytes(app, BEAT_PAK);
  await renderApp(app);
  await pressControl(app, 'tab', 'Backups');
  await pressControl(app, 'button', /^Gig,/);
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
  await openImportedBackup(app);
  await pressControl(app, 'button', /^Project 2,/);
  await pressControl(app, 'checkbox', /^Pattern A02/);
  expect(
    screen.getByRole('button', { name: 'Restore 1 pattern' }),
  ).toBeEnabled();
});

test('Compare lists a sound that only the unit has', async () => {
  const app = await connectApp({
    projects: {},
    sounds: { 900: noiseSound(9, { name: 'drone' }) },
  });
  await openImportedBackup(app);
  await pressControl(app, 'button', 'Backup actions');
  await pressControl(app, 'menuitem', /^Compare/);
  await pressControl(app, 'button', /^The unit/);
  expect(screen.getByText(/900 “drone”/)).toBeOnTheScreen();
});

test('a backup cannot be saved without a name', async () => {
  const app = await startOfflineApp();
  await openImportedBackup(app);
  await pressControl(app, 'button', 'Backup actions');
  await pressControl(app, 'menuitem', /^Rename/);
  fireEvent.changeText(screen.getByLabelText('Name'), ' ');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('the plan for a full unit', () => {
  async function openPlan() {
    const app = await connectApp({
      projects: {},
      sounds: { 900: noiseSound(9, { size: 120_000 }) },
    });
    app.sampler.setFreeBytes(0);
    await openImportedBackup(app);
    await pressControl(app, 'button', 'Restore everything');
    return app;
  }

  test('can be confirmed after Make room', async () => {
    const app = await openPlan();
    await pressControl(app, 'button', 'Make room');
    await pressControl(app, 'checkbox', /^Sound 900/);
    await pressControl(app, 'button', 'Back to the plan');
    expect(
      screen.getByRole('button', { name: 'Back up and restore' }),
    ).toBeEnabled();
  });

  test('can be confirmed once the unit has freed enough memory', async () => {
    const app = await openPlan();
    await act(() => app.clock.run(app.context.link.deleteSample(900)));
    await act(() => app.clock.run(app.context.link.waitForMemory(120_000)));
    await flushApp(app);
    expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
  });
});

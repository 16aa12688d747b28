import { act, fireEvent, screen } from '@testing-library/react-native';
import { connectApp } from '../support/backups/apps';
import { BEAT_PAK } from '../support/backups/beatPak';
import { buildPak, createReadableFile } from '../support/backups/files';
import { importBytes, startOfflineApp } from '../support/backups/library';
import { BEAT } from '../support/backups/music';
import { noiseSound, zonesAt } from '../support/backups/sounds';
import { archiveOf, padsWith, projectWith } from '../support/projects/builders';
import { pressByRole } from '../support/screens/editorActions';
import { flushApp, renderApp } from '../support/screens/renderApp';

async function openImportedBackup(app, pak = BEAT_PAK) {
  await importBytes(app, pak);
  await renderApp(app);
  await pressByRole(app, 'tab', 'Backups');
  await pressByRole(app, 'button', /^Gig,/);
}

test('a truncated file is reported as an unrecognised backup', async () => {
  const app = await startOfflineApp();
  app.services.documents.toPick = [createReadableFile(BEAT_PAK.slice(0, 900))];
  await renderApp(app);
  await pressByRole(app, 'tab', 'Backups');
  await pressByRole(app, 'button', 'Import');
  expect(screen.getByText('Unrecognised backup')).toBeVisible();
  expect(screen.getByText(/is incomplete/)).toBeVisible();
});

test('selecting a pattern of a project changes what Restore offers', async () => {
  const app = await startOfflineApp();
  await openImportedBackup(app);
  await pressByRole(app, 'button', /^Project 2,/);
  await pressByRole(app, 'checkbox', /^Pattern A02/);
  expect(
    screen.getByRole('button', { name: 'Restore 1 pattern' }),
  ).toBeEnabled();
});

test('a finished restore clears the selection', async () => {
  const app = await connectApp({ projects: {}, sounds: {} });
  await openImportedBackup(app);
  await pressByRole(app, 'button', /^Project 2,/);
  await pressByRole(app, 'checkbox', /^Pattern A02/);
  await pressByRole(app, 'button', 'Restore 1 pattern');
  await pressByRole(app, 'button', 'Restore');
  expect(
    screen.getByRole('checkbox', { name: /^Pattern A02/ }),
  ).not.toBeChecked();
});

test('a restore of only sounds asks for no destination project', async () => {
  const app = await connectApp({ projects: {}, sounds: {} });
  await openImportedBackup(app);
  await pressByRole(app, 'button', /^Project 2,/);
  await pressByRole(app, 'tab', 'Sounds');
  await pressByRole(app, 'checkbox', /^Sound 100/);
  await pressByRole(app, 'button', 'Restore 1 sound');
  expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
  expect(screen.queryByText('Goes to')).toBeNull();
});

test.each([
  ['Root note A3', { 'sound.rootnote': 57 }],
  ['Multi-sample · 2 zones', zonesAt(48, 61)],
])('a sound of a backup shows "%s"', async (expectedText, settings) => {
  const app = await startOfflineApp();
  const sounds = { 1: noiseSound(1, { settings }) };
  await openImportedBackup(app, buildPak({ 2: archiveOf(BEAT) }, sounds));
  await pressByRole(app, 'button', /^Project 2,/);
  await pressByRole(app, 'tab', 'Sounds');
  expect(screen.getByText(expectedText, { exact: false })).toBeVisible();
});

test('the mix of a project without a song is as long as all of its scenes', async () => {
  const app = await startOfflineApp();
  const scenes = Array(3).fill(BEAT.scenes[0]);
  const archive = archiveOf({ ...BEAT, scenes, song: null });
  await openImportedBackup(app, buildPak({ 2: archive }, {}));
  await pressByRole(app, 'button', /^Project 2,/);
  // Each scene is one bar at 120 BPM.
  expect(screen.getByText(/3 scenes .* 0:06$/)).toBeOnTheScreen();
});

describe('a project without notes', () => {
  async function openPadsOnlyProject() {
    const app = await startOfflineApp();
    const project = projectWith({ pads: padsWith({ C: { 1: { slot: 1 } } }) });
    await openImportedBackup(
      app,
      buildPak({ 2: archiveOf(project) }, { 1: noiseSound(1) }),
    );
    await pressByRole(app, 'button', /^Project 2,/);
  }

  test('opens on the pads of its first used group', async () => {
    await openPadsOnlyProject();
    expect(screen.getByRole('button', { name: /^Pad C7/ })).toBeOnTheScreen();
  });

  test('offers no mix', async () => {
    await openPadsOnlyProject();
    expect(screen.getByText(/there is no mix/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Play stereo mix')).toBeNull();
  });
});

test('Compare lists a sound that only the unit has', async () => {
  const app = await connectApp({
    projects: {},
    sounds: { 900: noiseSound(9, { name: 'drone' }) },
  });
  await openImportedBackup(app);
  await pressByRole(app, 'button', 'Backup actions');
  await pressByRole(app, 'menuitem', /^Compare/);
  await pressByRole(app, 'button', /^The unit/);
  expect(screen.getByText(/900 “drone”/)).toBeOnTheScreen();
});

test('a backup cannot be saved without a name', async () => {
  const app = await startOfflineApp();
  await openImportedBackup(app);
  await pressByRole(app, 'button', 'Backup actions');
  await pressByRole(app, 'menuitem', /^Rename/);
  fireEvent.changeText(screen.getByLabelText('Name'), ' ');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('the plan for a full unit', () => {
  async function openPlan(projects = {}) {
    const app = await connectApp({
      projects,
      sounds: { 900: noiseSound(9, { size: 120_000 }) },
    });
    app.sampler.setFreeBytes(0);
    await openImportedBackup(app);
    await pressByRole(app, 'button', 'Restore everything');
    return app;
  }

  test('can be confirmed after Make room', async () => {
    const app = await openPlan();
    await pressByRole(app, 'button', 'Make room');
    await pressByRole(app, 'checkbox', /^Sound 900/);
    await pressByRole(app, 'button', 'Back to the plan');
    expect(
      screen.getByRole('button', { name: 'Back up and restore' }),
    ).toBeEnabled();
  });

  test('opens Make room on the used sounds if none is unused', async () => {
    const pads = padsWith({ A: { 1: { slot: 900 } } });
    const app = await openPlan({ 1: projectWith({ pads }) });
    await pressByRole(app, 'button', 'Make room');
    expect(
      screen.getByRole('checkbox', { name: /^Sound 900/ }),
    ).toBeOnTheScreen();
  });

  test('can be confirmed once the unit has freed enough memory', async () => {
    const app = await openPlan();
    await act(() => app.clock.run(app.context.link.deleteSample(900)));
    await act(() => app.clock.run(app.context.link.waitForMemory(120_000)));
    await flushApp(app);
    expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFullRangeRegion } from '../../src/music/sound';
import { connectApp } from '../support/backups/apps';
import { startOfflineApp } from '../support/backups/library';
import { noiseSound } from '../support/backups/sounds';
import { flushApp, renderApp } from '../support/screens/renderApp';
import { setWindow } from '../support/screens/window';

async function renderSamples(app) {
  await renderApp(app);
  fireEvent.press(screen.getByRole('tab', { name: 'Samples' }));
  await flushApp(app);
}

test('a sound’s details name the pads that use it', async () => {
  const app = await connectApp();
  await renderSamples(app);
  fireEvent.press(
    screen.getByRole('button', { name: /^Sound 001 kick.*on 1 pad/ }),
  );
  await flushApp(app);
  expect(screen.getByText('Pad A7')).toBeOnTheScreen();
});

describe('the key mapping in a sound’s details', () => {
  const region = createFullRangeRegion(noiseSound(1));
  const regions = [
    { ...region, 'sample.hikey': 60 },
    { ...region, 'sample.lokey': 61 },
  ];

  test.each([
    ['Root note A3', { 'sound.rootnote': 57 }],
    ['Multi-sample · 2 zones', { 'sample.mode': 'multi', regions }],
  ])('reads "%s"', async (expected, settings) => {
    const sounds = { 1: noiseSound(1, { settings }) };
    const app = await connectApp({ projects: {}, sounds }, 'ep1320');
    await renderSamples(app);
    fireEvent.press(screen.getByRole('button', { name: /^Sound 001/ }));
    await flushApp(app);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

test('a selection replaces the actions of the sound beside the list', async () => {
  setWindow('tablet');
  const app = await connectApp();
  await renderSamples(app);
  fireEvent.press(screen.getByRole('button', { name: /^Sound 001/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Select' }));
  fireEvent.press(screen.getByRole('checkbox', { name: /^Sound 100/ }));
  await flushApp(app);
  expect(screen.getByText('Pad A8')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Delete' })).toHaveLength(1);
});

test('denied microphone access disables Record and links to the system settings', async () => {
  const app = await startOfflineApp();
  app.services.audioInput.permission = 'denied';
  await renderSamples(app);
  expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(app.services.audioInput.settingsOpenCount).toBe(1);
});

test('an empty list of recordings leads to the recorder', async () => {
  const app = await startOfflineApp();
  await renderSamples(app);
  fireEvent.press(screen.getByRole('tab', { name: 'Recordings' }));
  fireEvent.press(screen.getByRole('button', { name: 'Make a recording' }));
  await flushApp(app);
  expect(screen.getByLabelText('Start recording')).toBeEnabled();
});

describe('a rename that the unit cannot take', () => {
  async function startFailingRename() {
    const app = await connectApp();
    await renderSamples(app);
    fireEvent.press(screen.getByRole('button', { name: /^Sound 001 kick/ }));
    fireEvent.press(screen.getByRole('button', { name: 'Rename' }));
    fireEvent.changeText(screen.getByLabelText('Name'), 'boom');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    act(() => app.cable.unplug(app.sampler));
    return app;
  }

  test('keeps the typed name', async () => {
    await flushApp(await startFailingRename());
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('boom');
  });

  test('is reported in a toast if its sheet has been closed', async () => {
    const app = await startFailingRename();
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await flushApp(app);
    expect(app.state.toast.shown?.tone).toBe('bad');
  });
});

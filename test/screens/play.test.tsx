import { act, fireEvent, screen } from '@testing-library/react-native';
import { TestApp } from '../support/app/TestApp';
import { startOfflineApp } from '../support/backups/library';
import { createPlayContents, listNoteOns } from '../support/play/playProject';
import { layOutAllViews } from '../support/screens/layOutAllViews';
import { flushApp, renderApp } from '../support/screens/renderApp';

async function openPlayTab(app: TestApp) {
  await renderApp(app);
  fireEvent.press(screen.getByRole('tab', { name: 'Play' }));
  await flushApp(app);
  layOutAllViews(280, 300);
  return app;
}

async function connectAndOpenPlayTab() {
  return openPlayTab(
    await TestApp.connected({ contents: createPlayContents() }),
  );
}

async function pressControls(app: TestApp, labels: (string | RegExp)[]) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await act(() => app.clock.advance(100));
  }
}

test('a key activated by a screen reader plays the saved custom chord', async () => {
  const app = await connectAndOpenPlayTab();
  await pressControls(app, ['Custom chords', '11 semitones', 'Save']);
  fireEvent(screen.getByLabelText('Key D4'), 'accessibilityAction');
  await act(() => app.clock.advance(1000));

  expect(screen.getByText('D maj 7')).toBeOnTheScreen();
  expect(listNoteOns(app.sampler).map(({ note }) => note)).toEqual([
    62, 66, 69, 73,
  ]);
  expect(app.sampler.hangingNotes).toEqual([]);
});

test('Audition plays an unsaved chord with a bass note once, even with Hold on', async () => {
  const app = await connectAndOpenPlayTab();
  await pressControls(app, [
    'Hold',
    'Custom chords',
    '−1 octave, 0 notes',
    '12 semitones below',
    'Audition',
  ]);
  await act(() => app.clock.advance(1000));

  expect(listNoteOns(app.sampler).map(({ note }) => note)).toEqual([
    48, 60, 64, 67,
  ]);
  expect(app.sampler.hangingNotes).toEqual([]);
});

test('Audition plays from the app without a unit', async () => {
  const app = await openPlayTab(await startOfflineApp());
  await pressControls(app, ['Custom chords', 'Audition']);
  expect(app.context.player.getState('chord audition').status).toBe('playing');
});

test('the first run offers New Project below the keys', async () => {
  const app = await openPlayTab(await startOfflineApp());
  await pressControls(app, ['New Project']);
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

test('background reads wait while the tab has a pad to play', async () => {
  const app = await connectAndOpenPlayTab();
  app.context.link.background.readProject(2).catch(() => {});
  await act(() => app.clock.advance(1000));
  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

test('the readiness follows a pad that is changed on the unit', async () => {
  const app = await connectAndOpenPlayTab();
  app.context.link.changePad(
    1,
    { group: 'C', pad: 1 },
    { 'sound.playmode': 'oneshot' },
  );
  await act(() => app.clock.advance(1000));
  expect(screen.getByText('Needs set-up')).toBeOnTheScreen();
});

test('choosing a pad plays it on the unit', async () => {
  const app = await connectAndOpenPlayTab();
  await pressControls(app, [/^Pad to play/, /^Pad C7/]);
  expect(listNoteOns(app.sampler)).toMatchObject([
    { hits: [{ group: 'C', pad: 1 }] },
  ]);
});

test('a project without sounds leads to Pads', async () => {
  const app = await openPlayTab(
    await TestApp.connected({ contents: { projects: {}, sounds: {} } }),
  );
  await pressControls(app, [/^Pad to play/, 'Open Pads']);
  await flushApp(app);
  expect(screen.getByRole('heading', { name: /^Pads/ })).toBeOnTheScreen();
});

test('choosing a pad while the unit settles downloads no sound', async () => {
  const app = await connectAndOpenPlayTab();
  await pressControls(app, [/^Pad to play/]);
  app.context.link.exclusive(files => files.readProject(2));
  await act(() => app.clock.advance(1000));
  expect(screen.getByText('Keys wait a few seconds')).toBeOnTheScreen();

  app.sampler.resetCounters();
  await pressControls(app, [/^Pad C7/]);
  await act(() => app.clock.advance(1000));
  expect(app.sampler.counters.readPages).toBe(0);
});

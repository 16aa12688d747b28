import { screen } from '@testing-library/react-native';
import { disconnect } from '../../src/state/connection/thunks';
import { add } from '../logic/commit/scenario';
import { TestApp } from '../support/app/TestApp';
import {
  BEAT,
  BEAT_SOUNDS,
  createUnitOptions,
  SUPERTONE_BEAT,
} from '../support/bounce/beat';
import { note } from '../support/projects/builders';
import { pressControls } from '../support/screens/editorActions';
import { renderApp } from '../support/screens/renderApp';

async function openBounceScreen(app: TestApp) {
  await renderApp(app);
  await pressControls(app, /^Bounce, /);
}

test('names Supertone pads and missing sounds before the bounce starts', async () => {
  const sounds = { 1: BEAT_SOUNDS[1], 2: BEAT_SOUNDS[2] };
  await openBounceScreen(
    await TestApp.connected(createUnitOptions(SUPERTONE_BEAT, sounds)),
  );

  expect(screen.getByText('Supertone on B8')).toBeOnTheScreen();
  expect(screen.getByText('B7 sound 3 will be silent.')).toBeOnTheScreen();
});

test('the result says that staged edits were included', async () => {
  const app = await TestApp.connected(createUnitOptions(BEAT));
  await app.stage(add(note({ tick: 192, pad: 1 })));
  await openBounceScreen(app);
  await pressControls(app, /^Stereo/);
  await pressControls(app, 'Bounce');

  expect(screen.getByText(/Includes 1 staged edit/)).toBeOnTheScreen();
});

test('a denied microphone disables Arm and offers the system settings', async () => {
  const app = await TestApp.connected(createUnitOptions(BEAT));
  app.services.audioInput.promptResult = 'denied';
  await openBounceScreen(app);
  await pressControls(app, /^Stereo/);
  await pressControls(app, 'Real-time');
  await pressControls(app, 'Record');
  await pressControls(app, 'Open Settings');

  expect(screen.getByLabelText('Arm')).toBeDisabled();
  expect(app.services.audioInput.settingsOpenCount).toBe(1);
});

test('Share warns about a pass that is not recorded yet', async () => {
  const app = await TestApp.connected(createUnitOptions(SUPERTONE_BEAT));
  await openBounceScreen(app);
  await pressControls(app, /^Stereo/);
  await pressControls(app, 'Bounce');
  await pressControls(app, 'Share all');

  expect(screen.getByText('1 pass is not recorded yet')).toBeOnTheScreen();
});

test('Connect a device says when no unit is found', async () => {
  const app = await TestApp.connected(createUnitOptions(BEAT));
  await app.run(disconnect());
  app.cable.unplug(app.sampler);
  await openBounceScreen(app);

  await pressControls(app, 'Real-time', 'Connect a device');

  expect(screen.getByText('No sampler found')).toBeOnTheScreen();
});

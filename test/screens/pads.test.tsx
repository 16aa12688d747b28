import { fireEvent, screen } from '@testing-library/react-native';
import {
  assignLocalPadSound,
  startNewProject,
} from '../../src/state/localProjects/thunks';
import { connectPadsApp, KICK_ID } from '../logic/pads/scenario';
import type { TestApp } from '../support/app/TestApp';
import { startOfflineApp } from '../support/backups/library';
import { noiseSound } from '../support/backups/sounds';
import { layOutAllViews } from '../support/screens/layOutAllViews';
import { flushApp, renderApp } from '../support/screens/renderApp';

async function pressControl(app: TestApp, label: string | RegExp) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1)!);
  await flushApp(app);
  layOutAllViews(358, 480);
}

async function openPads(app: TestApp) {
  await renderApp(app);
  await pressControl(app, /^Pads/);
  return app;
}

test('Pad Detail shows the knobs of a Supertone pad', async () => {
  const app = await openPads(await connectPadsApp());
  await pressControl(app, /^Group B/);
  await pressControl(app, /^Pad B7/);
  await pressControl(app, 'Pad Detail');
  expect(screen.getByText('Unison')).toBeOnTheScreen();
});

test('Copy writes the pad with its settings to another pad', async () => {
  const app = await openPads(await connectPadsApp());
  await pressControl(app, /^Pad A7/);
  await pressControl(app, 'Copy');
  await pressControl(app, /^Pad A9/);
  await pressControl(app, 'Copy here');
  expect(app.sampler.pad(1, { group: 'A', pad: 3 })).toEqual(
    app.sampler.pad(1, KICK_ID),
  );
});

test('a new note template is applied by Bulk Settings', async () => {
  const app = await openPads(await connectPadsApp());
  await pressControl(app, 'Select All');
  await pressControl(app, 'Bulk Settings');
  await pressControl(app, 'New template');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Mine');
  await pressControl(app, 'Increase Note of key 7');
  await pressControl(app, 'Save template');
  await pressControl(app, 'Apply');
  expect(app.sampler.pad(1, KICK_ID).root).toBe(61);
});

test('clearing a pad of an app-only project is a staged edit', async () => {
  const app = await startOfflineApp();
  await app.run(startNewProject('Sketch', 'ep133'));
  await app.run(
    assignLocalPadSound(
      KICK_ID,
      await app.clock.run(app.context.sounds.put(0, noiseSound(1))),
    ),
  );
  await openPads(app);
  await pressControl(app, /^Pad A7/);
  await pressControl(app, 'More');
  await pressControl(app, /^Clear/);
  expect(screen.getByText(/2 staged edits/)).toBeOnTheScreen();
});

test('a new snapshot opens with four groups', async () => {
  const app = await startOfflineApp();
  await renderApp(app);
  await pressControl(app, 'Backups');
  await pressControl(app, 'New kit');
  await pressControl(app, /^Snapshot/);
  await pressControl(app, 'Save');
  expect(screen.getByLabelText('Group D, 0 sounds')).toBeOnTheScreen();
});

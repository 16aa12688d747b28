import { fireEvent, screen } from '@testing-library/react-native';
import { appWithBeat } from '../logic/commit/scenario';
import { TestApp } from '../support/app/TestApp';
import { oldFormArchive } from '../support/projects/builders';
import { flushApp, renderApp } from '../support/screens/renderApp';

async function pressControl(app: TestApp, label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await flushApp(app);
}

async function openScenesTab(app: TestApp) {
  await renderApp(app);
  await pressControl(app, 'Scenes');
  return app;
}

test('without a unit or a stored project, Scenes asks for a device', async () => {
  const app = new TestApp();
  await app.start();

  await openScenesTab(app);

  expect(screen.getByText(/Open your sampler’s projects/)).toBeOnTheScreen();
});

test('a renamed project shows its name in the chooser', async () => {
  const app = await openScenesTab(await appWithBeat());
  await pressControl(app, 'More for this project');
  await pressControl(app, 'Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Night bus ');

  await pressControl(app, 'Save');

  expect(screen.getByText('Project 1 · Night bus')).toBeOnTheScreen();
});

test('the Song editor duplicates the position that it was opened on', async () => {
  const app = await openScenesTab(await appWithBeat());
  await pressControl(app, /^Position 1,/);

  await pressControl(app, 'Duplicate');

  expect(app.draft.staged.song).toEqual([1, 1]);
});

test('the Song editor says when the unit has no songs', async () => {
  const contents = { projects: { 1: oldFormArchive() }, sounds: {} };
  const app = await openScenesTab(
    await TestApp.connected({ model: 'ep1320', contents }),
  );

  await pressControl(app, 'Edit song');

  expect(screen.getByText(/the song stays in Padloft/)).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { planAddAllScenes } from '../../src/music/arrange/songEdits';
import { appWithBeat } from '../logic/commit/scenario';
import { TestApp } from '../support/app/TestApp';
import { oldFormArchive } from '../support/projects/builders';
import { pressControls } from '../support/screens/editorActions';
import { renderApp } from '../support/screens/renderApp';

async function openScenesTab(app: TestApp) {
  await renderApp(app);
  await pressControls(app, 'Scenes');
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
  await pressControls(app, 'More for this project');
  await pressControls(app, 'Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Night bus ');

  await pressControls(app, 'Save');

  expect(screen.getByText('Project 1 · Night bus')).toBeOnTheScreen();
});

test('the Song editor duplicates the position that it was opened on', async () => {
  const app = await openScenesTab(await appWithBeat());
  await pressControls(app, /^Position 1,/);

  await pressControls(app, 'Duplicate');

  expect(app.draft.staged.song).toEqual([1, 1]);
});

test('the Song editor says when the unit has no songs', async () => {
  const contents = { projects: { 1: oldFormArchive() }, sounds: {} };
  const app = await openScenesTab(
    await TestApp.connected({ model: 'ep1320', contents }),
  );

  await pressControls(app, 'Edit song');

  expect(screen.getByText(/the song stays in Padloft/)).toBeOnTheScreen();
});

describe('the notice of a committed song', () => {
  async function commitLongerSong() {
    const app = await openScenesTab(await appWithBeat());
    await pressControls(app, /^Position 1,/, 'Duplicate', 'Commit');
    return app;
  }

  test('leads to a bounce of the song', async () => {
    await pressControls(await commitLongerSong(), 'Bounce');

    expect(screen.getByLabelText('Scene or song, Song')).toBeOnTheScreen();
  });

  test('says that the song is in the app if the unit has no song mode', async () => {
    const contents = { projects: { 1: oldFormArchive() }, sounds: {} };
    const app = await TestApp.connected({ model: 'ep1320', contents });
    await app.stage(planAddAllScenes);
    await openScenesTab(app);

    await pressControls(app, /^Position 1,/, 'Duplicate', 'Commit');

    expect(screen.getByText('The song is saved in Padloft')).toBeOnTheScreen();
  });

  test('goes with the next edit', async () => {
    await pressControls(await commitLongerSong(), 'Duplicate');

    expect(screen.queryByText('The song is on the unit')).toBeNull();
  });
});

test('a unit’s project without sounds leads to Pads', async () => {
  const app = await openScenesTab(await TestApp.connected());

  await pressControls(app, /^Sounds, Start here/);

  expect(screen.getByRole('heading', { name: 'Pads' })).toBeOnTheScreen();
});

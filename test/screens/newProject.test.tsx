import { act, fireEvent, screen } from '@testing-library/react-native';
import { startNewProject } from '../../src/state/localProjects/thunks';
import { TestApp } from '../support/app/TestApp';
import { createContents } from '../support/audio/previewProject';
import { createSine } from '../support/audio/tones';
import { connectApp } from '../support/backups/apps';
import { buildPak, createReadableFile } from '../support/backups/files';
import { importBytes, startOfflineApp } from '../support/backups/library';
import { buildGrooveFile } from '../support/midiFiles';
import { padsWith, projectWith } from '../support/projects/builders';
import {
  openEditor,
  pressControls,
  pressKey,
} from '../support/screens/editorActions';
import { layOutAllViews } from '../support/screens/layOutAllViews';
import { flushApp, renderApp } from '../support/screens/renderApp';

async function openNewProject() {
  const app = await startOfflineApp();
  await importBytes(
    app,
    buildPak(
      {},
      {
        5: createSine(80, 0.01, { name: 'kick' }),
        6: createSine(200, 0.01, { name: 'snare' }),
      },
    ),
  );
  await app.run(startNewProject('Night bus', 'ep133'));
  return openEditor(app);
}

test.each(['Device', 'Scenes', 'Samples', 'Backups'])(
  'the empty %s tab offers Connect, Import and New Project',
  async tabName => {
    const app = await startOfflineApp();
    await renderApp(app);
    await pressControls(app, tabName);

    for (const name of [/^Connect$/, /^Import/, /^New Project/]) {
      expect(screen.getByLabelText(name)).toBeOnTheScreen();
    }
  },
);

test('New Project creates a named project for the chosen model', async () => {
  const app = await startOfflineApp();
  await renderApp(app);
  await pressControls(app, /^New Project/, 'EP-40');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Dub');
  await pressControls(app, 'Create');

  expect(app.record).toMatchObject({ name: 'Dub', model: 'ep40', home: null });
});

test('the Notes tab of an empty scene says where to write notes', async () => {
  await pressControls(await openNewProject(), 'Notes');
  layOutAllViews(360, 400);

  expect(screen.getByText(/^No notes yet/)).toBeOnTheScreen();
});

test('the Sounds screen fills a pad from a backup', async () => {
  const app = await openNewProject();
  await pressControls(app, 'Back', /^Sounds,/, /^Pad A7,/);
  layOutAllViews(360, 400);
  await pressControls(app, /^Use 006 snare/);

  expect(screen.getByLabelText('Pad A7, snare')).toBeOnTheScreen();
});

test('the Sounds screen clears a pad', async () => {
  const app = await openNewProject();
  await pressControls(app, 'Back', /^Sounds,/, /^Pad A7,/);
  layOutAllViews(360, 400);
  await pressControls(app, /^Use 006 snare/, 'Pad A7, snare', 'Clear this pad');

  expect(app.draft.staged.pads.A[0].slot).toBe(0);
});

test('the project chooser tells an empty project from one with only pads', async () => {
  const pads = padsWith({ A: { 1: { slot: 1 } } });
  const projects = { 1: projectWith({ pads }), 2: projectWith({}) };
  const app = await connectApp({ projects, sounds: {} });
  await renderApp(app);
  await pressControls(app, 'Scenes', /Choose project/i);

  expect(screen.getByLabelText('Project 1, Pads only')).toBeOnTheScreen();
  expect(screen.getByLabelText('Project 2, Empty')).toBeOnTheScreen();
});

test('the pad menu lists the pads with a sound first', async () => {
  const app = await TestApp.connected({ contents: createContents() });
  await openEditor(app);
  await pressControls(app, /^Active pad/);

  const [first, second, third] = screen.getAllByRole('menuitem');
  expect(first).toHaveAccessibleName(/^Pad A1,/);
  expect(second).toHaveAccessibleName(/^Pad A\./);
  expect(third).toHaveAccessibleName('Pad A7, no sound');
});

describe('Add a sound in a project on the unit', () => {
  async function pressAddSound() {
    const app = await TestApp.connected({ contents: createContents() });
    await openEditor(app);
    await pressControls(app, /^Pad A3,/, 'Add a sound to pad A3');
    return app;
  }

  test('opens the sound picker for that pad', async () => {
    await pressAddSound();

    expect(screen.getByText('Sound for pad A3')).toBeOnTheScreen();
  });

  test('returns to the editor on Back', async () => {
    const app = await pressAddSound();
    await pressControls(app, 'Close', 'Back');

    expect(screen.getByRole('heading', { name: /^Scene 1/ })).toBeOnTheScreen();
  });
});

test('a MIDI file is staged from the scene editor as one edit', async () => {
  const app = await openNewProject();
  app.services.documents.toPick = [
    createReadableFile(buildGrooveFile(), 'Groove.mid'),
  ];
  await pressControls(
    app,
    'More actions',
    'Import MIDI',
    'Choose a MIDI file',
    /^Bass,/,
    'Stage',
  );

  expect(app.draft.edits).toMatchObject([{ title: 'Imported 28 notes' }]);
});

test('the scene editor says why a MIDI file cannot be imported', async () => {
  const app = await openNewProject();
  app.services.documents.toPick = [
    createReadableFile(buildGrooveFile().subarray(0, 60), 'Groove.mid'),
  ];
  await pressControls(app, 'More actions', 'Import MIDI', 'Choose a MIDI file');

  expect(screen.getByText(/damaged or incomplete/)).toBeOnTheScreen();
});

test('a stored pattern offers New Project while no project is open', async () => {
  const app = await startOfflineApp();
  await importBytes(app, buildGrooveFile(), 'Groove.mid');
  await renderApp(app);
  await pressControls(app, 'Backups', /^Groove,/);

  expect(screen.getByLabelText('New Project')).toBeOnTheScreen();
});

test('leaving the Record screen stages the take', async () => {
  const app = await openNewProject();
  await pressControls(app, 'Record pads', 'Record');
  await pressKey(app, '7');
  await pressControls(app, 'Back');

  expect(app.draft.edits).toMatchObject([{ title: 'Recorded 1 note' }]);
});

describe('a unit’s project whose sounds were never fetched', () => {
  const NOTICE_TITLE = /pads are silent without the unit/;

  async function openScenes() {
    const app = await TestApp.connected({ contents: createContents() });
    await renderApp(app);
    await pressControls(app, 'Scenes');
    return app;
  }

  async function unplugUnit(app) {
    act(() => app.cable.unplug(app.sampler));
    await flushApp(app);
  }

  test('has no notice while the unit stays connected', async () => {
    await openScenes();
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  test('says that pads are silent once the unit is unplugged', async () => {
    await unplugUnit(await openScenes());
    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  test('has no silent pads after reconnecting and Keep sounds', async () => {
    const app = await openScenes();
    await unplugUnit(app);
    act(() => app.cable.plug(app.sampler));
    await flushApp(app);
    await pressControls(app, 'Keep sounds');
    await unplugUnit(app);
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { connect } from '../../src/state/connection/thunks';
import {
  assignLocalPadSound,
  startNewProject,
} from '../../src/state/localProjects/thunks';
import { chooseProject } from '../../src/state/projects/reading';
import { choiceOfHome } from '../../src/state/projects/slice';
import { timeNow } from '../../src/workflows/stamps';
import { connectPadsApp, KICK_ID } from '../logic/pads/scenario';
import { TestApp } from '../support/app/TestApp';
import { connectApp, createProjectUsingSlot } from '../support/backups/apps';
import { startOfflineApp } from '../support/backups/library';
import { noiseSound } from '../support/backups/sounds';
import { createPlayContents, listNoteOns } from '../support/play/playProject';
import { padsWith, projectWith } from '../support/projects/builders';
import { layOutPadBoard } from '../support/screens/layOutAllViews';
import { flushApp, renderApp } from '../support/screens/renderApp';

async function pressControl(app: TestApp, label: string | RegExp) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1)!);
  await flushApp(app);
  layOutPadBoard();
  await flushApp(app);
}

async function openPads(app: TestApp) {
  await renderApp(app);
  await pressControl(app, /^Pads/);
  return app;
}

async function chooseUnitProject(app: TestApp, number: number) {
  const choice = choiceOfHome({ ...app.record.home!, number });
  await act(() => app.run(chooseProject(choice)));
  await flushApp(app);
}

test('without a project, the pads are hidden from screen readers', async () => {
  await openPads(await startOfflineApp());
  expect(screen.getByText('Connect a device')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Pad A7/)).toBeNull();
});

test('Pad Detail shows the knobs of a Supertone pad', async () => {
  const app = await openPads(await connectPadsApp());
  await pressControl(app, /^Group B/);
  await pressControl(app, /^Pad B7/);
  await pressControl(app, 'Pad Detail');
  expect(screen.getByText('Unison')).toBeOnTheScreen();
});

test('Pad Detail says why a multi-sample has no trim handles', async () => {
  const regions = [{ 'sound.rootnote': 48 }, { 'sound.rootnote': 60 }];
  const sounds = {
    1: noiseSound(1, { settings: { 'sample.mode': 'multi', regions } }),
  };
  const projects = { 1: createProjectUsingSlot(1) };
  const app = await openPads(await connectApp({ projects, sounds }, 'ep40'));
  await pressControl(app, /^Pad A7/);
  await pressControl(app, 'Pad Detail');
  expect(screen.getByText(/^A multi-sample with 2 zones/)).toBeOnTheScreen();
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

test('a pad sounds when it is added to a multiple selection, and not when it is removed', async () => {
  const app = await openPads(await connectPadsApp());
  await pressControl(app, 'Select several');
  await pressControl(app, /^Pad A7/);
  await pressControl(app, /^Pad A7/);
  expect(listNoteOns(app.sampler).map(({ note }) => note)).toEqual([45]);
});

test('a tap does not download a long sound while the unit refuses notes', async () => {
  const sounds = { 1: noiseSound(1, { size: 300_000 }) };
  const projects = {
    1: projectWith({ pads: padsWith({ A: { 1: { slot: 1 } } }) }),
  };
  const app = await openPads(await connectApp({ projects, sounds }));
  await act(() => app.clock.run(app.context.link.readProject(1)));
  await pressControl(app, /^Pad A7/);
  expect(app.context.projectSounds.findStoredSound(app.record, 1)).toBeNull();
});

test('a pad whose sound is missing from the unit shows its slot', async () => {
  const projects = {
    1: projectWith({ pads: padsWith({ A: { 1: { slot: 7 } } }) }),
  };
  await openPads(await connectApp({ projects, sounds: {} }));
  expect(screen.getByLabelText('Pad A7, sound 7')).toBeEnabled();
});

describe('after Connect on Pads', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = new TestApp({ contents: createPlayContents() });
    await app.start();
    await openPads(app);
    await act(() => app.run(connect()));
    await flushApp(app);
  });

  test('only the shown project is read', () => {
    expect(app.context.drafts.views()).toHaveLength(1);
  });

  test('choosing another project closes the open sheet', async () => {
    await pressControl(app, /^Pad A7/);
    await pressControl(app, 'Copy');
    await chooseUnitProject(app, 2);
    expect(screen.queryByLabelText('Copy here')).toBeNull();
  });

  test('choosing another project clears the selection', async () => {
    await pressControl(app, /^Pad A7/);
    await chooseUnitProject(app, 2);
    expect(screen.getByLabelText(/^Pad A7/)).not.toBeSelected();
  });

  test('opening the chooser reads the other projects', async () => {
    await pressControl(app, /^Choose project/);
    expect(app.context.drafts.views()).toHaveLength(9);
  });
});

test('a kit takes a recording without a unit, converted to the rate of a unit', async () => {
  const app = await startOfflineApp();
  const sound = await app.clock.run(
    app.context.sounds.put(0, {
      ...noiseSound(1, { name: 'door' }),
      sampleRate: 48000,
    }),
  );
  await app.clock.run(
    app.context.recordings.saveRecord({
      id: 'take',
      sound,
      createdAt: timeNow(),
    }),
  );
  await renderApp(app);
  for (const label of ['Backups', 'New kit', 'Save', /^Pad A7/, /^Use door/]) {
    await pressControl(app, label);
  }
  const [{ pads, sounds }] = app.context.kits.listRecords();
  expect(sounds).toMatchObject([
    { slot: pads.A[0].slot, info: { name: 'door', sampleRate: 46875 } },
  ]);
});

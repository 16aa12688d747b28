import { act, fireEvent, screen } from '@testing-library/react-native';
import { statusChanged } from '../../src/state/connection/slice';
import {
  appWithBeat,
  BEAT,
  KICK,
  projectOnUnit,
  SNARE,
} from '../logic/commit/scenario';
import { TestApp } from '../support/app/TestApp';
import { archiveOf, liveArchive } from '../support/projects/builders';
import { flushApp } from '../support/screens/renderApp';
import {
  openEditor,
  pressControls,
  pressKey,
} from '../support/screens/editorActions';

/** Stages a higher pitch for the snare, while the unit changes its velocity. */
async function openConflict() {
  const app = await openEditor(await appWithBeat());
  fireEvent(screen.getByLabelText(/^Step 5,/), 'accessibilityAction', {
    nativeEvent: { actionName: 'select' },
  });
  await pressKey(app, 'ArrowUp', { alt: true });
  const A01 = { bars: 1, events: [KICK, { ...SNARE, velocity: 30 }] };
  app.sampler.setProject(
    1,
    archiveOf({ ...BEAT, patterns: { ...BEAT.patterns, A01 } }),
  );
  await pressControls(app, 'Commit', 'Compare');
  return app;
}

test('? lists the shortcuts of the bar, the frame and the tab', async () => {
  const app = await openEditor(await appWithBeat());
  await pressKey(app, '?', { shift: true });

  expect(screen.getByText('Redo')).toBeOnTheScreen();
  expect(screen.getByText('Previous or next scene')).toBeOnTheScreen();
  expect(screen.getByText('Next ratchet')).toBeOnTheScreen();
});

test('Make unique gives the scene its own pattern', async () => {
  const app = await openEditor(await appWithBeat());
  expect(screen.getByText('Also used in scene 2')).toBeOnTheScreen();
  await pressControls(app, 'Make unique');

  expect(screen.getByLabelText('Group A, 02')).toBeOnTheScreen();
});

test('Refresh is disabled while another unit is connected', async () => {
  const app = await openEditor(await appWithBeat());
  const { connection } = app.state;
  const unit = { ...connection.unit, serial: 'OTHER' };
  await act(() => app.run(statusChanged({ ...connection, unit })));
  await pressControls(app, 'More actions');

  expect(screen.getByLabelText(/^Refresh,/)).toBeDisabled();
});

test('one edit can be dropped from the review list', async () => {
  const app = await openEditor(await appWithBeat());
  for (const key of ['Enter', 'ArrowRight', 'Enter']) {
    await pressKey(app, key);
  }
  await pressControls(app, '2 staged edits, review', /^Drop: .* step 1$/);

  expect(app.draft.edits).toMatchObject([{ detail: 'A01 · A1 step 2' }]);
});

test('a tempo out of range is refused beside its field', async () => {
  const app = await openEditor(await appWithBeat());
  await pressKey(app, 'T', { shift: true });
  fireEvent.changeText(screen.getByLabelText('Tempo'), '400');
  await pressControls(app, 'Apply');

  expect(
    screen.getByText('Enter a tempo from 40 to 399 BPM.'),
  ).toBeOnTheScreen();
  expect(app.draft.edits).toEqual([]);
});

test('Commit asks before it stops a unit that is playing', async () => {
  const app = await openEditor(await appWithBeat());
  await pressKey(app, 'Enter');

  act(() => {
    app.sampler.setClock(120);
    app.sampler.play();
  });
  await flushApp(app);
  await pressControls(app, 'Commit', 'Keep playing');

  expect(app.sampler.isPlaying).toBe(true);
  expect(app.draft.edits).toHaveLength(1);
});

test('the first note in a project with live loops waits for consent', async () => {
  const contents = { projects: { 1: liveArchive() }, sounds: {} };
  const app = await openEditor(
    await TestApp.connected({ model: 'ep40', contents }),
  );
  await pressKey(app, 'Enter');
  expect(app.draft.edits).toEqual([]);
  await pressControls(app, 'Make the edit');

  expect(app.draft.edits).toHaveLength(1);
});

test('Keep mine writes the staged side of a conflict', async () => {
  const app = await openConflict();
  await pressControls(app, 'Keep mine', 'Close', 'Retry');

  expect(projectOnUnit(app).patterns.A01?.events).toEqual([
    KICK,
    { ...SNARE, pitch: 61 },
  ]);
});

test('Keep the unit’s drops the staged side of a conflict', async () => {
  const app = await openConflict();
  await pressControls(app, 'Keep the unit’s');

  expect(app.draft.staged.patterns.A01?.events).toEqual([
    KICK,
    { ...SNARE, velocity: 30 },
  ]);
  expect(app.record.notWritten).toBeNull();
});

test('a take under a staged Double is named, and Keep both keeps it', async () => {
  const app = await openEditor(await TestApp.connected());
  await pressKey(app, 'Enter');
  await pressControls(app, 'Commit', '2 bars', 'Double', 'Close');
  app.sampler.record('A', 1, [{ tick: 200, pad: 3 }]);
  await pressControls(app, 'Commit', 'Compare');
  expect(screen.getByText('The unit has 1 new note in A01')).toBeOnTheScreen();

  await pressControls(app, 'Keep both', 'Close', 'Commit');

  const ticks = app.sampler.storedNotes(1, 'A', 1).map(({ tick }) => tick);
  expect(ticks).toEqual([0, 200, 768, 968]);
});

test('a failed Commit offers Retry only after the restart that it needs', async () => {
  const app = await openEditor(await appWithBeat());
  await pressKey(app, 'Enter');
  act(() => app.sampler.failFirmware());
  await pressControls(app, 'Commit');
  expect(screen.getByText(/not written/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Retry')).toBeNull();

  await act(() => app.reconnect());
  await pressControls(app, 'Retry');

  expect(app.draft.edits).toEqual([]);
});

test('a Commit that the cable cut stops asking for the unit once it is back', async () => {
  const app = await openEditor(await appWithBeat());
  await pressKey(app, 'Enter');
  app.sampler.faults.cutAtRequest('writePage', 2);
  await pressControls(app, 'Commit');

  await act(() => app.reconnect());

  expect(screen.getByText('The unit is ready for them now.')).toBeOnTheScreen();
});

test('Earlier versions brings back what a commit replaced', async () => {
  const app = await openEditor(await appWithBeat());
  await pressKey(app, 'Enter');
  await pressControls(
    app,
    'Commit',
    'More actions',
    'Earlier versions',
    /1 difference from now$/,
    'Bring back',
  );

  expect(projectOnUnit(app).patterns.A01).toEqual(BEAT.patterns.A01);
});

test('Discard can be undone from its toast', async () => {
  const app = await openEditor(await appWithBeat());
  await pressKey(app, 'Enter');
  await pressControls(app, 'Discard', 'Undo');

  expect(app.draft.edits).toHaveLength(1);
});

test('Refresh shows a take from the unit beneath the staged edits', async () => {
  const app = await openEditor(await appWithBeat());
  await pressKey(app, 'Enter');
  app.sampler.record('A', 1, [{ tick: 288, pad: SNARE.pad }]);
  await pressControls(app, 'More actions', /^Refresh/);

  const snareTicks = app.draft.staged.patterns
    .A01!.events.filter(event => event.pad === SNARE.pad)
    .map(event => event.tick);
  expect(snareTicks).toEqual([0, SNARE.tick, 288]);
  expect(app.draft.edits).toHaveLength(1);
});

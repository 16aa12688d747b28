import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { connectEditorApp } from '../logic/sampleEditor/scenario';
import type { TestApp } from '../support/app/TestApp';
import { layOutPadBoard } from '../support/screens/layOutAllViews';
import { flushApp, renderApp } from '../support/screens/renderApp';

const RENDER_TIMEOUT_MS = 20_000;

async function pressControls(app: TestApp, ...labels: (string | RegExp)[]) {
  for (const label of labels) {
    fireEvent.press(screen.getAllByLabelText(label).at(-1)!);
    await flushApp(app);
    layOutPadBoard();
  }
}

/** The audio engine runs on real timers. */
function waitUntilRendered() {
  return waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled(), {
    timeout: RENDER_TIMEOUT_MS,
  });
}

async function openFromPadDetail() {
  const app = await connectEditorApp('ep1320');
  await renderApp(app);
  await pressControls(
    app,
    /^Pads/,
    /^Pad A7/,
    'Pad Detail',
    'Open in Sample Editor',
  );
  await waitUntilRendered();
  return app;
}

test('the resulting size follows a repitch and its Undo', async () => {
  const app = await openFromPadDetail();
  await pressControls(app, 'Increase Repitch');
  expect(screen.getByLabelText('Resulting size')).toHaveTextContent(
    /^2 kB was 4 kB/,
  );
  await pressControls(app, 'Undo edit');
  expect(screen.getByLabelText('Resulting size')).toHaveTextContent(/^4 kB/);
  await waitUntilRendered();
});

test('a sound is converted to a multi-sample on an EP-1320', async () => {
  const app = await openFromPadDetail();
  await pressControls(app, 'Multi-sample', /^Convert this sound/);
  expect(screen.getByText('Zones · 1 of 8')).toBeOnTheScreen();
});

/** Resolves once the editor offers `nextLabel`. */
async function saveChop(saveLabels: string[], nextLabel: string) {
  const app = await openFromPadDetail();
  await pressControls(app, 'Chop', 'Chop to pads', ...saveLabels);
  await waitForControl(app, nextLabel);
  return app;
}

function waitForControl(app: TestApp, label: string) {
  return waitFor(
    async () => {
      await app.settle();
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    },
    { timeout: RENDER_TIMEOUT_MS },
  );
}

test('a chop that is saved as a kit leads to that kit', async () => {
  const app = await saveChop(['New kit', 'Save kit'], 'Open kit');
  await pressControls(app, 'Open kit');
  const [{ name }] = app.context.kits.listRecords();
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('an undone chop no longer offers Play chords', async () => {
  const app = await saveChop(['Write 8 pads'], 'Play chords');
  await pressControls(app, 'Undo');
  await waitForControl(app, 'Chop to pads');
  expect(screen.queryByLabelText('Play chords')).toBeNull();
});

describe('a chop over a pad that has notes at another root', () => {
  const FIRST_PAD = { group: 'A', pad: 10 } as const;
  const SLICE_ROOT = 61;

  async function chopOverRecordedHit() {
    const app = await openFromPadDetail();
    app.sampler.record('A', 1, [{ pad: FIRST_PAD.pad, tick: 0 }]);
    await pressControls(app, 'Increase Root note');
    await waitUntilRendered();
    await pressControls(app, 'Chop', 'Chop to pads', 'Write 8 pads');
    await waitForControl(app, 'Play chords');
    return app.sampler;
  }

  test('gives the pad the root of its slice', async () => {
    const sampler = await chopOverRecordedHit();
    expect(sampler.pad(1, FIRST_PAD).root).toBe(SLICE_ROOT);
  });

  test('keeps a recorded hit at the new root', async () => {
    const sampler = await chopOverRecordedHit();
    expect(sampler.storedNotes(1, 'A', 1)).toMatchObject([
      { pitch: SLICE_ROOT },
    ]);
  });
});

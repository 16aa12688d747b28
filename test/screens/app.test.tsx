import { act, screen } from '@testing-library/react-native';
import { editorMoved } from '../../src/state/editor';
import { TestApp } from '../support/app/TestApp';
import { createContents } from '../support/audio/previewProject';
import {
  openEditor,
  pressControls,
  pressKey,
} from '../support/screens/editorActions';
import { renderApp } from '../support/screens/renderApp';

test('the header names the connected unit', async () => {
  await renderApp(await TestApp.connected({ model: 'ep40' }));

  expect(screen.getByLabelText('EP-40 connected')).toBeOnTheScreen();
});

describe('a screen that throws', () => {
  const ERROR_TITLE = 'This screen could not be shown';

  /** Stages one note, then gives the editor a group that does not exist. */
  async function crashEditor() {
    const app = await TestApp.connected({ contents: createContents() });
    await openEditor(app);
    await pressKey(app, 'ArrowRight');
    await pressKey(app, 'Enter');
    await act(async () =>
      app.running.store.dispatch(editorMoved({ group: 'Z' })),
    );
    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
    return app;
  }

  // React logs every error that a boundary catches.
  let errorLog: jest.SpyInstance;
  beforeEach(() => {
    errorLog = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => errorLog.mockRestore());

  test('leads back to a screen that commits the staged edit', async () => {
    const app = await crashEditor();

    await pressControls(app, 'Go back', 'Commit');

    expect(app.sampler.storedNotes(1, 'A', 1)).toContainEqual(
      expect.objectContaining({ tick: 24 }),
    );
  });

  test('returns with its staged edit once the cause has gone', async () => {
    const app = await crashEditor();
    await act(async () =>
      app.running.store.dispatch(editorMoved({ group: 'A' })),
    );

    await pressControls(app, 'Try again');

    expect(screen.getByLabelText('1 staged edit, review')).toBeOnTheScreen();
  });
});

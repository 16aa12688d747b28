import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { writeWav } from '../../src/formats/wav/writeWav';
import { AppRoot } from '../../src/screens/app/AppRoot';
import { RestoreSourceSheet } from '../../src/screens/restore/RestoreSourceSheet';
import { showFailure } from '../../src/state/toast';
import { AppError } from '../../src/types/errors';
import type { TestApp } from '../support/app/TestApp';
import { createSine } from '../support/audio/tones';
import {
  connectApp,
  continueLatestRestore,
  interruptAfterAudio,
  interruptAtStep,
  OTHER_UNIT,
  runRestore,
  storeSource,
} from '../support/backups/apps';
import { createReadableFile } from '../support/backups/files';
import { startOfflineApp } from '../support/backups/library';
import { pressControls } from '../support/screens/editorActions';
import { flushApp, renderApp } from '../support/screens/renderApp';

test('a failed restore is reported only in its open sheet', async () => {
  const app = await connectApp(OTHER_UNIT);
  render(
    <AppRoot app={app.running}>
      <RestoreSourceSheet
        source={await storeSource(app)}
        selection={{ kind: 'project', from: 1 }}
        onClose={jest.fn()}
      />
    </AppRoot>,
  );
  await flushApp(app);
  interruptAtStep(app, 'Sound 2 of 3', () => app.cable.unplug(app.sampler));

  await pressControls(app, 'Restore');

  expect(screen.getAllByText('Restore not finished')).not.toHaveLength(0);
  expect(app.state.toast.shown).toBeNull();
});

test('a failed upload is reported only in its open sheet', async () => {
  const app = await connectApp();
  await renderApp(app);
  app.services.documents.toPick = [
    createReadableFile(writeWav(createSine(220, 0.1)), 'tone.wav'),
  ];
  await pressControls(app, 'Samples', 'Upload');
  interruptAfterAudio(app, 2, () => app.cable.unplug(app.sampler));

  await pressControls(app, 'Upload 1 sound');

  expect(screen.getByText('Not finished')).toBeOnTheScreen();
  expect(app.state.toast.shown).toBeNull();
});

test('a take that cannot be stored is reported only in its open sheet', async () => {
  const app = await startOfflineApp();
  await renderApp(app);
  await pressControls(app, 'Samples', 'Record');
  app.storage.setDiskFull(true);

  fireEvent.press(screen.getByLabelText('Start recording'));
  await act(() => app.clock.advance(2000));
  await flushApp(app);

  expect(screen.getAllByText(/phone or computer/)).toHaveLength(1);
  expect(app.state.toast.shown).toBeNull();
});

describe('when a restore fails again on Resume', () => {
  let app: TestApp;
  const getFailure = () => app.state.restores.summaries[0].failure!;

  /** Jest computes no layout. */
  function setNoticeTop(top: number) {
    jest
      .spyOn(View.prototype, 'measureInWindow')
      .mockImplementation(callback => callback(16, top, 358, 160));
  }

  beforeEach(async () => {
    app = await connectApp(OTHER_UNIT);
    interruptAtStep(app, 'Sound 2 of 3', job =>
      app.context.jobs.cancel(job.id),
    );
    await runRestore(app, await storeSource(app), { kind: 'project', from: 1 });
    await renderApp(app);
    setNoticeTop(64);
    app.sampler.faults.refuse('writePage');
  });

  test('only the notice reports it', async () => {
    await pressControls(app, 'Resume');

    expect(screen.getByText('Restore not finished')).toBeOnTheScreen();
    expect(
      screen.getAllByText(getFailure().message, { exact: false }),
    ).toHaveLength(1);
  });

  test('a toast reports it if the notice is scrolled out of view', async () => {
    setNoticeTop(-200);

    await pressControls(app, 'Resume');

    expect(app.state.toast.shown?.message).toBe(getFailure().message);
  });

  test('a toast reports it on a tab without the notice', async () => {
    await pressControls(app, 'Play');

    await act(() => continueLatestRestore(app, 'apply'));

    expect(app.state.toast.shown?.message).toBe(getFailure().message);
  });

  test('another action that fails with the same message keeps its toast', async () => {
    await pressControls(app, 'Resume');
    const { code, message } = getFailure();

    act(() =>
      app.running.store.dispatch(showFailure(new AppError(code, message))),
    );

    expect(app.state.toast.shown?.message).toBe(message);
  });
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { writeWav } from '../../src/formats/wav/writeWav';
import { AppRoot } from '../../src/screens/app/AppRoot';
import { RestoreSourceSheet } from '../../src/screens/restore/RestoreSourceSheet';
import { createSine } from '../support/audio/tones';
import {
  connectApp,
  interruptAfterAudio,
  interruptAtStep,
  OTHER_UNIT,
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

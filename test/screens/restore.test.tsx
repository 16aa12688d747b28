import { fireEvent, render, screen } from '@testing-library/react-native';
import { UNKNOWN_SKU } from '../../dev/sampler/profile';
import { RestoreSourceSheet } from '../../src/screens/restore/RestoreSourceSheet';
import { AppRoot } from '../../src/screens/app/AppRoot';
import { disconnect } from '../../src/state/connection/thunks';
import { TestApp } from '../support/app/TestApp';
import {
  connectApp,
  interruptAtStep,
  OTHER_UNIT,
  runRestore,
  storeSource,
} from '../support/backups/apps';
import { BEAT_PAK } from '../support/backups/beatPak';
import { importBytes } from '../support/backups/library';
import { pressButton } from '../support/screens/editorActions';
import { flushApp, renderApp } from '../support/screens/renderApp';

const PROJECT = { kind: 'project', from: 1 } as const;

test('the Device screen starts a backup and then shows its age', async () => {
  const app = await connectApp();
  await renderApp(app);
  await pressButton(app, 'Back up everything, No backup yet');
  fireEvent.press(screen.getByLabelText('Back up everything'));
  await flushApp(app);
  expect(screen.getByText(/^Last backup .* ago$/)).toBeOnTheScreen();
});

test('the Back up sheet saves an unknown model to a file', async () => {
  const app = await TestApp.connected({ sku: UNKNOWN_SKU });
  await renderApp(app);
  await pressButton(app, 'Back up everything, To a file');
  await pressButton(app, 'Back up to a file');
  expect(app.context.services.documents.shared).toMatchObject([
    { name: 'EP-999 backup.pak' },
  ]);
});

test('the restore sheet shows the plan, then runs it', async () => {
  const app = await connectApp(OTHER_UNIT);
  const onClose = jest.fn();
  render(
    <AppRoot app={app.running}>
      <RestoreSourceSheet
        source={await storeSource(app)}
        selection={PROJECT}
        onClose={onClose}
      />
    </AppRoot>,
  );
  await flushApp(app);
  expect(
    screen.getByText('Project 1 on the sampler is replaced.'),
  ).toBeOnTheScreen();
  await pressButton(app, 'Restore');
  expect(app.state.restores.summaries).toMatchObject([
    { subject: 'project 1', status: 'finished' },
  ]);
  expect(onClose).toHaveBeenCalled();
});

test('Recent restores undoes a restore', async () => {
  const app = await connectApp(OTHER_UNIT);
  await runRestore(app, await storeSource(app), PROJECT);
  await app.settle();
  await app.reload();
  await renderApp(app);
  await pressButton(app, /^Recent restores/);
  await pressButton(app, 'Undo');
  expect(app.sampler.soundSlots()).toEqual([100, 200]);
});

test('Backups offers to connect the unit of an unfinished restore', async () => {
  const app = await connectApp(OTHER_UNIT);
  await importBytes(app, BEAT_PAK);
  interruptAtStep(app, 'Sound 2 of 3', job => app.context.jobs.cancel(job.id));
  await runRestore(app, await storeSource(app), PROJECT);
  await app.run(disconnect());
  await renderApp(app);
  fireEvent.press(screen.getByRole('tab', { name: 'Backups' }));
  await flushApp(app);
  await pressButton(app, 'Connect');
  expect(screen.getByRole('button', { name: 'Resume' })).toBeEnabled();
});

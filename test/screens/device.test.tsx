import { act, fireEvent, screen } from '@testing-library/react-native';
import { UNKNOWN_SKU } from '../../dev/sampler/profile';
import { AppError } from '../../src/types/errors';
import { TestApp } from '../support/app/TestApp';
import { fakeUnit } from '../support/fakeUnit';
import { flushApp, renderApp } from '../support/screens/renderApp';

async function pressButton(app: TestApp, name: string | RegExp) {
  fireEvent.press(screen.getByLabelText(name));
  await flushApp(app);
}

async function renderAndConnect(app: TestApp) {
  await app.start();
  await renderApp(app);
  await pressButton(app, 'Connect');
}

test('shows the firmware and free memory of the connected unit', async () => {
  await renderAndConnect(new TestApp({ freeBytes: 18_400_000 }));

  expect(screen.getByText('OS 2.5.1 · USB audio')).toBeOnTheScreen();
  expect(screen.getByText('18.4 MB free of 62.9 MB')).toBeOnTheScreen();
});

test('gives cabling advice when no unit is plugged in', async () => {
  const app = new TestApp();
  app.cable.unplug(app.sampler);
  await renderAndConnect(app);

  expect(screen.getByText('No sampler found')).toBeOnTheScreen();
  expect(screen.getByText(/certified USB camera adapter/)).toBeOnTheScreen();
});

test('Pads says that Connect found no unit', async () => {
  const app = new TestApp();
  app.cable.unplug(app.sampler);
  await renderAndConnect(app);
  await pressButton(app, /^Pads/);

  expect(screen.getByText(/^No sampler found\. Padloft/)).toBeOnTheScreen();
});

test('explains a refused MIDI permission', async () => {
  const app = new TestApp();
  app.cable.list = () => Promise.reject(new AppError('midiDenied', 'Denied'));
  await renderAndConnect(app);

  expect(screen.getByText('Allow MIDI devices')).toBeOnTheScreen();
});

test('connects to the chosen one of two units', async () => {
  const app = new TestApp();
  fakeUnit({ clock: app.clock, cable: app.cable, model: 'ep40' });
  await renderAndConnect(app);
  await pressButton(app, /^EP-40, FAKE0040/);

  expect(screen.getByLabelText('EP-40 connected')).toBeOnTheScreen();
});

test('marks an unknown model as read-only', async () => {
  await renderApp(await TestApp.connected({ sku: UNKNOWN_SKU }));

  expect(screen.getByText('Read-only')).toBeOnTheScreen();
});

test('Restarted reconnects after a firmware fault', async () => {
  const app = await TestApp.connected();
  app.sampler.failFirmware();
  await renderApp(app);
  expect(screen.getByText('Switch the EP-133 off and on')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Restarted'));
  act(() => app.sampler.restart());
  await flushApp(app);
  expect(screen.getByLabelText('EP-133 connected')).toBeOnTheScreen();
});

test('replaces the clock instructions with the tempo once clock arrives', async () => {
  const app = await TestApp.connected();
  await renderApp(app);
  expect(screen.getByText(/type 102/)).toBeOnTheScreen();

  app.sampler.setClock(93.5);
  await flushApp(app);
  expect(screen.getByText('93.5 BPM')).toBeOnTheScreen();
});

test('remembers that the notice about refused persistence was dismissed', async () => {
  const app = await TestApp.connected();
  app.services.files.keepForever = async () => false;
  await renderApp(app);
  await pressButton(app, 'Dismiss');

  expect(screen.queryByText('Keep a copy of what matters')).toBeNull();
  expect(await app.context.settings.load()).toMatchObject({
    storageNoticeDismissed: true,
  });
});

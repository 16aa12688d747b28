import { act, fireEvent, screen } from '@testing-library/react-native';
import { TestApp } from '../support/app/TestApp';
import { createContents } from '../support/audio/previewProject';
import { flushApp, renderApp } from '../support/screens/renderApp';

async function pressButton(app: TestApp, name: string) {
  fireEvent.press(screen.getByLabelText(name));
  await act(() => app.clock.advance(500));
}

async function renderRunningPreview(
  unrendered: TestApp['services']['audioEngine']['unrendered'] = [],
) {
  const app = await TestApp.connected({ contents: createContents() });
  app.services.audioEngine.unrendered = unrendered;
  await renderApp(app);
  fireEvent.press(screen.getByRole('tab', { name: 'Scenes' }));
  await flushApp(app);
  await pressButton(app, 'Preview');
  return app;
}

test('offers the sound check only until it has been answered', async () => {
  const app = await renderRunningPreview();
  await pressButton(app, 'Yes');
  await pressButton(app, 'Stop Preview');
  await pressButton(app, 'Preview');

  expect(screen.getByText(/^A on the unit/)).toBeOnTheScreen();
  expect(screen.queryByText('Does it sound right?')).toBeNull();
});

test('labels a Supertone pad that plays on a plain tone', async () => {
  await renderRunningPreview([
    { group: 'B', pad: 1, slot: 1002, cause: 'supertone' },
  ]);

  expect(
    screen.getByText('A plain tone stands in for Supertone on B7'),
  ).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { TestApp } from '../support/app/TestApp';
import { createPlayContents, listNoteOns } from '../support/play/playProject';
import { layOutAllViews } from '../support/screens/layOutAllViews';
import { flushApp, renderApp } from '../support/screens/renderApp';

test('a key activated by a screen reader plays the saved custom chord', async () => {
  const app = await TestApp.connected({ contents: createPlayContents() });
  await renderApp(app);
  fireEvent.press(screen.getByRole('tab', { name: 'Play' }));
  await flushApp(app);
  layOutAllViews(280, 300);

  for (const label of ['Custom chords', '11 semitones', 'Save']) {
    fireEvent.press(screen.getByLabelText(label));
    await act(() => app.clock.advance(100));
  }
  fireEvent(screen.getByLabelText('Key D4'), 'accessibilityAction');
  await act(() => app.clock.advance(1000));

  expect(screen.getByText('D maj 7')).toBeOnTheScreen();
  expect(listNoteOns(app.sampler).map(({ note }) => note)).toEqual([
    62, 66, 69, 73,
  ]);
  expect(app.sampler.hangingNotes).toEqual([]);
});

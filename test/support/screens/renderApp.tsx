import { act, render } from '@testing-library/react-native';
import { AppRoot } from '../../../src/screens/app/AppRoot';
import type { TestApp } from '../app/TestApp';

const NAVIGATION_DELAY_MS = 50;

/** Renders every screen of a started `TestApp`, and lets its pending work finish. */
export async function renderApp(app: TestApp) {
  render(<AppRoot app={app.running} />);
  await flushApp(app);
}

/** Advances the app's virtual clock, and runs the real timers that navigation has set. */
export async function flushApp(app: TestApp) {
  await act(() => app.settle());
  await act(
    () =>
      new Promise<void>(resolve => setTimeout(resolve, NAVIGATION_DELAY_MS)),
  );
}

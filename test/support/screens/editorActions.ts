import { act, fireEvent, screen } from '@testing-library/react-native';
import type { KeyPress } from '../../../src/services/Host';
import type { TestApp } from '../app/TestApp';
import { layOutAllViews } from './layOutAllViews';
import { flushApp, renderApp } from './renderApp';

export async function pressControls(
  app: TestApp,
  ...names: (string | RegExp)[]
) {
  for (const name of names) {
    fireEvent.press(screen.getByLabelText(name));
    await flushApp(app);
  }
}

export async function pressByRole(
  app: TestApp,
  role: string,
  name: string | RegExp,
) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushApp(app);
}

export function pressButton(app: TestApp, name: string | RegExp) {
  return pressByRole(app, 'button', name);
}

export async function pressKey(
  app: TestApp,
  key: string,
  modifiers: Partial<KeyPress> = {},
) {
  await act(async () => app.services.host.press(key, modifiers));
}

export async function openEditor(app: TestApp) {
  await renderApp(app);
  await pressControls(app, 'Scenes');
  layOutAllViews(360, 400);
  await pressControls(app, /^Scene 1,/);
  return app;
}

import { screen } from '@testing-library/react-native';
import { appWithBeat, KICK, SNARE } from '../logic/commit/scenario';
import type { TestApp } from '../support/app/TestApp';
import { faderPoint } from '../support/projects/builders';
import {
  openEditor,
  pressControls,
  pressKey,
} from '../support/screens/editorActions';
import { layOutAllViews } from '../support/screens/layOutAllViews';
import { flushApp } from '../support/screens/renderApp';

async function openTab(name: string) {
  const app = await openEditor(await appWithBeat());
  await pressControls(app, name);
  layOutAllViews(360, 400);
  await flushApp(app);
  return app;
}

/** A key may be prefixed with `Mod+`. */
async function pressKeys(app: TestApp, ...keys: string[]) {
  for (const key of keys) {
    await pressKey(app, key.replace('Mod+', ''), {
      command: key.startsWith('Mod+'),
    });
  }
  await flushApp(app);
}

function getStagedEvents(app: TestApp) {
  return app.draft.staged.patterns.A01!.events;
}

test('Notes lists the pads of every group', async () => {
  await openTab('Notes');
  expect(screen.getByText('A. sound 1')).toBeOnTheScreen();
  expect(screen.getByText('B. sound 400')).toBeOnTheScreen();
});

test('Pitch edits a note from the keyboard', async () => {
  const app = await openTab('Pitch');
  await pressKeys(app, 'n', 'ArrowUp', 'ArrowRight', '.', '[');
  expect(getStagedEvents(app)).toEqual([
    KICK,
    { ...SNARE, pitch: 61, tick: 120, length: 48, velocity: 92 },
  ]);
});

test('Pitch pastes at the cursor', async () => {
  const app = await openTab('Pitch');
  await pressKeys(
    app,
    'n',
    'Mod+c',
    'Escape',
    'ArrowRight',
    'ArrowRight',
    'Mod+v',
  );
  expect(getStagedEvents(app)).toEqual([KICK, SNARE, { ...SNARE, tick: 144 }]);
});

test('Fader lowers one step from the keyboard', async () => {
  const app = await openTab('Fader');
  await pressKeys(app, 'ArrowRight', 'ArrowRight', 'ArrowDown');
  expect(getStagedEvents(app)).toEqual([
    KICK,
    faderPoint({ tick: 24, value: 119 * 256 }),
    faderPoint({ tick: 48, value: 32767 }),
    SNARE,
  ]);
});

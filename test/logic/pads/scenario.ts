import type { PadOperation } from '../../../src/music/padEdits/padOperation';
import type { Pad } from '../../../src/music/project';
import { changeUnitPads } from '../../../src/state/pads/changeUnitPads';
import { answerStopPrompt } from '../../../src/state/pads/stopPrompt';
import type { PadId } from '../../../src/types/ids';
import type { TestApp } from '../../support/app/TestApp';
import { connectApp } from '../../support/backups/apps';
import { noiseSound } from '../../support/backups/sounds';
import {
  note,
  padsWith,
  projectWith,
  scene,
} from '../../support/projects/builders';

export const KICK_ID = { group: 'A', pad: 1 } as const;
export const SNARE_ID = { group: 'A', pad: 2 } as const;
export const SUPERTONE_ID = { group: 'B', pad: 1 } as const;
export const EMPTY_ID = { group: 'C', pad: 5 } as const;

const PROJECT = projectWith({
  pads: padsWith({
    A: {
      1: { slot: 1, volume: 80, pitch: -1.37, trimLength: 40 },
      2: { slot: 2, timeMode: 'tempo', trimLength: 40 },
    },
    B: { 1: { slot: 1002, knobs: [10, 20] } },
  }),
  patterns: {
    A01: { bars: 1, events: [note({ pad: 1 }), note({ tick: 96, pad: 2 })] },
  },
  scenes: [scene()],
  song: [1],
});

export function connectPadsApp() {
  return connectApp(
    {
      projects: { 1: PROJECT },
      sounds: {
        1: noiseSound(1, { name: 'kick' }),
        2: noiseSound(2, { name: 'snare' }),
      },
    },
    'ep40',
  );
}

export function runOperation(app: TestApp, operation: PadOperation) {
  return app.run(changeUnitPads(app.record.home!, operation));
}

export function saveSettings(
  app: TestApp,
  pads: PadId[],
  changes: Partial<Pad>,
) {
  return runOperation(app, {
    kind: 'settings',
    updates: pads.map(pad => ({ pad, changes })),
  });
}

export function answerStopPrompts(app: TestApp, isConfirmed: boolean) {
  const { store } = app.running;
  store.subscribe(
    () =>
      app.state.stopPrompt.reason &&
      store.dispatch(answerStopPrompt(isConfirmed)),
  );
}

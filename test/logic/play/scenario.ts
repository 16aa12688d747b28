import type { InstrumentSettings } from '../../../src/workflows/play/Instrument';
import { TestApp } from '../../support/app/TestApp';
import {
  createPlayContents,
  PLAY_CHANNEL,
} from '../../support/play/playProject';

export const MAJOR = [0, 4, 7];

export function createKey(root: number, inversion = 0) {
  return { root, inversion, velocity: 100 };
}

/** An active instrument that plays major chords on a connected sampler. */
export async function startInstrument(
  settings: Partial<InstrumentSettings> = {},
) {
  const app = await TestApp.connected({ contents: createPlayContents() });
  const { instrument, link } = app.context;
  instrument.activate();
  instrument.updateSettings({
    intervals: MAJOR,
    channel: PLAY_CHANNEL,
    ...settings,
  });
  return { app, instrument, link, clock: app.clock, sampler: app.sampler };
}

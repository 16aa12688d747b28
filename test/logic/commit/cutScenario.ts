import type { CutWriteResult } from '../../../dev/sampler/Faults';
import type { TestApp } from '../../support/app/TestApp';
import { LARGE_READ_PAGE_SIZE } from '../../support/fakeUnit';
import { note } from '../../support/projects/builders';
import {
  add,
  addToSong,
  appWithBeat,
  doubleBass,
  move,
  SNARE,
} from './scenario';

const HAT = note({ tick: 24, pad: 4 });
/** Each would give a different result if it were applied twice. */
const EDITS = [
  add(HAT),
  move(HAT, 72),
  move(SNARE, 120),
  addToSong(2),
  addToSong(1),
  doubleBass,
];

export const EDIT_COUNT = EDITS.length;
export const TAKE = { tick: 301, pad: 5, velocity: 77 };
export const SETTLED = {
  crashes: [],
  edits: [],
  notWritten: null,
  pending: null,
};

export async function createEditedApp() {
  // Every cut between two pages of one read leaves the same state.
  const app = await appWithBeat({ readPageSize: LARGE_READ_PAGE_SIZE });
  for (const edit of EDITS) {
    await app.stage(edit);
  }
  app.sampler.resetCounters();
  return app;
}

export async function cutCommit(
  messageNumber: number,
  cutResult: CutWriteResult,
) {
  const app = await createEditedApp();
  app.sampler.faults.cutWriteLeaves = cutResult;
  app.sampler.faults.cutAtMessage(messageNumber);
  await app.commit();
  expect(app.cable.isPlugged(app.sampler)).toBe(false);
  return app;
}

/** Returns the state to compare with `SETTLED`. */
export async function retryCommit(app: TestApp) {
  await app.reconnect();
  if (app.record.notWritten) {
    await app.commit();
  }
  const { notWritten, pending } = app.record;
  return {
    crashes: app.sampler.crashes,
    edits: app.draft.edits,
    notWritten,
    pending,
  };
}

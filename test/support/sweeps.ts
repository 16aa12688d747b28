import { str as getTextCrc } from 'crc-32';
import fc from 'fast-check';

/** Set by `npm run test:exhaustive`. Otherwise each sweep runs a seeded sample of its cases. */
export const IS_EXHAUSTIVE = Boolean(process.env.EXHAUSTIVE);

export const SWEEP_TIMEOUT_MS = IS_EXHAUSTIVE ? 1_800_000 : 120_000;

/** Differs between sweeps, and changes with `PROPERTY_SEED`. */
export function getSeed(sweepName: string) {
  return getTextCrc(sweepName, fc.readConfigureGlobal().seed);
}

/** The app logs any error that is not an `AppError`, and shows only "Something went wrong". */
export function failOnConsoleErrors() {
  let consoleError: jest.SpyInstance;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error');
  });
  afterEach(() => {
    const { calls } = consoleError.mock;
    consoleError.mockRestore();
    expect(calls).toEqual([]);
  });
}

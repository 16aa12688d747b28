import { test as base, expect } from '@playwright/test';
import { MidiBridge } from './MidiBridge';
import { skipBackupOffer } from './skipBackupOffer';

const SERVICE_WORKER_WARNING =
  'Service Worker registration blocked by Playwright';

interface Fixtures {
  /** `test.use({ skipsBackupOffer: false })` leaves the offer of a first backup for the test to answer. */
  skipsBackupOffer: boolean;
  /** Starts with nothing plugged in. The test fails if one of its samplers crashes. */
  bridge: MidiBridge;
  /** Uncaught errors, console errors and warnings. The test fails unless it ends empty. */
  consoleErrors: string[];
}

export const test = base.extend<Fixtures>({
  skipsBackupOffer: [true, { option: true }],
  bridge: async ({ context, skipsBackupOffer }, runTest) => {
    if (skipsBackupOffer) {
      await skipBackupOffer(context);
    }
    const bridge = await MidiBridge.attach(context);
    await runTest(bridge);
    const crashes = bridge.samplers.flatMap(sampler => sampler.crashes);
    bridge.close();
    expect(crashes).toEqual([]);
  },
  consoleErrors: [
    async ({ context }, runTest) => {
      const errors: string[] = [];
      context.on('weberror', event => errors.push(event.error().message));
      context.on('console', message => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && message.text() !== SERVICE_WORKER_WARNING) {
          errors.push(message.text());
        }
      });
      await runTest(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

import { test as base, expect } from '@playwright/test';
import { MidiBridge } from './MidiBridge';

interface Fixtures {
  /** Starts with nothing plugged in. The test fails if one of its samplers crashes. */
  bridge: MidiBridge;
  /** Uncaught errors, console errors and warnings. The test fails unless it ends empty. */
  consoleErrors: string[];
}

export const test = base.extend<Fixtures>({
  bridge: async ({ context }, runTest) => {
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
        if (['error', 'warning'].includes(message.type())) {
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

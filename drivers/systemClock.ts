import type { Clock } from '../src/services/Clock';

// Hermes and browsers both have it, but React Native's types leave it out.
declare const performance: { now(): number };

export const systemClock: Clock = {
  now: () => performance.now(),
  after(delay, callback) {
    const timer = setTimeout(callback, delay);
    return () => clearTimeout(timer);
  },
};

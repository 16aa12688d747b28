import { seededRandom } from '../../../dev/sampler/seededRandom';
import { Listeners } from '../../../src/types/Listeners';
import { ClockFollower } from '../../../src/workflows/clock/ClockFollower';
import { Arpeggiator } from '../../../src/workflows/play/Arpeggiator';
import { getUnitGrid } from '../../../src/workflows/play/beatGrid';
import { VirtualClock } from '../VirtualClock';

export const JITTER_MS = 2;
const START_TEMPO = 80;
const END_TEMPO = 180;
const PULSES_PER_STEP = 3;
const LEAD_IN_PULSES = 48;

/**
 * Runs a 1/32 arpeggio against a jittered clock whose tempo ramps over `durationMs`.
 * Returns the true time of each step, and the times at which steps would sound.
 */
export async function simulateTempoRamp(durationMs: number) {
  const clock = new VirtualClock();
  const getRandom = seededRandom(12);
  const pulses = new Listeners<[number]>();
  const transport = new Listeners<['start', number]>();
  const follower = new ClockFollower(
    {
      onClock: pulses.add,
      onStartStop: transport.add,
      onStatus: () => () => {},
    },
    clock,
  );
  const expectedTimes: number[] = [];
  const actualTimes: number[] = [];
  const arpeggiator = new Arpeggiator(
    clock,
    now => getUnitGrid(follower, now),
    step => actualTimes.push(Math.max(step.at, clock.now())),
  );

  let pulseTime = JITTER_MS;
  for (let pulseIndex = -LEAD_IN_PULSES; pulseTime < durationMs; pulseIndex++) {
    if (pulseIndex === 0) {
      transport.emit('start', clock.now());
      arpeggiator.setInput({
        mode: 'up',
        rate: '1/32',
        octaveCount: 1,
        tempo: 120,
        notes: [{ pitch: 60, velocity: 100 }],
      });
    }
    if (pulseIndex >= 0 && pulseIndex % PULSES_PER_STEP === 0) {
      expectedTimes.push(pulseTime);
    }
    const jitter = (getRandom() * 2 - 1) * JITTER_MS;
    await clock.advance(pulseTime + jitter - clock.now());
    pulses.emit(clock.now());
    const tempo =
      START_TEMPO + ((END_TEMPO - START_TEMPO) * pulseTime) / durationMs;
    pulseTime += 60_000 / tempo / 24;
  }
  // Excludes the steps that were scheduled ahead, for pulses after the last one.
  const endTime = (clock.now() + pulseTime) / 2;
  return {
    expectedTimes,
    actualTimes: actualTimes.filter(time => time < endTime),
  };
}

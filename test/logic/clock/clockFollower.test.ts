import fc from 'fast-check';
import { Listeners } from '../../../src/types/Listeners';
import { ClockFollower } from '../../../src/workflows/clock/ClockFollower';
import { TestApp } from '../../support/app/TestApp';
import { VirtualClock } from '../../support/VirtualClock';

const getPulseInterval = tempo => 60_000 / tempo / 24;

const createJitters = pulseCount =>
  fc
    .sample(fc.noBias(fc.integer({ min: -2000, max: 2000 })), {
      seed: 1,
      numRuns: pulseCount,
    })
    .map(microseconds => microseconds / 1000);

function createRig() {
  const clock = new VirtualClock();
  const pulses = new Listeners<[number]>();
  const transport = new Listeners<['start' | 'continue' | 'stop', number]>();
  const link = {
    onClock: pulses.add,
    onStartStop: transport.add,
    onStatus: () => () => {},
  };
  const rig = {
    clock,
    follower: new ClockFollower(link, clock),
    time: 0,
    sendTransport: message => transport.emit(message, rig.time),
    sendPulse(tempo, jitter = 0) {
      rig.time += getPulseInterval(tempo);
      pulses.emit(rig.time + jitter);
    },
    sendPulses(pulseCount, tempo = 120) {
      for (let index = 0; index < pulseCount; index++) {
        rig.sendPulse(tempo);
      }
    },
  };
  return rig;
}

test.each([40, 93.5, 140])(
  'holds a steady %d BPM under 2 ms of jitter',
  tempo => {
    const rig = createRig();
    const tempos = createJitters(1000).map(jitter => {
      rig.sendPulse(tempo, jitter);
      return rig.follower.getStatus().tempo;
    });

    const errors = tempos.slice(120).map(actual => Math.abs(actual - tempo));
    expect(Math.max(...errors)).toBeLessThan(0.11);
  },
);

test('predicts a pulse 100 ms ahead within 4 ms during a jittery tempo ramp', () => {
  const rig = createRig();
  const getTempo = index => 90 + index / 20;
  rig.sendTransport('start');
  const errors = createJitters(1500).map((jitter, index) => {
    rig.sendPulse(getTempo(index), jitter);
    const expectedTime = rig.time + 4 * getPulseInterval(getTempo(index + 2.5));
    return Math.abs(rig.follower.getTimeAtTick((index + 4) * 4) - expectedTime);
  });

  expect(Math.max(...errors.slice(24))).toBeLessThan(4);
});

test('the first pulse after Start is tick 0', () => {
  const rig = createRig();
  rig.sendPulses(31);
  rig.sendTransport('start');
  rig.sendPulses(25);

  expect(rig.follower.getPlayPosition(rig.time)).toBeCloseTo(96);
  expect(rig.follower.getPlayPosition(rig.time + 125)).toBeCloseTo(120);
});

test('Stop ends the play position, and the beat grid keeps running', () => {
  const rig = createRig();
  rig.sendTransport('start');
  rig.sendPulses(24);
  rig.sendTransport('stop');
  rig.sendPulses(25);

  expect(rig.follower.getPlayPosition(rig.time)).toBeNull();
  expect(rig.follower.getTickAtTime(rig.time)).toBeCloseTo(192);
});

test('Continue resumes at the position of Stop', () => {
  const rig = createRig();
  rig.sendTransport('start');
  rig.sendPulses(24);
  rig.sendTransport('stop');
  rig.sendPulses(17);
  rig.sendTransport('continue');
  rig.sendPulses(1);

  expect(rig.follower.getPlayPosition(rig.time)).toBeCloseTo(96);
});

test('reports no clock after the pulses end', async () => {
  const rig = createRig();
  rig.sendTransport('start');
  rig.sendPulses(48);
  await rig.clock.advance(600);

  expect(rig.follower.getStatus()).toEqual({
    isReceiving: false,
    tempo: null,
    isPlaying: false,
  });
  expect(rig.follower.getTimeAtTick(0)).toBeNull();
});

test('pulses delivered late by a stalled thread keep the position', async () => {
  const rig = createRig();
  rig.sendTransport('start');
  rig.sendPulses(24);
  await rig.clock.advance(1000);
  rig.sendPulses(49);

  expect(rig.follower.getPlayPosition(rig.time)).toBeCloseTo(288);
});

test('a gap between pulses does not distort the next tempo', () => {
  const rig = createRig();
  rig.sendPulses(96, 120);
  rig.time += 3000;
  rig.sendPulses(24, 80);

  expect(rig.follower.getStatus().tempo).toBe(80);
});

test('follows a connected unit until it is unplugged', async () => {
  const app = await TestApp.connected();
  const { clockFollower } = app.context;
  app.sampler.setClock(93.5);
  app.sampler.play();
  await app.clock.advance(2000);
  expect(clockFollower.getStatus()).toEqual({
    isReceiving: true,
    tempo: 93.5,
    isPlaying: true,
  });

  app.cable.unplug(app.sampler);
  await app.clock.advance(0);
  expect(clockFollower.getStatus().isPlaying).toBe(false);
});

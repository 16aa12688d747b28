import type { Effect } from '../effects/Effect';
import { createChorusEffect, createPhaserEffect } from '../effects/modulation';
import { createDelayEffect, createReverbEffect } from '../effects/space';
import { getChannels, ScratchBuffer } from '../stereo';
import { mixSignals } from './levels';
import type { Processor, ProcessorFactory } from './Processor';

/** Adds the return signal of one of the renderer's send effects to its input. */
function createSendProcessor(effect: Effect, returnGain: number): Processor {
  const scratch = new ScratchBuffer();
  return (channels, frameOffset) => {
    const [left, right = left] = channels;
    const send = scratch.getBuffer(left.length);
    send.left.set(left);
    send.right.set(right);
    effect.process(send, frameOffset);
    const returns = getChannels(send);
    channels.forEach((samples, channel) =>
      mixSignals(samples, [samples, 1], [returns[channel], returnGain]),
    );
  };
}

export const createPhaserProcessor: ProcessorFactory<'phaser'> = (
  { rate, depth, feedback, mix },
  sampleRate,
) => {
  const settings = { rate, depth: depth / 100, feedback: feedback / 100 };
  return createSendProcessor(
    createPhaserEffect(settings, sampleRate),
    mix / 100,
  );
};

export const createChorusProcessor: ProcessorFactory<'chorus'> = (
  { rate, depth, mix },
  sampleRate,
) => {
  const settings = { rate, depth: depth / 100, feedback: 0 };
  return createSendProcessor(
    createChorusEffect(settings, sampleRate),
    mix / 100,
  );
};

export const createDelayProcessor: ProcessorFactory<'delay'> = (
  { time, feedback, level },
  sampleRate,
) =>
  createSendProcessor(
    createDelayEffect(time / 1000, feedback / 100, sampleRate),
    level / 100,
  );

export const createReverbProcessor: ProcessorFactory<'reverb'> = (
  { decay, tone, level },
  sampleRate,
) =>
  createSendProcessor(createReverbEffect(decay, tone, sampleRate), level / 100);

import type { MidiPitch } from '../../../src/types/units';
import { filter } from '../synth/filters';
import { sawtooth, sineAt } from '../synth/oscillators';
import { decay, hertzOf, render, rise, saturate } from '../synth/signal';
import type { Audio } from '../synth/signal';
import { pluckedString } from './strings';

export function fingerBass(pitch: MidiPitch): Audio {
  const pluck = { pitch, position: 0.19, ring: 5, damping: 0.7 };
  const string = pluckedString(2.2, pluck);
  return render(2.2, time => saturate(1.3 * string() * rise(time, 0.004)));
}

/** Driven a little, so that a phone's speaker has overtones to play. */
export function subBass(pitch: MidiPitch): Audio {
  const frequency = hertzOf(pitch);
  const level = decay(7);
  return render(2, time => {
    const tone = sineAt(frequency, time) + 0.25 * sineAt(2 * frequency, time);
    return saturate(1.6 * tone * level() * rise(time, 0.008));
  });
}

export function rubberBass(pitch: MidiPitch): Audio {
  const frequency = hertzOf(pitch);
  const saw = sawtooth(frequency);
  const lowPass = filter('low', 2.2);
  const sweep = decay(0.5);
  const level = decay(2.6);
  return render(1, time => {
    const growl = lowPass(saw(), 190 + 1900 * sweep());
    const tone = growl + 0.7 * sineAt(frequency, time);
    return saturate(tone * level() * rise(time, 0.002));
  });
}

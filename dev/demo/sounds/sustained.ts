import type { MidiPitch, Seconds } from '../../../src/types/units';
import { seededRandom } from '../../sampler/seededRandom';
import { filter, noiseBand } from '../synth/filters';
import { sawtooth, sineAt } from '../synth/oscillators';
import { decay, hertzOf, render, rise, sumOf } from '../synth/signal';
import type { Audio, Source } from '../synth/signal';

/** Players who are each some cents off the pitch. */
function ensemble(pitch: MidiPitch, cents: number[]): Source {
  const random = seededRandom(cents[0]);
  return sumOf(
    cents.map(off => sawtooth(hertzOf(pitch + off / 100), random())),
  );
}

export function warmPad(pitch: MidiPitch): Audio {
  const sides = [
    [-10, 0, 7],
    [-6, 1, 11],
  ].map(cents => {
    const saws = ensemble(pitch, cents);
    const lowPass = filter('low', 0.9);
    return (time: Seconds) =>
      lowPass(saws(), 600 + 1100 * rise(time, 0.8)) * rise(time, 0.25);
  });
  return render(4, ...sides);
}

/** The three resonances of a sung "ah". */
export function choir(pitch: MidiPitch): Audio {
  const voices = ensemble(pitch, [-13, -5, 0, 6, 12]);
  const breath = noiseBand(71, 500, 5000);
  const [throat, mouth, lips] = [4, 6, 9].map(width => filter('band', width));
  const chest = filter('low');
  return render(3, time => {
    const air = voices() + 0.4 * breath();
    const vowel =
      throat(air, 720) + 0.6 * mouth(air, 1120) + 0.2 * lips(air, 2750);
    return (vowel + 0.3 * chest(air, 380)) * rise(time, 0.22);
  });
}

export function flute(pitch: MidiPitch): Audio {
  const frequency = hertzOf(pitch);
  const breath = noiseBand(72, 1200, 4200);
  const chiff = decay(0.25);
  return render(2.2, time => {
    const vibrato = 0.6 * rise(time, 0.7) * sineAt(5.2, time);
    const tone =
      sineAt(frequency, time, vibrato) +
      0.28 * sineAt(2 * frequency, time, 2 * vibrato) +
      0.11 * sineAt(3 * frequency, time, 3 * vibrato);
    const air = breath() * (0.07 + 0.8 * chiff()) * rise(time, 0.01);
    return tone * (1 + 0.12 * vibrato) * rise(time, 0.05) + air;
  });
}

import type { Hertz } from '../../../src/types/units';
import { filter, noiseBand } from '../synth/filters';
import { glidingSine, noise, struck } from '../synth/oscillators';
import { inRoom } from '../synth/room';
import { decay, render, saturate } from '../synth/signal';
import type { Audio, Source } from '../synth/signal';

const { exp } = Math;

interface Skin {
  pitch: Hertz;
  /** How far above its pitch the blow stretches it, and for how long. */
  bend: Hertz;
  bendTime: number;
  ring: number;
}

function skin({ pitch, bend, bendTime, ring }: Skin): Source {
  const tone = glidingSine();
  const stretch = decay(bendTime);
  const level = decay(ring);
  return () => tone(pitch + bend * stretch()) * level();
}

function burst(hiss: Source, duration: number): Source {
  const level = decay(duration);
  return () => hiss() * level();
}

export function dustyKick(): Audio {
  const head = skin({ pitch: 52, bend: 125, bendTime: 0.12, ring: 0.5 });
  const shell = struck(0.3, [
    [94, 0.3, 0.2],
    [148, 0.18, 0.12],
    [233, 0.1, 0.07],
  ]);
  const beater = burst(noiseBand(1, 700, 3800), 0.035);
  return render(0.45, () => saturate(1.9 * head() + shell()) + 0.7 * beater());
}

export function clubKick(): Audio {
  const body = skin({ pitch: 49, bend: 210, bendTime: 0.13, ring: 0.52 });
  const snap = skin({ pitch: 220, bend: 2600, bendTime: 0.015, ring: 0.03 });
  const click = burst(noiseBand(2, 2000, 9000), 0.015);
  return render(
    0.42,
    () => saturate(3 * body() + 0.7 * snap()) + 0.3 * click(),
  );
}

export function snare(): Audio {
  const head = skin({ pitch: 186, bend: 70, bendTime: 0.06, ring: 0.2 });
  const overtones = struck(0.4, [
    [296, 0.4, 0.16],
    [398, 0.28, 0.22],
    [427, 0.2, 0.12],
    [543, 0.14, 0.18],
  ]);
  const wires = burst(noiseBand(3, 1500, 8500), 0.3);
  const stick = burst(noiseBand(4, 500, 5000), 0.03);
  const dry = render(0.5, () =>
    saturate(head() + overtones() + 1.5 * wires() + 1.6 * stick()),
  );
  return inRoom(dry, 0.45, 0.05);
}

/** Three hands that land a little early, and then the rest together. */
export function clap(): Audio {
  const gap = 0.0105;
  const hiss = noise(5);
  const palms = filter('band', 2);
  const fingers = filter('band', 1.2);
  const dry = render(0.55, time => {
    const level =
      time < 3 * gap
        ? 0.85 * exp(-(time % gap) / 0.003)
        : exp(-(time - 3 * gap) / 0.034);
    const air = level * hiss();
    return saturate(4 * palms(air, 1150) + 1.5 * fingers(air, 2700));
  });
  return inRoom(dry, 0.6, 0.09);
}

export function rim(): Audio {
  const wood = struck(0.16, [
    [468, 0.8, 0.09],
    [842, 0.5, 0.06],
    [1690, 1, 0.055],
    [2480, 0.45, 0.035],
    [3920, 0.25, 0.02],
  ]);
  const stick = burst(noiseBand(6, 2000, 9000), 0.02);
  return render(0.16, () => saturate(wood() + stick()));
}

/** The overtones stand at the ratios of a round membrane. */
export function tom(pitch: Hertz): Audio {
  const head = skin({ pitch, bend: 0.45 * pitch, bendTime: 0.35, ring: 0.7 });
  const overtones = struck(0.65, [
    [1.59 * pitch, 0.36, 0.3],
    [2.14 * pitch, 0.24, 0.2],
    [2.65 * pitch, 0.15, 0.15],
    [3.16 * pitch, 0.1, 0.1],
  ]);
  const stick = burst(noiseBand(7, 600, 5500), 0.06);
  return render(0.65, () => saturate(head() + overtones() + 0.7 * stick()));
}

export function cowbell(): Audio {
  const bell = struck(0.4, [
    [587, 1, 0.38],
    [872, 0.75, 0.3],
    [1337, 0.35, 0.18],
    [1764, 0.4, 0.16],
    [2631, 0.25, 0.1],
    [3890, 0.15, 0.05],
  ]);
  const stick = burst(noiseBand(8, 1500, 7000), 0.015);
  return render(0.4, () => saturate(bell() + stick()));
}

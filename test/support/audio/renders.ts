import { createAudioEngine } from '../../../drivers/audio/createAudioEngine';
import { copyInto, silence } from '../../../drivers/audio/stereo';
import { createSlicedRunner } from '../../../drivers/work/slicedRunner';
import { BLANK_PROJECT } from '../../../src/music/blankProject';
import { EFFECT_NAMES, type EffectName } from '../../../src/music/effects';
import { FADER_PARAMETERS, type FaderName } from '../../../src/music/faders';
import { MAX_FADER_VALUE } from '../../../src/music/limits';
import { ALL_PADS } from '../../../src/music/pads';
import type {
  Effects,
  Note,
  Pad,
  PatternEvent,
  Project,
} from '../../../src/music/project';
import type { Sound } from '../../../src/music/sound';
import type {
  RenderRequest,
  RenderStream,
  StereoAudio,
} from '../../../src/services/AudioEngine';
import { faderPoint, note, padsWith, projectWith } from '../projects/builders';
import { VirtualClock } from '../VirtualClock';
import { RATE } from './tones';

/** The real engine. Its clock stands still, so it never waits for a timer. */
export const engine = createAudioEngine(createSlicedRunner(new VirtualClock()));

/** In ticks, at the default tempo of 120. */
export const SECOND = 192;

/** A full-velocity note on pad 1. */
export function hit(tick: number, changes: Partial<Note> = {}) {
  return note({ tick, pad: 1, velocity: 127, ...changes });
}

export function move(tick: number, name: FaderName, position: number) {
  const value = Math.round(position * MAX_FADER_VALUE);
  return faderPoint({ tick, parameter: FADER_PARAMETERS.indexOf(name), value });
}

export function effectOf(name: EffectName, x = 0.5, y = 0.5): Effects {
  const compressor = { drive: 0, speed: 0 };
  const effect = EFFECT_NAMES.indexOf(name);
  return { effect, x, y, compressor, sidechain: null };
}

export interface OnePad extends Partial<Omit<RenderRequest, 'project'>> {
  sound: Sound;
  pad?: Partial<Pad>;
  events?: PatternEvent[];
  bars?: number;
  faders?: Partial<Record<FaderName, number>>;
  project?: Partial<Project>;
}

/** A request to play pad 1 of group A, by default once, in a bar of two seconds. */
export function onePad(setting: OnePad): RenderRequest {
  const { sound, pad, events, bars = 1, faders, project, ...request } = setting;
  const resting = FADER_PARAMETERS.map(name => faders?.[name] ?? null);
  return {
    project: projectWith({
      pads: padsWith({ A: { 1: { slot: 1, ...pad } } }),
      patterns: { A01: { bars, events: events ?? [hit(0)] } },
      faders: { ...BLANK_PROJECT.faders, A: { parameter: 0, resting } },
      ...project,
    }),
    sounds: new Map([[1, sound]]),
    pads: ALL_PADS,
    passage: { kind: 'song' },
    sampleRate: RATE,
    output: 'dry',
    ending: { kind: 'tails' },
    ...request,
  };
}

export function joined(blocks: StereoAudio[]) {
  const whole = silence(blocks.reduce((sum, { left }) => sum + left.length, 0));
  let at = 0;
  for (const block of blocks) {
    copyInto(whole, at, block);
    at += block.left.length;
  }
  return whole;
}

/** Reads to the end, or up to `frames`. */
export async function readAudio(
  stream: RenderStream,
  frames = Infinity,
  blockSize = 2 ** 15,
) {
  const blocks: StereoAudio[] = [];
  for (let left = frames; left > 0;) {
    const block = await stream.read(Math.min(left, blockSize));
    if (!block) {
      break;
    }
    blocks.push(block);
    left -= block.left.length;
  }
  return joined(blocks);
}

export async function renderAudio(request: RenderRequest, frames = Infinity) {
  const stream = engine.render(request);
  const audio = await readAudio(stream, frames);
  stream.close();
  return audio;
}

/** The left side of a render of one pad. */
export async function play(setting: OnePad, frames = Infinity) {
  return (await renderAudio(onePad(setting), frames)).left;
}

import { createAudioEngine } from '../../../drivers/audioEngine/createAudioEngine';
import { copyInto, createSilence } from '../../../drivers/audio/stereo';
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
import { SAMPLE_RATE } from './tones';

/** The real engine. Its clock never advances, so it never yields to a timer. */
export const engine = createAudioEngine(createSlicedRunner(new VirtualClock()));

/** In ticks, at the default tempo of 120. */
export const TICKS_PER_SECOND = 192;

/** A full-velocity note on pad 1. */
export function createNote(tick: number, changes: Partial<Note> = {}) {
  return note({ tick, pad: 1, velocity: 127, ...changes });
}

export function createFaderPoint(
  tick: number,
  name: FaderName,
  position: number,
) {
  const value = Math.round(position * MAX_FADER_VALUE);
  return faderPoint({ tick, parameter: FADER_PARAMETERS.indexOf(name), value });
}

export function createEffects(name: EffectName, x = 0.5, y = 0.5): Effects {
  const compressor = { drive: 0, speed: 0 };
  const effect = EFFECT_NAMES.indexOf(name);
  return { effect, x, y, compressor, sidechain: null };
}

export interface PadScenario extends Partial<Omit<RenderRequest, 'project'>> {
  sound: Sound;
  pad?: Partial<Pad>;
  events?: PatternEvent[];
  bars?: number;
  faders?: Partial<Record<FaderName, number>>;
  project?: Partial<Project>;
}

/** A request to play pad 1 of group A, by default once, in a bar of two seconds. */
export function createRequest(scenario: PadScenario): RenderRequest {
  const {
    sound,
    pad,
    events,
    bars = 1,
    faders,
    project,
    ...request
  } = scenario;
  const resting = FADER_PARAMETERS.map(name => faders?.[name] ?? null);
  return {
    project: projectWith({
      pads: padsWith({ A: { 1: { slot: 1, ...pad } } }),
      patterns: { A01: { bars, events: events ?? [createNote(0)] } },
      faders: { ...BLANK_PROJECT.faders, A: { parameter: 0, resting } },
      ...project,
    }),
    sounds: new Map([[1, sound]]),
    pads: ALL_PADS,
    passage: { kind: 'song' },
    sampleRate: SAMPLE_RATE,
    output: 'dry',
    ending: { kind: 'tails' },
    ...request,
  };
}

export function concatAudio(blocks: StereoAudio[]) {
  const whole = createSilence(
    blocks.reduce((sum, { left }) => sum + left.length, 0),
  );
  let offset = 0;
  for (const block of blocks) {
    copyInto(whole, offset, block);
    offset += block.left.length;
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
  return concatAudio(blocks);
}

export async function renderAudio(request: RenderRequest, frames = Infinity) {
  const stream = engine.render(request);
  const audio = await readAudio(stream, frames);
  stream.close();
  return audio;
}

/** The left side of a render of one pad. */
export async function renderLeft(scenario: PadScenario, frames = Infinity) {
  return (await renderAudio(createRequest(scenario), frames)).left;
}

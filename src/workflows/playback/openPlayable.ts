import { clamp } from '../../music/limits';
import { ALL_PADS } from '../../music/pads';
import { secondsToTicks, ticksToSeconds } from '../../music/time';
import { buildTimeline } from '../../music/timeline';
import type { AudioEngine, UnrenderedPad } from '../../services/AudioEngine';
import type { Hertz, Seconds } from '../../types/units';
import type { AudioReader } from './AudioFeeder';
import { createFloatSource, createSoundSource } from './frameSources';
import { buildPadRequest, getPadDuration } from './padRequest';
import type {
  FrameRange,
  FrameSource,
  PadPlayable,
  PassagePlayable,
  Playable,
} from './Playable';
import { ResamplingReader } from './ResamplingReader';

interface OpenOptions {
  engine: AudioEngine;
  sampleRate: Hertz;
  position: Seconds;
  isLooping: boolean;
}

export interface OpenedPlayable {
  reader: AudioReader;
  /** The playable range, measured from the start of the whole sound or passage. */
  range: { from: Seconds; to: Seconds };
  /** The requested position, clamped to `range`. */
  position: Seconds;
  unrendered: readonly UnrenderedPad[];
}

function openFrames(
  source: FrameSource,
  requestedRange: FrameRange | undefined,
  { sampleRate: outputRate, position, isLooping }: OpenOptions,
): OpenedPlayable {
  const { frameCount, sampleRate } = source;
  const from = clamp(Math.round(requestedRange?.from ?? 0), 0, frameCount);
  const to = clamp(
    Math.round(requestedRange?.to ?? frameCount),
    from,
    frameCount,
  );
  const startFrame = clamp(Math.round(position * sampleRate), from, to);
  const options = { range: { from, to }, startFrame, outputRate, isLooping };
  return {
    reader: new ResamplingReader(source, options),
    range: { from: from / sampleRate, to: to / sampleRate },
    position: startFrame / sampleRate,
    unrendered: [],
  };
}

/** A pad always plays once, from its start. */
function openPad(
  playable: PadPlayable,
  { engine, sampleRate }: OpenOptions,
): OpenedPlayable {
  const stream = engine.render(buildPadRequest(playable, sampleRate));
  return {
    reader: stream,
    range: { from: 0, to: getPadDuration(playable) },
    position: 0,
    unrendered: stream.unrendered,
  };
}

function openPassage(
  { project, passage, sounds, pads = ALL_PADS }: PassagePlayable,
  { engine, sampleRate, position, isLooping }: OpenOptions,
): OpenedPlayable {
  const { length } = buildTimeline(project, passage);
  const tick = Math.round(secondsToTicks(position, project.tempo));
  const startTick = clamp(tick, 0, length);
  const stream = engine.render({
    project,
    passage,
    sounds,
    pads,
    sampleRate,
    startTick,
    output: 'speaker',
    ending: { kind: isLooping ? 'loop' : 'tails' },
    plainSupertone: true,
  });
  return {
    reader: stream,
    range: { from: 0, to: ticksToSeconds(length, project.tempo) },
    position: ticksToSeconds(startTick, project.tempo),
    unrendered: stream.unrendered,
  };
}

export function openPlayable(
  playable: Playable,
  options: OpenOptions,
): OpenedPlayable {
  switch (playable.kind) {
    case 'sound':
      return openFrames(
        createSoundSource(playable.sound),
        playable.range,
        options,
      );
    case 'audio': {
      const { channels, sampleRate } = playable.audio;
      const source = createFloatSource(channels, sampleRate);
      return openFrames(source, playable.range, options);
    }
    case 'frames':
      return openFrames(playable.source, playable.range, options);
    case 'pad':
      return openPad(playable, options);
    case 'passage':
      return openPassage(playable, options);
  }
}

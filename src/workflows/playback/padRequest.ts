import { MAX_VELOCITY } from '../../music/limits';
import { padAt } from '../../music/pads';
import { patternId } from '../../music/patterns';
import type { Note } from '../../music/project';
import { framesOf } from '../../music/sound';
import { FOUR_FOUR, secondsToTicks, ticksPerBar } from '../../music/time';
import type { RenderRequest } from '../../services/AudioEngine';
import type { Hertz, Seconds } from '../../types/units';
import type { PadPlayable } from './Playable';

/** For a pad without a sound to measure, such as a Supertone pad. */
const DEFAULT_DURATION: Seconds = 0.5;

/** The duration of the pad's trimmed sound at its original speed. */
export function getPadDuration({ project, pad, sounds }: PadPlayable): Seconds {
  const { slot, trimLength } = padAt(project, pad);
  const sound = sounds.get(slot);
  return sound
    ? (trimLength || framesOf(sound)) / sound.sampleRate
    : DEFAULT_DURATION;
}

/** Builds a render of one note on one pad, through the group's faders and the send effect. */
export function buildPadRequest(
  playable: PadPlayable,
  sampleRate: Hertz,
): RenderRequest {
  const { project, pad, sounds } = playable;
  // On the last tick of the bar, the render ends with the note's tail instead of a bar of silence.
  const tick = ticksPerBar(FOUR_FOUR) - 1;
  const soundLength = secondsToTicks(getPadDuration(playable), project.tempo);
  const note: Note = {
    kind: 'note',
    tick,
    pad: pad.pad,
    pitch: playable.pitch ?? padAt(project, pad).root,
    velocity: playable.velocity ?? MAX_VELOCITY,
    length: playable.length ?? soundLength,
    spare: 0,
  };
  const pattern = patternId(pad.group, 1);
  return {
    project: {
      ...project,
      patterns: { [pattern]: { bars: 1, events: [note] } },
    },
    passage: { kind: 'pattern', pattern, signature: FOUR_FOUR },
    sounds,
    pads: [pad],
    sampleRate,
    output: 'speaker',
    ending: { kind: 'tails' },
    startTick: tick,
    plainSupertone: true,
  };
}

import equal from 'fast-deep-equal';
import type { Group, PadId } from '../types/ids';
import type { MidiPitch } from '../types/units';
import { byGroup } from './groups';
import { MIDI_CHANNELS } from './limits';
import { ALL_PADS, mapNote, PAD_NUMBERS, padAt } from './pads';
import { isFaderPoint, isNote } from './patterns';
import type { Note, PatternEvent, Project } from './project';

/** The channel and note number of a MIDI message. */
export interface MidiAddress {
  channel: number;
  pitch: MidiPitch;
}

type PadRoute =
  | { kind: 'ownChannel'; channel: number }
  | { kind: 'noteMap'; channel: number; root: MidiPitch };

/** How MIDI reaches each pad, indexed by pad number minus one. Null for an unreachable pad. */
export type MidiRoutes = Record<Group, readonly (PadRoute | null)[]>;

/** What a group needs that MIDI cannot carry. */
export type MidiLimitation = 'faders' | 'pitches' | 'padSettings';

/** Routes the pads of `project` to a unit that holds `stored`. */
export function buildMidiRoutes(project: Project, stored: Project): MidiRoutes {
  const storedPads = ALL_PADS.map(id => padAt(stored, id));
  // A map note sent on a pad's own channel would play that pad instead.
  const mapChannel = MIDI_CHANNELS.find(channel =>
    storedPads.every(pad => pad.midiChannel !== channel),
  );

  function buildPadRoute(id: PadId): PadRoute | null {
    const pad = padAt(stored, id);
    if (!equal(pad, padAt(project, id))) {
      return null;
    }
    if (!MIDI_CHANNELS.includes(pad.midiChannel)) {
      return mapChannel
        ? { kind: 'noteMap', channel: mapChannel, root: pad.root }
        : null;
    }
    const audiblePads = storedPads.filter(
      other => other.midiChannel === pad.midiChannel && other.slot > 0,
    );
    return pad.slot > 0 && audiblePads.length === 1
      ? { kind: 'ownChannel', channel: pad.midiChannel }
      : null;
  }

  return byGroup(group =>
    PAD_NUMBERS.map(pad => buildPadRoute({ group, pad })),
  );
}

/** The message that plays exactly this pad at `pitch`, or null if there is none. */
export function getMidiAddress(
  routes: MidiRoutes,
  id: PadId,
  pitch: MidiPitch,
): MidiAddress | null {
  const route = routes[id.group][id.pad - 1];
  if (route?.kind === 'ownChannel') {
    return { channel: route.channel, pitch };
  }
  return route?.root === pitch
    ? { channel: route.channel, pitch: mapNote(id) }
    : null;
}

/** Returns null if MIDI can carry all of `events`. Notes on empty pads are silent either way. */
export function findMidiLimitation(
  project: Project,
  routes: MidiRoutes,
  group: Group,
  events: readonly PatternEvent[],
): MidiLimitation | null {
  if (events.some(isFaderPoint)) {
    return 'faders';
  }
  const isUnreachable = ({ pad, pitch }: Note): boolean =>
    project.pads[group][pad - 1]?.slot > 0 &&
    getMidiAddress(routes, { group, pad }, pitch) === null;
  const note = events.filter(isNote).find(isUnreachable);
  if (!note) {
    return null;
  }
  return routes[group][note.pad - 1] ? 'pitches' : 'padSettings';
}

import type { PadId } from '../../types/ids';
import { KEY_MODE_RELEASE } from '../envelopeTimes';
import { MIDI_CHANNELS } from '../limits';
import { ALL_PADS, BLANK_PAD, listAssignedPads, padAt, padName } from '../pads';
import type { Pad, Project } from '../project';

export const DEFAULT_CHANNEL = 1;

export interface PadReadiness {
  /** The channel to send notes on. */
  channel: number;
  isKeyMode: boolean;
  /** `shared` also plays other pads on the channel. `noteMap` hits a different pad for each pitch. */
  route: 'ownChannel' | 'keys' | 'shared' | 'noteMap';
  isRouted: boolean;
  isReady: boolean;
}

function listFreeChannels(project: Project): number[] {
  return MIDI_CHANNELS.filter(channel =>
    ALL_PADS.every(id => padAt(project, id).midiChannel !== channel),
  );
}

function findRoute(
  project: Project,
  id: PadId,
  usesKeys: boolean,
): Pick<PadReadiness, 'route' | 'channel'> {
  const channel = padAt(project, id).midiChannel;
  const [freeChannel = DEFAULT_CHANNEL] = listFreeChannels(project);
  if (usesKeys || !MIDI_CHANNELS.includes(channel)) {
    return { route: usesKeys ? 'keys' : 'noteMap', channel: freeChannel };
  }
  const isShared = ALL_PADS.filter(other => padName(other) !== padName(id))
    .map(other => padAt(project, other))
    .some(other => other.slot > 0 && other.midiChannel === channel);
  return { route: isShared ? 'shared' : 'ownChannel', channel };
}

/** `usesKeys` is the user's statement that KEYS is lit on the unit, which no message can read. */
export function getPadReadiness(
  project: Project,
  id: PadId,
  usesKeys: boolean,
): PadReadiness {
  const { route, channel } = findRoute(project, id, usesKeys);
  const isKeyMode = padAt(project, id).playMode === 'key';
  const isRouted = route === 'ownChannel' || route === 'keys';
  return {
    channel,
    isKeyMode,
    route,
    isRouted,
    isReady: isKeyMode && isRouted,
  };
}

/** The fields to write to make the pad ready. Null if it needs a channel and none is free. */
export function planPadSetup(
  project: Project,
  id: PadId,
  usesKeys: boolean,
): Partial<Pad> | null {
  const { isKeyMode, isRouted } = getPadReadiness(project, id, usesKeys);
  const changes: Partial<Pad> = {};
  if (!isKeyMode) {
    const { release } = padAt(project, id);
    changes.playMode = 'key';
    // The blank pad's release plays the whole sound, whenever the key is released.
    changes.release =
      release === BLANK_PAD.release ? KEY_MODE_RELEASE : release;
  }
  if (!isRouted) {
    // A pad on the default channel would take the note map from other controllers.
    changes.midiChannel = listFreeChannels(project).find(
      channel => channel !== DEFAULT_CHANNEL,
    );
  }
  return isRouted || changes.midiChannel ? changes : null;
}

/** The pad with a sound that needs the least set-up. Null if no pad has a sound. */
export function suggestPad(project: Project): PadId | null {
  const pads = listAssignedPads(project);
  return (
    pads.find(id => getPadReadiness(project, id, false).isReady) ??
    pads.find(id => padAt(project, id).playMode === 'key') ??
    pads[0] ??
    null
  );
}

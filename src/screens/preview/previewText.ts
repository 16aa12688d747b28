import type { MidiLimitation } from '../../music/midiRouting';
import { padName } from '../../music/pads';
import type { UnrenderedPad } from '../../services/AudioEngine';
import { listed } from '../../text/quantities';
import type {
  PreviewRouting,
  PreviewState,
  UnitObstacle,
} from '../../workflows/preview/PreviewState';

const OBSTACLE_MESSAGES: Record<UnitObstacle, string> = {
  noUnit: 'Playing from the app: the unit is not connected',
  appProject: 'Playing from the app: this project is not on a unit',
  projectNotOpen: 'Playing from the app: another project is open on the unit',
  needsRestart: 'Playing from the app until the unit is restarted',
  preference: 'Playing everything from the app',
};

const LIMITATION_NAMES: Record<MidiLimitation, string> = {
  faders: 'fader moves',
  pitches: 'pitched notes',
  padSettings: 'pad settings',
};

/** Says where Preview is heard. `isBrief` omits the reasons. */
export function formatRouting(
  { routing, device, fetchProgress }: PreviewState,
  { isBrief = false } = {},
): string {
  if (fetchProgress !== null) {
    return 'Fetching sounds from the unit';
  }
  if (!routing) {
    return 'Getting ready';
  }
  const { appGroups, unitGroups, pendingGroups, obstacle, limitations } =
    routing;
  if (appGroups.length === 0) {
    return unitGroups.length > 0 ? 'Playing on the unit' : 'No notes to play';
  }
  if (obstacle) {
    return OBSTACLE_MESSAGES[obstacle];
  }
  if (pendingGroups.length > 0) {
    return 'Playing from the app until the unit is ready';
  }
  const reasons = limitations.map(limitation => LIMITATION_NAMES[limitation]);
  const source = device === 'sampler' ? 'the app over USB' : 'the app';
  const explanation = isBrief ? '' : ` (${reasons.join(', ')})`;
  const appPart = `${listed(appGroups)} from ${source}${explanation}`;

  return unitGroups.length > 0
    ? `${listed(unitGroups)} on the unit · ${appPart}`
    : `Playing ${appPart}`;
}

function formatSilentPads(padNames: string, routing: PreviewRouting): string {
  if (routing.obstacle === 'noUnit') {
    return `Silent until you connect the unit and press Keep sounds in Scenes: ${padNames}`;
  }
  return routing.pendingGroups.length > 0
    ? `Silent until the unit is ready: ${padNames}`
    : `The sound is missing on ${padNames}`;
}

/** One line for each cause, or an empty string. There are no full stops, since "A." is a pad's name. */
export function formatUnrenderedPads({
  unrendered,
  routing,
  fetchProgress,
}: PreviewState): string {
  const formatPads = (cause: UnrenderedPad['cause']): string =>
    listed(unrendered.filter(pad => pad.cause === cause).map(padName));
  const supertonePads = formatPads('supertone');
  const silentPads = formatPads('missingSound');
  const lines: string[] = [];
  if (supertonePads) {
    lines.push(`A plain tone stands in for Supertone on ${supertonePads}`);
  }
  if (silentPads && routing && fetchProgress === null) {
    lines.push(formatSilentPads(silentPads, routing));
  }
  return lines.join('\n');
}

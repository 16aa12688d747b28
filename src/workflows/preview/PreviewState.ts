import type { Change } from '../../music/edits/edit';
import type { LoopRange } from '../../music/loopRange';
import type { MidiLimitation } from '../../music/midiRouting';
import type { Passage } from '../../music/timeline';
import type { UnrenderedPad } from '../../services/AudioEngine';
import type { OutputDevice } from '../../services/AudioOutput';
import type { ProjectId } from '../../storage/ProjectStore';
import type { Group } from '../../types/ids';
import type { Ticks } from '../../types/units';
import type { CoreContext } from '../CoreContext';

export type PreviewContext = Pick<
  CoreContext,
  'services' | 'link' | 'drafts' | 'projectSounds' | 'player'
>;

export interface PreviewTarget {
  passage: Passage;
  /** Defaults to the start of the loop. */
  startTick?: Ticks;
  /** Defaults to the whole passage. */
  loopRange?: LoopRange;
  /** Played on top of the draft, such as a take that is being recorded. */
  unstagedChanges?: readonly Change[];
}

export interface PreviewRequest extends PreviewTarget {
  projectId: ProjectId;
  /** Renders every group, even if the unit could play it. */
  playFromApp: boolean;
}

export interface PreviewMix {
  version: 'staged' | 'stored';
  mutedGroups: readonly Group[];
  /** If any group is soloed, exactly the soloed groups play. */
  soloedGroups: readonly Group[];
}

/** Why the unit can play nothing of a project. */
export type UnitObstacle =
  'noUnit' | 'appProject' | 'projectNotOpen' | 'needsRestart' | 'preference';

/** Where each audible group that has notes plays. */
export interface PreviewRouting {
  unitGroups: readonly Group[];
  appGroups: readonly Group[];
  /** The `appGroups` that move to the unit once it accepts notes. */
  pendingGroups: readonly Group[];
  obstacle: UnitObstacle | null;
  limitations: readonly MidiLimitation[];
}

export interface SessionState {
  status: 'idle' | 'loading' | 'playing';
  routing: PreviewRouting | null;
  /** Where the `appGroups` are heard. */
  device: OutputDevice;
  unrendered: readonly UnrenderedPad[];
  /** From 0 to 1 while sounds are fetched from the unit, otherwise null. */
  fetchProgress: number | null;
}

export interface PreviewState extends SessionState {
  request: PreviewRequest | null;
  mix: PreviewMix;
}

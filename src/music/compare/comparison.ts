import type {
  PadId,
  PatternId,
  ProjectNumber,
  SceneNumber,
  Slot,
} from '../../types/ids';
import type { BySlot, Contents } from '../backup';
import type { Pad, Project } from '../project';
import type { KnownSound } from './isSameSound';

interface SideLabel {
  /** Ends a sentence, such as "in the backup" or "on the sampler". */
  where: string;
}

export interface Side extends Contents, SideLabel {}

export interface ProjectWithSounds {
  project: Project;
  sounds: BySlot<KnownSound>;
}

export interface ProjectSide extends ProjectWithSounds, SideLabel {}

export type Status = 'changed' | 'onlyFirst' | 'onlySecond';

/** `slot` is the same sound in another slot; `sound` is another sound. */
export type PadField = keyof Pad | 'sound';

export type SettingField =
  | 'swing'
  | 'newPatternBars'
  | 'scale'
  | 'key'
  | 'faders'
  | 'effects'
  | 'hasLiveLoops';

export type Difference = { status: Status; description: string } & (
  | { part: 'tempo' | 'song' }
  | { part: 'settings'; fields: SettingField[] }
  | { part: 'scene'; scene: SceneNumber }
  | { part: 'pattern'; pattern: PatternId }
  | { part: 'pad'; pad: PadId; fields: PadField[] }
);

export interface ProjectComparison {
  project: ProjectNumber;
  status: Status | 'same';
  description: string;
  /** Empty unless the status is `changed`. */
  differences: Difference[];
}

export interface SoundComparison {
  status: Status | 'same' | 'renamed' | 'moved';
  /** Its slot on each side. */
  first: Slot | null;
  second: Slot | null;
  description: string;
}

export interface Comparison {
  projects: ProjectComparison[];
  sounds: SoundComparison[];
  same: boolean;
  summary: string;
}

export function describeOneSided(
  subject: string,
  side: SideLabel,
  isFirst: boolean,
): { status: Status; description: string } {
  return {
    status: isFirst ? 'onlyFirst' : 'onlySecond',
    description: `${subject} is only ${side.where}.`,
  };
}

/** Such as "2 bars in the backup and 4 bars on the sampler". */
export function describeEachSide<Each extends SideLabel>(
  sides: readonly [Each, Each],
  describe: (side: Each) => string,
): string {
  return sides.map(side => `${describe(side)} ${side.where}`).join(' and ');
}

import { useSelection, type ItemSelection } from '../../../hooks/useSelection';
import type { Selection } from '../../../music/restore/request';
import { count } from '../../../text/quantities';
import type {
  Group,
  PatternId,
  ProjectNumber,
  SceneNumber,
  Slot,
} from '../../../types/ids';

export interface PartSelection {
  patterns: ItemSelection<PatternId>;
  scenes: ItemSelection<SceneNumber>;
  groups: ItemSelection<Group>;
  sounds: ItemSelection<Slot>;
  /** The selected parts, or the whole project if none is selected. */
  restoreSelection: Selection;
  /** Describes `restoreSelection`, such as "1 pattern". */
  subject: string;
  /** Undefined if nothing is selected. */
  clearSelection?: () => void;
}

export function usePartSelection(from: ProjectNumber): PartSelection {
  const patterns = useSelection<PatternId>();
  const scenes = useSelection<SceneNumber>();
  const groups = useSelection<Group>();
  const sounds = useSelection<Slot>();
  const parts = { patterns, scenes, groups, sounds };
  const selectedKinds = [
    { itemCount: patterns.items.length, noun: 'pattern' },
    { itemCount: scenes.items.length, noun: 'scene' },
    { itemCount: groups.items.length, noun: 'pad group' },
    { itemCount: sounds.items.length, noun: 'sound' },
  ].filter(kind => kind.itemCount > 0);
  if (selectedKinds.length === 0) {
    return {
      ...parts,
      restoreSelection: { kind: 'project', from },
      subject: 'project',
    };
  }
  const totalCount = selectedKinds.reduce(
    (sum, kind) => sum + kind.itemCount,
    0,
  );
  const hasOnlySounds = totalCount === sounds.items.length;
  return {
    ...parts,
    restoreSelection: hasOnlySounds
      ? { kind: 'sounds', sounds: sounds.items }
      : {
          kind: 'parts',
          from,
          patterns: patterns.items,
          scenes: scenes.items,
          groups: groups.items,
          sounds: sounds.items,
        },
    subject: count(
      totalCount,
      selectedKinds.length === 1 ? selectedKinds[0].noun : 'item',
    ),
    clearSelection: () =>
      Object.values(parts).forEach(part => part.setItems([])),
  };
}

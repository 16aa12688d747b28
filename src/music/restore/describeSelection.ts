import { count, listed } from '../../text/quantities';
import { formatNames } from '../../text/sentences';
import { sortDistinct } from '../../types/numbers';
import { padName } from '../pads';
import type { ProjectWrite } from './plan';
import type { Selection } from './request';

/** Names `selection` in lower case: "pattern A02 and 3 sounds", "project 4", "everything". */
export function describeSelection(selection: Selection): string {
  switch (selection.kind) {
    case 'everything':
      return 'everything';
    case 'project':
      return `project ${selection.to ?? selection.from}`;
    case 'sounds':
      return count(selection.sounds.length, 'sound');
    case 'parts': {
      const {
        patterns = [],
        scenes = [],
        groups = [],
        pads = [],
        sounds = [],
      } = selection;
      const parts = [
        patterns.length > 0 && formatNames('pattern', [...patterns].sort()),
        scenes.length > 0 && formatNames('scene', sortDistinct(scenes)),
        groups.length > 0 &&
          `the pads of ${formatNames('group', [...groups].sort())}`,
        pads.length > 0 && formatNames('pad', pads.map(padName)),
        sounds.length > 0 && count(sounds.length, 'sound'),
      ];
      return listed(parts.filter(part => part !== false));
    }
  }
}

/** Also names a project or numbers that differ from the backup's: "scene 3 to project 4 as scene 1". */
export function describeRestoredSelection(
  selection: Selection,
  [write]: readonly ProjectWrite[],
): string {
  const name = describeSelection(selection);
  if (selection.kind !== 'parts' || !write) {
    return name;
  }
  const isRenumbered = [...write.patterns, ...write.scenes].some(
    ({ from, to }) => from !== to,
  );
  const newName = describeSelection({
    kind: 'parts',
    from: write.to,
    patterns: write.patterns.map(({ to }) => to),
    scenes: write.scenes.map(({ to }) => to),
  });
  const phrases = [
    name,
    write.to !== write.from && `to project ${write.to}`,
    isRenumbered && `as ${newName}`,
  ];
  return phrases.filter(Boolean).join(' ');
}

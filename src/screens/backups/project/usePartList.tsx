import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { hasRecordedEvents } from '../../../music/backup';
import { scenesOf } from '../../../music/blankProject';
import { numbersUpTo } from '../../../music/limits';
import { listRecordedPatterns } from '../../../music/patterns';
import { count } from '../../../text/quantities';
import type { Group, PatternId } from '../../../types/ids';
import type { StatusLabel } from '../describeBackup';
import { SelectionHeader } from '../detail/SelectionHeader';
import type { SoundEntry } from '../detail/soundEntries';
import { SoundRow } from '../detail/SoundRow';
import { PatternRow, SceneRow } from './PassageRows';
import type { ProjectSource } from './ProjectSource';
import type { PartSelection } from './usePartSelection';
import { usePatternStatus } from './usePatternStatus';

export type PartTab = 'patterns' | 'pads' | 'scenes' | 'sounds';

interface Options {
  source: ProjectSource;
  tab: PartTab;
  group: Group;
  soundEntries: readonly SoundEntry[];
  selection: PartSelection;
}

interface PartList {
  heading: ReactElement | null;
  rows: { id: string | number; element: ReactElement }[];
}

function buildEmptyList(message: string): PartList {
  return { heading: <Notice message={message} />, rows: [] };
}

function buildPatternList(
  { source, group, selection: { patterns } }: Options,
  getStatus: (id: PatternId) => StatusLabel | null,
): PartList {
  const ids = listRecordedPatterns(source.project, group);
  if (ids.length === 0) {
    return buildEmptyList(
      hasRecordedEvents(source.project)
        ? `Nothing is recorded in group ${group}. Try another group.`
        : 'This project has no patterns.',
    );
  }
  return {
    heading: (
      <SelectionHeader
        title={count(ids.length, 'pattern')}
        items={ids}
        selection={patterns}
      />
    ),
    rows: ids.map(id => ({
      id,
      element: (
        <PatternRow
          source={source}
          id={id}
          status={getStatus(id)}
          selection={patterns}
        />
      ),
    })),
  };
}

function buildSceneList({ source, selection: { scenes } }: Options): PartList {
  const numbers = numbersUpTo(scenesOf(source.project).length);
  return {
    heading: (
      <SelectionHeader
        title={count(numbers.length, 'scene')}
        items={numbers}
        selection={scenes}
      />
    ),
    rows: numbers.map(number => ({
      id: number,
      element: (
        <SceneRow source={source} sceneNumber={number} selection={scenes} />
      ),
    })),
  };
}

function buildSoundList({
  source,
  soundEntries,
  selection: { sounds },
}: Options): PartList {
  if (soundEntries.length === 0) {
    return buildEmptyList('No pad of this project has a sound.');
  }
  const storedSlots = soundEntries
    .filter(entry => entry.stored)
    .map(entry => entry.slot);
  return {
    heading: (
      <SelectionHeader
        title={count(storedSlots.length, 'sound')}
        items={storedSlots}
        selection={sounds}
      />
    ),
    rows: soundEntries.map(entry => ({
      id: entry.slot,
      element: (
        <SoundRow
          backupId={source.summary.id}
          entry={entry}
          selection={sounds}
        />
      ),
    })),
  };
}

/** The heading and rows of one tab. All tabs share one FlashList, so that the header keeps its state. */
export function usePartList(options: Options): PartList {
  const getPatternStatus = usePatternStatus(options.source);
  switch (options.tab) {
    case 'patterns':
      return buildPatternList(options, getPatternStatus);
    case 'scenes':
      return buildSceneList(options);
    case 'sounds':
      return buildSoundList(options);
    case 'pads':
      return { heading: null, rows: [] };
  }
}

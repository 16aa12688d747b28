import equal from 'fast-deep-equal';
import { GROUPS, type PatternId } from '../../types/ids';
import { scenesOf } from '../blankProject';
import { padAt, padName } from '../pads';
import { eventsBetween } from '../patterns';
import type { Pad, PatternEvent, Project } from '../project';
import type {
  ArrangementChange,
  Change,
  PadChange,
  PatternChange,
} from './edit';
import { subtractEvents } from './eventLists';

/** One value of a project that a unit stores. */
interface ProjectField {
  key: string;
  readValue(project: Project): unknown;
}

function createBarsField(id: PatternId): ProjectField {
  return {
    key: `${id} bars`,
    readValue: project => project.patterns[id]?.bars,
  };
}

/** The value is the number of such events. It is undefined without the pattern, which a cut write may have lost. */
function createEventField(id: PatternId, event: PatternEvent): ProjectField {
  return {
    key: `${id} ${JSON.stringify(event, Object.keys(event).sort())}`,
    readValue(project) {
      const events = project.patterns[id]?.events;
      const eventsOnTick =
        events && eventsBetween(events, event.tick, event.tick + 1);
      return eventsOnTick?.filter(other => equal(other, event)).length;
    },
  };
}

function listPatternFields(change: PatternChange): ProjectField[] {
  const { rest: removedEvents, missing: addedEvents } = subtractEvents(
    change.before?.events ?? [],
    change.after?.events ?? [],
  );
  const eventFields = [...removedEvents, ...addedEvents].map(event =>
    createEventField(change.pattern, event),
  );
  return [createBarsField(change.pattern), ...eventFields];
}

function listPadFields({ pad, before, after }: PadChange): ProjectField[] {
  return (Object.keys(after) as (keyof Pad)[])
    .filter(name => !equal(before[name], after[name]))
    .map(name => ({
      key: `${padName(pad)} ${name}`,
      readValue(project) {
        const value = padAt(project, pad)[name];
        return typeof value === 'number' ? Math.fround(value) : value;
      },
    }));
}

function listIndexes(...lists: (readonly unknown[] | null)[]): number[] {
  const length = Math.max(...lists.map(list => list?.length ?? 0));
  return Array.from({ length }, (_, index) => index);
}

function listSceneFields(change: ArrangementChange): ProjectField[] {
  const { before, after, renumbers } = change;
  const changedIndexes = listIndexes(before.scenes, after.scenes).filter(
    index => renumbers || !equal(before.scenes[index], after.scenes[index]),
  );
  return changedIndexes.flatMap(index => {
    const signatureField: ProjectField = {
      key: `scene ${index} signature`,
      readValue: project => scenesOf(project)[index]?.signature,
    };
    // A write replaces pattern number 0 with any free number.
    const patternFields = GROUPS.filter(
      group => after.scenes[index]?.patterns[group] !== 0,
    ).map<ProjectField>(group => ({
      key: `scene ${index} ${group}`,
      readValue: project => scenesOf(project)[index]?.patterns[group],
    }));
    return [signatureField, ...patternFields];
  });
}

/** Lists every position, because an insertion elsewhere can shift the expected scene into a changed one. */
function listSongFields({ before, after }: ArrangementChange): ProjectField[] {
  if (equal(before.song, after.song)) {
    return [];
  }
  return listIndexes(before.song, after.song).map(index => ({
    key: `song ${index}`,
    readValue: project => project.song?.[index],
  }));
}

/** The fields that `change` sets. Scene labels are not among them, nor is the song unless `hasSongs`. */
export function listChangedFields(
  change: Change,
  hasSongs: boolean,
): ProjectField[] {
  switch (change.target) {
    case 'events':
      return [...change.before, ...change.after].map(event =>
        createEventField(change.pattern, event),
      );
    case 'pattern':
      return listPatternFields(change);
    case 'bars':
      return [createBarsField(change.pattern)];
    case 'arrangement':
      return [
        ...listSceneFields(change),
        ...(hasSongs ? listSongFields(change) : []),
      ];
    case 'tempo':
      return [{ key: 'tempo', readValue: ({ tempo }) => Math.fround(tempo) }];
    case 'pad':
      return listPadFields(change);
    case 'liveLoops':
      return [{ key: 'liveLoops', readValue: project => project.hasLiveLoops }];
  }
}

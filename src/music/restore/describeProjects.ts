import type { ProjectNumber } from '../../types/ids';
import { holdsMusic, numberedKeys } from '../backup';
import { padName } from '../pads';
import { changedPads, projectsEndingLiveLoops } from './consequences';
import { about, type Line } from './phrases';
import type { Placement, ProjectWrite, RestoreFacts } from './plan';
import type { Situation, UnitContents } from './request';
import { hasPad } from './slotUsers';

function hasMusicIn(
  { projects }: UnitContents,
  number: ProjectNumber,
): boolean {
  const project = projects[number];
  return project !== undefined && holdsMusic(project);
}

function describePlacements(
  noun: string,
  placements: readonly Placement<string | number>[],
  project: ProjectNumber,
): Line[] {
  const say = (list: Line[0], saying: string, isThere: boolean): Line[] => {
    const these = placements.filter(
      ({ outcome }) => (outcome === 'alreadyThere') === isThere,
    );
    const inPlace = these.filter(({ from, to }) => from === to);
    const moved = these.filter(({ from, to }) => from !== to);
    return [
      ...about(
        list,
        noun,
        inPlace.map(({ to }) => to),
        saying,
      ),
      ...moved.flatMap(({ from, to }) =>
        about(list, noun, [from], `${saying} as ${noun} ${to}`),
      ),
    ];
  };
  const replaced = placements
    .filter(({ outcome }) => outcome === 'replaces')
    .map(({ to }) => to);
  return [
    ...say('changes', `{goes|go} into project ${project}`, false),
    ...say('alreadyThere', `{is|are} already in project ${project}`, true),
    ...about(
      'replaced',
      noun,
      replaced,
      `of project ${project} {is|are} replaced`,
    ),
  ];
}

function describeParts(
  write: ProjectWrite,
  { backup, unit }: Situation,
): Line[] {
  const { from, to, pads } = write;
  const changed = changedPads(write, unit);
  const same = pads.filter(id => !hasPad(changed, id));
  const inUse = changed.filter(
    ({ group, pad }) => unit.projects[to]?.pads[group][pad - 1].slot,
  );
  const losses = backup.losses?.[from]?.pads ?? [];
  return [
    ...describePlacements('pattern', write.patterns, to),
    ...describePlacements('scene', write.scenes, to),
    ...about(
      'changes',
      'pad',
      changed.map(padName),
      `{goes|go} into project ${to}`,
    ),
    ...about(
      'replaced',
      'pad',
      inUse.map(padName),
      `of project ${to} {is|are} replaced`,
    ),
    ...about(
      'alreadyThere',
      'pad',
      same.map(padName),
      `{is|are} already in project ${to}`,
    ),
    ...losses
      .filter(({ pad }) => hasPad(pads, pad))
      .map(({ words }): Line => ['warnings', words]),
  ];
}

function describeWhole(
  facts: RestoreFacts,
  { backup, unit }: Situation,
): Line[] {
  const say = (
    list: Line[0],
    writes: ProjectWrite[],
    saying: string,
  ): Line[] => {
    const whole = writes.filter(({ base }) => base === 'backup');
    // Only a project that is restored alone can change its number.
    const moved = whole.find(({ from, to }) => from !== to);
    const as = moved ? ` as project ${moved.to}` : '';
    return about(
      list,
      'project',
      whole.map(({ from }) => from),
      saying + as,
    );
  };
  const written = (base: ProjectWrite['base']): ProjectWrite[] =>
    facts.writes.filter(write => write.base === base);
  const overMusic = written('backup')
    .map(({ to }) => to)
    .filter(to => hasMusicIn(unit, to));
  const emptied = written('blank').map(({ to }) => to);
  return [
    ...say('changes', facts.writes, '{goes|go} onto the sampler'),
    ...say('alreadyThere', facts.matching, '{is|are} already on the sampler'),
    ...about(
      'replaced',
      'project',
      overMusic,
      'on the sampler {is|are} replaced',
    ),
    ...about('replaced', 'project', emptied, 'on the sampler {is|are} emptied'),
    ...written('backup').flatMap(({ from }) =>
      (backup.losses?.[from]?.whole ?? []).map((words): Line => [
        'warnings',
        `Project ${from}: ${words}`,
      ]),
    ),
  ];
}

/** "Everything" that leaves some of the unit's projects alone says which. */
function describeUntouched(
  facts: RestoreFacts,
  { backup, unit }: Situation,
): Line[] {
  const damaged = backup.damagedProjects ?? [];
  const covered = [...facts.writes, ...facts.matching].map(({ to }) => to);
  const untouched = numberedKeys(unit.projects)
    .filter(number => !covered.includes(number) && !damaged.includes(number))
    .filter(number => hasMusicIn(unit, number));
  const stay = 'so the sampler keeps its own';
  return [
    ...about(
      'warnings',
      'project',
      damaged,
      `{is|are} damaged in the backup, ${stay}`,
    ),
    ...about(
      'warnings',
      'project',
      untouched,
      `{has|have} no music in the backup, ${stay}`,
    ),
  ];
}

export function describeProjects(
  facts: RestoreFacts,
  situation: Situation,
): Line[] {
  const { unit, request } = situation;
  return [
    ...[...facts.writes, ...facts.matching]
      .filter(({ base }) => base === 'unit')
      .flatMap(write => describeParts(write, situation)),
    ...describeWhole(facts, situation),
    ...(request.kind === 'everything'
      ? describeUntouched(facts, situation)
      : []),
    ...projectsEndingLiveLoops(facts, unit).map((number): Line => [
      'warnings',
      `The loops of project ${number} will no longer start by themselves.`,
    ]),
  ];
}

import { formatTempo } from '../../text/quantities';
import type { PadId, ProjectNumber } from '../../types/ids';
import { describePadLoss, hasMusic, getNumberedKeys } from '../backup';
import { hasPad, padAt, padName } from '../pads';
import { buildLines, type Line } from './messages';
import type { Placement, ProjectWrite, RestoreAnalysis } from './plan';
import type { PlanInput, UnitContents } from './request';
import { findChangedPads, findProjectsLosingLiveLoops } from './sideEffects';

function hasMusicIn(
  { projects }: UnitContents,
  number: ProjectNumber,
): boolean {
  const project = projects[number];
  return project !== undefined && hasMusic(project);
}

function describePlacements(
  noun: string,
  placements: readonly Placement<string | number>[],
  project: ProjectNumber,
): Line[] {
  const describeItems = (
    list: Line[0],
    template: string,
    isThere: boolean,
  ): Line[] => {
    const matching = placements.filter(
      ({ outcome }) => (outcome === 'alreadyThere') === isThere,
    );
    const inPlace = matching.filter(({ from, to }) => from === to);
    const moved = matching.filter(({ from, to }) => from !== to);
    return [
      ...buildLines(
        list,
        noun,
        inPlace.map(({ to }) => to),
        template,
      ),
      ...moved.flatMap(({ from, to }) =>
        buildLines(list, noun, [from], `${template} as ${noun} ${to}`),
      ),
    ];
  };
  const replaced = placements
    .filter(({ outcome }) => outcome === 'replaces')
    .map(({ to }) => to);
  return [
    ...describeItems('changes', `{goes|go} into project ${project}`, false),
    ...describeItems(
      'alreadyThere',
      `{is|are} already in project ${project}`,
      true,
    ),
    ...buildLines(
      'replaced',
      noun,
      replaced,
      `of project ${project} {is|are} replaced`,
    ),
  ];
}

/** The tempo belongs to the project, so restored scenes take the destination's. */
function describeTempoChange(
  { from, to, scenes, result }: ProjectWrite,
  { backup }: PlanInput,
): Line[] {
  const tempo = formatTempo(result.tempo);
  const sourceTempo = formatTempo((backup.projects[from] ?? result).tempo);
  return scenes.length > 0 && tempo !== sourceTempo
    ? [
        [
          'warnings',
          `Project ${to} stays at ${tempo} BPM. In the backup, the tempo is ${sourceTempo}.`,
        ],
      ]
    : [];
}

function describeParts(write: ProjectWrite, input: PlanInput): Line[] {
  const { backup, unit } = input;
  const { from, to, pads } = write;
  const changed = findChangedPads(write, unit);
  const same = pads.filter(
    id => !hasPad(changed, id) && padAt(write.result, id).slot > 0,
  );
  const inUse = changed.filter(
    ({ group, pad }) => unit.projects[to]?.pads[group][pad - 1].slot,
  );
  const emptied = inUse.filter(id => padAt(write.result, id).slot === 0);
  const isFilled = (id: PadId): boolean => !emptied.includes(id);
  const losses = backup.losses?.[from]?.pads ?? [];
  return [
    ...describePlacements('pattern', write.patterns, to),
    ...describePlacements('scene', write.scenes, to),
    ...buildLines(
      'changes',
      'pad',
      changed.filter(isFilled).map(padName),
      `{goes|go} into project ${to}`,
    ),
    ...buildLines(
      'changes',
      'pad',
      write.shiftedPads.map(padName),
      '{has|have} another root note, so {its|their} notes shift to stay in tune',
    ),
    ...buildLines(
      'replaced',
      'pad',
      inUse.filter(isFilled).map(padName),
      `of project ${to} {is|are} replaced`,
    ),
    ...buildLines(
      'replaced',
      'pad',
      emptied.map(padName),
      `of project ${to} {is|are} emptied`,
    ),
    ...buildLines(
      'alreadyThere',
      'pad',
      same.map(padName),
      `{is|are} already in project ${to}`,
    ),
    ...describeTempoChange(write, input),
    ...losses
      .map(loss => ({
        ...loss,
        pads: loss.pads.filter(id => hasPad(pads, id)),
      }))
      .filter(loss => loss.pads.length > 0)
      .map((loss): Line => ['warnings', describePadLoss(loss)]),
  ];
}

function describeWholeProjects(
  analysis: RestoreAnalysis,
  { backup, unit }: PlanInput,
): Line[] {
  const describeItems = (
    list: Line[0],
    writes: ProjectWrite[],
    template: string,
  ): Line[] => {
    const whole = writes.filter(({ base }) => base === 'backup');
    if (backup.projectName) {
      const name = `“${backup.projectName}”`;
      return whole.flatMap(({ to }) =>
        buildLines(list, 'project', [name], `${template} as project ${to}`),
      );
    }
    // Only a project that is restored alone can change its number.
    const moved = whole.find(({ from, to }) => from !== to);
    const suffix = moved ? ` as project ${moved.to}` : '';
    return buildLines(
      list,
      'project',
      whole.map(({ from }) => from),
      template + suffix,
    );
  };
  const getWritesByBase = (base: ProjectWrite['base']): ProjectWrite[] =>
    analysis.writes.filter(write => write.base === base);
  const overMusic = getWritesByBase('backup')
    .map(({ to }) => to)
    .filter(to => hasMusicIn(unit, to));
  const matchingWithMusic = analysis.matching.filter(({ result }) =>
    hasMusic(result),
  );
  const emptied = getWritesByBase('blank').map(({ to }) => to);
  return [
    ...describeItems('changes', analysis.writes, '{goes|go} onto the sampler'),
    ...describeItems(
      'alreadyThere',
      matchingWithMusic,
      '{is|are} already on the sampler',
    ),
    ...buildLines(
      'replaced',
      'project',
      overMusic,
      'on the sampler {is|are} replaced',
    ),
    ...buildLines(
      'replaced',
      'project',
      emptied,
      'on the sampler {is|are} emptied',
    ),
    ...getWritesByBase('backup').flatMap(({ from }) =>
      (backup.losses?.[from]?.whole ?? []).map((words): Line => [
        'warnings',
        `Project ${from}: ${words}`,
      ]),
    ),
  ];
}

/** Lists the projects that a full restore leaves unchanged. */
function describeSkippedProjects(
  analysis: RestoreAnalysis,
  { backup, unit }: PlanInput,
): Line[] {
  const damaged = backup.damagedProjects ?? [];
  const covered = [...analysis.writes, ...analysis.matching].map(
    ({ to }) => to,
  );
  const untouched = getNumberedKeys(unit.projects)
    .filter(number => !covered.includes(number) && !damaged.includes(number))
    .filter(number => hasMusicIn(unit, number));
  const stay = 'so the sampler keeps its own';
  return [
    ...buildLines(
      'warnings',
      'project',
      damaged,
      `{is|are} damaged in the backup, ${stay}`,
    ),
    ...buildLines(
      'warnings',
      'project',
      untouched,
      `{has|have} no music in the backup, ${stay}`,
    ),
  ];
}

export function describeProjects(
  analysis: RestoreAnalysis,
  input: PlanInput,
): Line[] {
  const { unit, request } = input;
  return [
    ...[...analysis.writes, ...analysis.matching]
      .filter(({ base }) => base === 'unit')
      .flatMap(write => describeParts(write, input)),
    ...describeWholeProjects(analysis, input),
    ...(request.kind === 'everything'
      ? describeSkippedProjects(analysis, input)
      : []),
    ...findProjectsLosingLiveLoops(analysis, unit).map((number): Line => [
      'warnings',
      `The loops of project ${number} will no longer start by themselves.`,
    ]),
  ];
}

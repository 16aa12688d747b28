import { getNumberedEntries } from '../../../src/music/backup';
import { BLANK_PROJECT } from '../../../src/music/blankProject';
import { numbersUpTo } from '../../../src/music/limits';
import type { RestoreWork } from '../../../src/music/restore/plan';
import type { UnitContents } from '../../../src/music/restore/request';
import { memoryCost } from '../../../src/music/sound';

/** An EP-133 whose other projects are unused. */
export function createUnit({
  projects = {},
  sounds = {},
  capacityBytes = 64e6,
  ...rest
}: Partial<UnitContents> = {}): UnitContents {
  const unused = numbersUpTo(9).map(number => [number, BLANK_PROJECT]);
  return {
    model: 'ep133',
    firmware: '2.5.1',
    projects: { ...Object.fromEntries(unused), ...projects },
    sounds,
    tuning: { sounds, templates: [] },
    capacityBytes,
    freeBytes: getNumberedEntries(sounds).reduce(
      (free, [, { size }]) => free - memoryCost(size),
      capacityBytes,
    ),
    ...rest,
  };
}

/** Returns `unit` after the first `steps` operations of `work`. */
export function applyWork(
  work: RestoreWork,
  unit: UnitContents,
  steps = Infinity,
) {
  const projects = { ...unit.projects };
  const sounds = { ...unit.sounds };
  const actions = [
    ...work.removals.map(slot => () => delete sounds[slot]),
    ...work.updates.map(({ slot, changes: { name, ...settings } }) => () => {
      const held = sounds[slot]!;
      sounds[slot] = {
        ...held,
        name: name ?? held.name,
        settings: { ...held.settings, ...settings },
      };
    }),
    ...work.uploads.map(({ to, sound }) => () => {
      if (sounds[to]) {
        throw new Error(`An upload overwrote slot ${to}`);
      }
      sounds[to] = sound;
    }),
    ...work.writes.map(write => () => (projects[write.to] = write.result)),
  ];
  actions.slice(0, steps).forEach(action => action());
  const { model, firmware, capacityBytes } = unit;
  return createUnit({ model, firmware, capacityBytes, projects, sounds });
}

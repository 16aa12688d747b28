import { compareBackups } from '../../../src/music/compare/compareBackups';
import { BEAT, BEAT_BACKUP, VOICE } from '../../support/backups/music';

const PROJECT = { ...BEAT_BACKUP, kind: 'project', where: 'in this backup' };
const SYSTEM = {
  kind: 'system',
  where: 'on the unit',
  projects: { 1: BEAT, 2: { ...BEAT, tempo: 90 } },
  sounds: { ...BEAT_BACKUP.sounds, 500: VOICE },
};

test.each([
  [PROJECT, SYSTEM],
  [SYSTEM, PROJECT],
])('a system’s other projects and sounds are ignored (%#)', (first, second) => {
  expect(compareBackups(first, second).same).toBe(true);
});

test('a sound that was replaced in the system is reported', () => {
  const system = { ...SYSTEM, sounds: { ...SYSTEM.sounds, 100: VOICE } };
  expect(compareBackups(PROJECT, system).summary).toBe(
    'Differences in 1 project and 1 sound.',
  );
});

test('two project backups are compared whatever their project numbers', () => {
  const other = { ...PROJECT, projects: { 7: { ...BEAT, tempo: 90 } } };
  expect(compareBackups(PROJECT, other).projects).toMatchObject([
    { differences: [{ part: 'tempo' }] },
  ]);
});

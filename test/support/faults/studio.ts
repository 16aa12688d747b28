import { blankProjectFile } from '../../../src/formats/project/projectFile';
import { changeEvents } from '../../../src/music/edits/changes';
import { numbersUpTo, PROJECT_COUNT } from '../../../src/music/limits';
import { MODEL_SKUS, NEWEST_FIRMWARE } from '../../../src/music/models';
import type { Project } from '../../../src/music/project';
import { connect } from '../../../src/state/connection/thunks';
import type { Model } from '../../../src/types/ids';
import { encodeContents } from '../backups/apps';
import { buildPak, ORIGIN } from '../backups/files';
import { importBytes } from '../backups/library';
import { BASS, BEAT, hits, KICK, SNARE, VOICE } from '../backups/music';
import { noiseSound } from '../backups/sounds';
import { LARGE_READ_PAGE_SIZE, type FakeUnitOptions } from '../fakeUnit';
import { note, padsWith, projectWith } from '../projects/builders';
import { InterruptibleApp } from './InterruptibleApp';

const LOOP_SETTINGS = {
  'sound.loopstart': 2,
  'sound.loopend': 40,
  'sound.pan': 4,
};
export const CLAP = noiseSound(30, {
  name: 'clap',
  size: 1000,
  settings: LOOP_SETTINGS,
});
export const BELL = noiseSound(31, { name: 'bell' });

const UNIT_CONTENTS = {
  projects: {
    1: BEAT,
    2: projectWith({
      pads: padsWith({
        A: { 1: { slot: 100, trimStart: 20, trimLength: 40 } },
      }),
    }),
  },
  sounds: {
    1: KICK,
    7: VOICE,
    100: { ...SNARE, settings: LOOP_SETTINGS },
    400: BASS,
  },
};

/** Differs from the unit in a pattern, a pad, the tempo, a sound's name, a sound's audio and the slots in use. */
export function buildOldBackup(model: Model) {
  const project = {
    ...BEAT,
    tempo: 97,
    pads: padsWith({
      A: { 1: { slot: 1, pan: 3 }, 2: { slot: 100 } },
      B: { 1: { slot: 400 } },
    }),
    patterns: { ...BEAT.patterns, A02: hits(2, 24, 120) },
  };
  const sounds = {
    1: { ...KICK, name: 'old kick' },
    100: CLAP,
    400: BASS,
    500: BELL,
  };
  const { projects } = encodeContents(
    { projects: { 1: project }, sounds },
    model,
  );
  const [sku] = MODEL_SKUS[model];
  return buildPak(projects, sounds, {
    ...ORIGIN,
    model,
    sku,
    baseSku: sku,
    firmware: NEWEST_FIRMWARE[model],
  });
}

export function buildNoteEdit(project: Project, tick: number) {
  const changes = [changeEvents(project, 'A01', [], [note({ pad: 1, tick })])];
  return { title: 'Added a note', detail: '', changes };
}

/** A connected app with work that could be lost: two projects, four sounds, a staged edit and a backup. */
export async function startStudio({
  model = 'ep133',
  ...options
}: FakeUnitOptions = {}) {
  const { projects, sounds } = encodeContents(UNIT_CONTENTS, model);
  // Without their 48 blank pads, the unused projects are much cheaper to read.
  const unusedProjects = numbersUpTo(PROJECT_COUNT).map(number => [
    number,
    blankProjectFile().bytes,
  ]);
  const app = new InterruptibleApp({
    model,
    contents: {
      projects: { ...Object.fromEntries(unusedProjects), ...projects },
      sounds,
    },
    readPageSize: 4 * LARGE_READ_PAGE_SIZE,
    ...options,
  });
  await app.start();
  await app.run(connect());
  await app.settle();
  await importBytes(app, buildOldBackup(model));
  await app.stage(project => buildNoteEdit(project, 48));
  return app;
}

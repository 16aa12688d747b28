import { blankPad } from '../../../dev/sampler/archive/padRecord';
import { FakeSampler } from '../../../dev/sampler/FakeSampler';
import { padAt } from '../../../src/music/pads';
import { loadStoredProjects } from '../../../src/state/projects/catalog';
import { selectUnfinishedRestore } from '../../../src/state/restore/selectors';
import { idOfHome } from '../../../src/storage/ProjectStore';
import { TABLE_NAMES } from '../../../src/storage/schema';
import type { Context } from '../../../src/workflows/Context';
import { findActiveSetup } from '../../../src/workflows/play/padSetups';
import { TestApp } from '../app/TestApp';
import { getSamplerState } from '../backups/samplerState';
import { computeContentId } from '../sync/records';

/** A restore that is started twice makes two of these. */
const SAFETY_BACKUP_PATTERN = /^Before (restoring|making room)/;

function sortByJson<Item>(items: Item[]) {
  return items.sort((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
}

/** Omits blank pads, which a unit adds to any project that it is sent. */
export function getUnitState(sampler: FakeSampler) {
  const { members, sounds } = getSamplerState(sampler);
  const blank = Buffer.from(blankPad(sampler.profile.model)).toString('hex');
  const usedMembers = Object.entries(members).filter(
    ([, hex]) => hex !== blank,
  );
  return { members: Object.fromEntries(usedMembers), sounds };
}

function describeProjects({ drafts }: Context) {
  return drafts
    .views()
    .map(({ record, draft }) => ({
      number: record.home?.number,
      name: record.name,
      sounds: record.sounds,
      pending: record.pending,
      notWritten: record.notWritten,
      stored: draft?.stored,
      staged: draft?.staged,
      hasEdits: draft!.edits.length > 0,
    }))
    .sort((a, b) =>
      `${a.number} ${a.name}`.localeCompare(`${b.number} ${b.name}`),
    );
}

function describeBackups({ backups }: Context) {
  const summaries = backups
    .getSummaries()
    .filter(({ name }) => !SAFETY_BACKUP_PATTERN.test(name));
  return Promise.all(
    summaries.map(async ({ id, name }) => {
      const { projects, sounds, absentProjects, absentSounds } =
        await backups.loadRecord(id);
      return { name, projects, sounds, absentProjects, absentSounds };
    }),
  );
}

async function describeStems({ bounces, services }: Context) {
  const stems = (await bounces.listRecords()).flatMap(record => record.stems);
  return Promise.all(
    stems.map(async ({ label, warnings, file }) => ({
      label,
      warnings,
      size: file && (await services.files.sizeOf(file.path)),
    })),
  );
}

/** What the unit holds and the app shows, without ids and times. */
export async function readObservedState(app: TestApp) {
  const { context } = app;
  const { kits, midiPatterns, padSetups, recordings } = context;
  await app.run(loadStoredProjects());
  return {
    unit: getUnitState(app.sampler),
    projects: describeProjects(context),
    unfinishedRestore: selectUnfinishedRestore(app.state),
    backups: sortByJson(await describeBackups(context)),
    stems: await describeStems(context),
    kits: sortByJson(
      kits
        .listRecords()
        .map(({ name, pads, sounds }) => ({ name, pads, sounds })),
    ),
    midiPatterns: midiPatterns.listRecords().map(({ content }) => content),
    recordingCount: recordings.listRecords().length,
    activePadSetups: padSetups.listRecords().filter(setup => {
      const { stored } = context.drafts.current(idOfHome(setup.home)).draft;
      return findActiveSetup([setup], setup, padAt(stored, setup.pad));
    }),
  };
}

/** Undoing the commit of an app-only project keeps its music, but does not stage its edits again. */
export function omitEditBoundary(
  state: Awaited<ReturnType<typeof readObservedState>>,
) {
  const projects = state.projects.map(project =>
    project.number ? project : { ...project, stored: null, hasEdits: null },
  );
  return { ...state, projects };
}

/** The SHA-256 of each project and sound on the unit. */
export function listUnitDigests(sampler: FakeSampler) {
  const { projects, sounds } = sampler.snapshot();
  const pcms = Object.values(sounds).map(sound => sound.pcm);
  return [...Object.values(projects), ...pcms].map(computeContentId);
}

/** The content files that records refer to. The sound cache is left out, since the user can clear it. */
export async function listRetainedDigests({ context }: TestApp) {
  const tableNames = TABLE_NAMES.filter(name => name !== 'unit_sounds');
  return [...(await context.records.listReferencedContents(tableNames))];
}

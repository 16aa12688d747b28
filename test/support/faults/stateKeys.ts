import { TestApp } from '../app/TestApp';
import { listUnitDigests } from './observedState';

const IDS_AND_TIMES =
  /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|\d{4}-\d\d-\d\dT[\d:.]+Z/g;

/** A stored `Failure` is only displayed. */
const FAILURE = /\{\\"code\\":[^}]*\}/g;

/** Equal for two apps that behave the same after a reload. */
export function getDurableKey({ sampler, storage }: TestApp) {
  const entries = [
    ...storage.database.stored.values(),
    ...storage.files.stored.keys(),
    ...storage.keyValues.stored.values(),
  ];
  return JSON.stringify([
    entries
      .map(entry => entry.replace(IDS_AND_TIMES, '').replace(FAILURE, ''))
      .sort(),
    storage.files.diskFull,
    listUnitDigests(sampler),
    sampler.soundSlots().map(slot => [slot, sampler.soundMetadata(slot)]),
    sampler.openProject,
    sampler.state,
    sampler.unit.streams.isSpoiled,
  ]);
}

/** Adds what a running app remembers of a failure. */
export function getSessionKey(app: TestApp) {
  const { connection, projects, toast } = app.state;
  const memory = JSON.stringify([
    connection,
    toast.shown,
    Object.values(projects.views).map(view => [view!.record, view!.editCount]),
    app.context.uploadQueue.getState(),
  ]);
  return getDurableKey(app) + memory.replace(IDS_AND_TIMES, '');
}

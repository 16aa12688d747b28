import { formatSlot } from '../../music/backup';
import type { SliceAssignment } from '../../music/chop/slicePads';
import { NEWEST_FIRMWARE, type Target } from '../../music/models';
import type { EditableSound } from '../../music/sampleEdit/SampleEdit';
import type { KitRecord } from '../../storage/KitStore';
import type { StoredSound } from '../../storage/SoundStore';
import type { Serial } from '../../types/ids';
import { chopToPads } from '../../workflows/sampleEditor/chopToPads';
import { detectSliceRoots } from '../../workflows/sampleEditor/detectSliceRoots';
import {
  addKitSlices,
  addKitSounds,
  createEmptyKit,
} from '../../workflows/sampleEditor/kitSounds';
import { replaceSound } from '../../workflows/sampleEditor/replaceSound';
import { storeSounds } from '../../workflows/sampleEditor/storeSounds';
import { shareSounds } from '../../workflows/samples/shareSounds';
import { requireWritableUnit } from '../../workflows/unit/connectedUnit';
import { confirmFirstBackup } from '../backups/backupOffer';
import { selectUnit } from '../connection/slice';
import { editKit } from '../kits/thunks';
import type { RootState, Thunk } from '../store';
import { showToast } from '../toast';
import { runJournaledSave, type JournaledSave } from './journaledSave';
import type {
  Destination,
  SaveProgress,
  SaveRequest,
  SaveResult,
} from './SaveRequest';
import { SAVE_SOUNDS_JOB, saveToSlots } from './saveToSlots';

/** The connected unit, or else the last model. With neither, the model that has every feature. */
export function selectEditorTarget(state: RootState): Target {
  const unit = selectUnit(state);
  const model = unit?.model ?? state.settings.lastModel ?? 'ep40';
  return { model, firmware: unit?.firmware ?? NEWEST_FIRMWARE[model] };
}

/** Resolves with the serial of the unit to write to. */
function prepareWrite(expectedSerial?: Serial): Thunk<Promise<Serial>> {
  return async (dispatch, _getState, { link }) => {
    const { serial } = requireWritableUnit(link, expectedSerial);
    await dispatch(confirmFirstBackup());
    return serial;
  };
}

function saveWithJournal(
  sound: StoredSound,
  destination: Extract<Destination, { kind: 'replace' | 'pads' }>,
  progress: SaveProgress,
): Thunk {
  return async (dispatch, _getState, context) => {
    const target = destination.kind === 'replace' ? destination.target : null;
    const save: JournaledSave = {
      serial: await dispatch(prepareWrite(target?.serial)),
      title: target
        ? `Replacing sound ${formatSlot(target.slot)}`
        : 'Chopping to pads',
      start: (visit, job) =>
        destination.kind === 'replace'
          ? replaceSound(context, visit, sound, destination, job)
          : chopToPads(context, visit, sound, destination, job),
    };
    return dispatch(runJournaledSave(save, progress));
  };
}

/** Resolves with the kit's id. */
function saveToKit(
  kitId: string | null,
  newKitName: string,
  update: (kit: KitRecord) => KitRecord,
): Thunk<Promise<string>> {
  return async (dispatch, getState, context) => {
    const existing = kitId ? context.kits.findRecord(kitId) : null;
    if (existing) {
      await dispatch(
        editKit(existing.id, `Added to “${existing.name}”`, update),
      );
      return existing.id;
    }
    const { model } = selectEditorTarget(getState());
    const kit = update(createEmptyKit(context, newKitName, model));
    await context.kits.saveRecord(kit);
    dispatch(showToast(`Saved the kit “${kit.name}” in Backups`));
    return kit.id;
  };
}

/** Detects the roots of the slices, unless `assignment` has roots already. */
function addSliceRoots(
  sound: EditableSound,
  assignment: SliceAssignment,
): Thunk<Promise<SliceAssignment>> {
  return async (_dispatch, _getState, context) => {
    if (assignment.roots) {
      return assignment;
    }
    const roots = await context.jobs.run(
      SAVE_SOUNDS_JOB,
      'Finding root notes',
      job => detectSliceRoots(context, sound, assignment.slices, job),
    );
    return { ...assignment, roots };
  };
}

/** Rejects with an `AppError`, which is `cancelled` if the user backs out. */
export function saveSounds(
  { sounds, format, destination }: SaveRequest,
  progress: SaveProgress,
): Thunk<Promise<SaveResult>> {
  return async (dispatch, _getState, context) => {
    const stored = await context.jobs.run(
      SAVE_SOUNDS_JOB,
      'Preparing to save',
      job => storeSounds(context, sounds, format, job),
    );
    const [sound] = stored;
    let kitId: string | null = null;
    switch (destination.kind) {
      case 'replace':
        await dispatch(saveWithJournal(sound, destination, progress));
        break;
      case 'pads': {
        const assignment = await dispatch(
          addSliceRoots(sounds[0], destination.assignment),
        );
        const withRoots = { ...destination, assignment };
        await dispatch(saveWithJournal(sound, withRoots, progress));
        return { destination: withRoots, kitId };
      }
      case 'slots': {
        const serial = await dispatch(prepareWrite());
        await dispatch(
          saveToSlots(serial, stored, destination.firstSlot, progress),
        );
        break;
      }
      case 'kit':
        kitId = await dispatch(
          saveToKit(
            destination.kitId,
            destination.newKitName ?? sound.info.name,
            kit => addKitSounds(kit, stored),
          ),
        );
        break;
      case 'slicedKit': {
        const assignment = await dispatch(
          addSliceRoots(sounds[0], destination.assignment),
        );
        kitId = await dispatch(
          saveToKit(null, sound.info.name, kit =>
            addKitSlices(kit, sound, assignment),
          ),
        );
        break;
      }
      case 'files':
        await context.jobs.run(SAVE_SOUNDS_JOB, 'Preparing to share', job =>
          shareSounds(context, stored, job),
        );
        break;
    }
    return { destination, kitId };
  };
}

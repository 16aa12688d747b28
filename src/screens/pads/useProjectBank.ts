import { useMemo } from 'react';
import { useAuditionNote } from '../../hooks/useAuditionNote';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWorkflows } from '../../hooks/useWorkflows';
import type { Draft } from '../../music/edits/draft';
import {
  describePadOperation,
  planPadOperation,
  type PadOperation,
} from '../../music/padEdits/padOperation';
import { isSupertone, padAt } from '../../music/pads';
import type { LinkStatus } from '../../services/DeviceLink';
import { assignLocalPadSound } from '../../state/localProjects/thunks';
import { changeUnitPads } from '../../state/pads/changeUnitPads';
import { stagePlanned } from '../../state/projects/planning';
import { undo } from '../../state/projects/staging';
import { showToast, toastingFailure } from '../../state/toast';
import type { ProjectHome, ProjectRecord } from '../../storage/ProjectStore';
import type { StoredSound } from '../../storage/SoundStore';
import { GROUPS, type PadId } from '../../types/ids';
import { getTuningData } from '../../workflows/drafts/getTuningData';
import { writeTargetOf } from '../../workflows/drafts/writeTarget';
import { createPadSource } from '../../workflows/kits/kitSources';
import type { RestoreSource } from '../../workflows/restore/RestoreSource';
import { EMPTY_BANK, MAX_AUTOMATIC_DOWNLOAD, type PadBank } from './PadBank';

/** A sound that must be uploaded before `pad` can play it. */
export interface PadUpload {
  home: ProjectHome;
  pad: PadId;
  source: RestoreSource;
}

export interface BankProject {
  record: ProjectRecord;
  draft: Draft;
  isReading: boolean;
}

const NO_DEVICE = 'Connect a device';

function getBlockedReason(
  status: LinkStatus,
  home: ProjectHome | null,
): string | null {
  if (!home) {
    return null;
  }
  if (status.state !== 'connected' || status.unit.serial !== home.serial) {
    return NO_DEVICE;
  }
  if (status.restart) {
    return 'Switch the unit off and on first.';
  }
  return status.unit.model ? null : 'Padloft only reads from this model.';
}

/** The chosen project as a bank. Changes are written to its unit, or staged if it is app-only. */
export function useProjectBank(
  project: BankProject | null,
  soundInfos: PadBank['soundInfos'],
  onUploadNeeded: (upload: PadUpload) => void,
): PadBank {
  const dispatch = useAppDispatch();
  const context = useWorkflows();
  const auditionNote = useAuditionNote();
  const chosen = useAppSelector(state => state.projects.chosen);
  const home = chosen?.home ?? null;
  const { sounds } = project?.record ?? EMPTY_BANK.owner;
  const blockedReason = useAppSelector(state =>
    getBlockedReason(state.connection, home),
  );
  const owner = useMemo(() => ({ home, sounds }), [home, sounds]);

  return useMemo((): PadBank => {
    if (!chosen) {
      return EMPTY_BANK;
    }
    if (!project) {
      const { id } = chosen;
      return { ...EMPTY_BANK, id, status: 'notLoaded', owner, blockedReason };
    }
    const { record, draft, isReading } = project;
    const { id, model, firmware } = record;

    async function applyOperation(operation: PadOperation): Promise<void> {
      if (home) {
        return dispatch(changeUnitPads(home, operation));
      }
      const tuning = getTuningData(context, owner);
      const edit = planPadOperation(draft.staged, operation, tuning);
      if (dispatch(stagePlanned(() => edit))) {
        dispatch(showToast(describePadOperation(operation), undo(id)));
      }
    }

    async function assignSound(pad: PadId, sound: StoredSound): Promise<void> {
      if (!home) {
        return dispatch(assignLocalPadSound(pad, sound));
      }
      const unitSound = context.projectSounds.findStoredSound(
        owner,
        sound.slot,
      );
      if (unitSound?.content === sound.content) {
        return applyOperation({
          kind: 'assign',
          pad,
          slot: sound.slot,
          sound: unitSound.info,
        });
      }
      const target = writeTargetOf(context.units, {
        serial: home.serial,
        model,
        firmware,
      });
      onUploadNeeded({
        home,
        pad,
        source: await createPadSource(
          context,
          draft.staged,
          pad,
          sound,
          target.model,
        ),
      });
    }

    function playPad(padId: PadId): void {
      const pad = padAt(draft.staged, padId);
      const hasAudio =
        isSupertone(pad) ||
        context.projectSounds.findStoredSound(owner, pad.slot);
      const isLargeSound =
        (soundInfos[pad.slot]?.size ?? 0) > MAX_AUTOMATIC_DOWNLOAD;
      const isUnitBusy =
        context.link.notesReadyAt() > context.services.clock.now();
      if (blockedReason === NO_DEVICE && !hasAudio) {
        dispatch(showToast(`${NO_DEVICE} to hear this sound`));
      } else if (!hasAudio && isLargeSound && isUnitBusy) {
        // The audition would fall back to downloading the sound.
        dispatch(
          showToast(
            blockedReason ??
              'The unit is busy. Tap the pad again in a few seconds.',
          ),
        );
      } else {
        auditionNote(padId);
      }
    }

    return {
      id,
      status: isReading ? 'readingNames' : 'loaded',
      project: draft.staged,
      storedProject: draft.stored,
      groups: GROUPS,
      target: model && { model, firmware },
      owner,
      soundInfos,
      blockedReason,
      applyOperation,
      assignSound: (pad, sound) =>
        dispatch(toastingFailure(() => assignSound(pad, sound))),
      playPad,
    };
  }, [
    blockedReason,
    chosen,
    context,
    dispatch,
    project,
    home,
    onUploadNeeded,
    owner,
    auditionNote,
    soundInfos,
  ]);
}

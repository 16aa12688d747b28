import { useMemo } from 'react';
import { getKitTarget } from '../../../formats/kit/kitFile';
import { usePlayer } from '../../../hooks/usePlayer';
import { useAppDispatch } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { buildKitProject, listKitGroups } from '../../../music/kit';
import { describePadOperation } from '../../../music/padEdits/padOperation';
import { padAt, padName } from '../../../music/pads';
import { editKit } from '../../../state/kits/thunks';
import { toastingFailure } from '../../../state/toast';
import type { KitRecord } from '../../../storage/KitStore';
import {
  applyKitOperation,
  assignKitSound,
  getKitSoundInfos,
} from '../../../workflows/kits/kitRecords';
import type { PadBank } from '../../pads/PadBank';

/** A kit or snapshot as a bank. Every change is stored at once. */
export function useKitBank(kit: KitRecord): PadBank {
  const dispatch = useAppDispatch();
  const player = usePlayer();
  const { noteTemplates, projectSounds } = useWorkflows();

  return useMemo((): PadBank => {
    const project = buildKitProject(kit);
    const owner = { home: null, sounds: kit.sounds };
    return {
      id: kit.id,
      project,
      status: 'loaded',
      storedProject: project,
      groups: listKitGroups(kit.kind),
      target: getKitTarget(kit.model),
      owner,
      soundInfos: getKitSoundInfos(kit),
      blockedReason: null,
      applyOperation: operation =>
        dispatch(
          editKit(kit.id, describePadOperation(operation), current =>
            applyKitOperation(current, operation),
          ),
        ),
      assignSound(pad, sound) {
        // Filling an empty pad loses nothing, and a toast would cover the next pads.
        const message =
          padAt(project, pad).slot > 0
            ? `Replaced the sound of pad ${padName(pad)}`
            : null;
        dispatch(
          toastingFailure(
            editKit(kit.id, message, current =>
              assignKitSound(current, pad, sound, noteTemplates.listRecords()),
            ),
          ),
        );
      },
      playPad: pad =>
        player.play(kit.id, async () => {
          const sounds = await projectSounds.loadCached(owner, [
            padAt(project, pad).slot,
          ]);
          return { kind: 'pad', project, pad, sounds };
        }),
    };
  }, [dispatch, kit, noteTemplates, player, projectSounds]);
}

import Eraser from 'lucide-react-native/icons/eraser';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useDraft, useProjectRecord } from '../../../hooks/useProject';
import { useStage } from '../../../hooks/useStage';
import { useAppDispatch } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { planClearPad } from '../../../music/padEdits/padSoundEdits';
import { padAt, padName } from '../../../music/pads';
import { assignLocalPadSound } from '../../../state/localProjects/thunks';
import type { PadId } from '../../../types/ids';
import { getTuningData } from '../../../workflows/drafts/getTuningData';
import { createStoredCatalog } from '../../../workflows/sounds/soundCatalogs';
import { SoundPicker } from '../../sounds/SoundPicker';

interface Props {
  pad: PadId;
  onClose: () => void;
}

/** Fills or clears a pad of the chosen app-only project. Mount it only while it is open. */
export function PadSoundPicker({ pad, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const stageEdit = useStage();
  const draft = useDraft();
  const record = useProjectRecord();
  const context = useWorkflows();
  const ownSounds = record?.sounds;
  const extraCatalogs = useMemo(
    () =>
      ownSounds?.length
        ? [
            createStoredCatalog(
              'project',
              'This project',
              async () => ownSounds,
            ),
          ]
        : [],
    [ownSounds],
  );
  const hasSound = draft !== null && padAt(draft.staged, pad).slot > 0;

  function clearPad(): void {
    onClose();
    const tuning = getTuningData(context, {
      home: null,
      sounds: ownSounds ?? [],
    });
    stageEdit(project => planClearPad(project, pad, tuning));
  }

  return (
    <SoundPicker
      title={`Sound for pad ${padName(pad)}`}
      firmware={record?.firmware}
      extraCatalogs={extraCatalogs}
      footer={
        hasSound && (
          <Button label="Clear this pad" icon={Eraser} onPress={clearPad} />
        )
      }
      onPick={sound => dispatch(assignLocalPadSound(pad, sound))}
      onClose={onClose}
    />
  );
}

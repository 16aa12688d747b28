import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useLayout } from '../../../hooks/useLayout';
import type { PlayTarget } from '../../../hooks/usePlayTarget';
import { useAppDispatch } from '../../../hooks/useStore';
import { editorMoved } from '../../../state/editor';
import { showToast } from '../../../state/toast';
import type { RecorderController } from '../../recording/useNoteRecorder';
import { RecordSheet } from './RecordSheet';

interface Props {
  target: PlayTarget | null;
  recorder: RecorderController;
}

export function RecordButton({ target, recorder }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { short, narrow } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    if (target) {
      dispatch(editorMoved(target.pad));
      setIsSheetOpen(true);
    } else {
      dispatch(
        showToast(
          'To record, connect a device or choose a project with sounds in Scenes.',
        ),
      );
    }
  }

  const action = {
    label: 'Record',
    icon: CircleDot,
    disabled: recorder.state.status !== 'idle',
    onPress: openSheet,
  };
  return (
    <>
      {short || narrow ? (
        <IconButton {...action} />
      ) : (
        <Button variant="quiet" {...action} />
      )}
      {isSheetOpen && target && (
        <RecordSheet
          target={target}
          recorder={recorder}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

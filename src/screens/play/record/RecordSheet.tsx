import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Dropdown } from '../../../components/Dropdown';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useEditorTarget } from '../../../hooks/useEditorTarget';
import type { PlayTarget } from '../../../hooks/usePlayTarget';
import { useDraft, useProjectRecord } from '../../../hooks/useProject';
import { useAppDispatch } from '../../../hooks/useStore';
import { scenesOf } from '../../../music/blankProject';
import { padName } from '../../../music/pads';
import { patternId } from '../../../music/patterns';
import { editorMoved } from '../../../state/editor';
import { chooseProject } from '../../../state/projects/reading';
import { formatProjectTitle } from '../../../text/projectTitle';
import { RecordOptions } from '../../recording/RecordOptions';
import { TakeMonitor } from '../../recording/TakeMonitor';
import type { RecorderController } from '../../recording/useNoteRecorder';
import { describeSharing } from '../../scenes/editor/frame/describeSharing';

interface Props {
  target: PlayTarget;
  recorder: RecorderController;
  onClose: () => void;
}

export function RecordSheet({
  target: { record, pad },
  recorder,
  onClose,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const draft = useDraft();
  const editorTarget = useEditorTarget();
  const isChosenProject = useProjectRecord()?.id === record.id;
  const sheetProps = {
    visible: true,
    title: `Record pad ${padName(pad)}`,
    onClose,
  };

  if (!isChosenProject || !draft) {
    const title = formatProjectTitle(record.home);
    return (
      <Sheet {...sheetProps}>
        <Notice
          message={`The keys play ${title}, but you are editing another project. Its staged edits are kept if you switch.`}
          actions={[
            {
              label: `Switch to ${title}`,
              onPress: () => dispatch(chooseProject(record)),
            },
          ]}
        />
      </Sheet>
    );
  }

  const sharingText = editorTarget && describeSharing(editorTarget);
  const sceneOptions = scenesOf(draft.staged).map(({ patterns }, index) => ({
    value: index + 1,
    label: `Scene ${index + 1} · pattern ${patternId(pad.group, patterns[pad.group])}`,
  }));

  function startRecording(): void {
    onClose();
    recorder.toggleRecording();
  }

  return (
    <Sheet
      {...sheetProps}
      subtitle="The scene loops while you play. The take becomes a staged edit."
      footer={
        <ButtonRow>
          <Button
            label="Start recording"
            icon={CircleDot}
            variant="primary"
            disabled={!editorTarget}
            onPress={startRecording}
          />
        </ButtonRow>
      }
    >
      <Dropdown
        label="Record into"
        options={sceneOptions}
        value={editorTarget?.sceneNumber}
        onChange={scene => dispatch(editorMoved({ scene }))}
      />
      {editorTarget && (
        <TakeMonitor target={editorTarget} state={recorder.state} height={48} />
      )}
      <RecordOptions disabled={false} />
      {sharingText && (
        <Text variant="small" tone="soft">{`${sharingText}.`}</Text>
      )}
    </Sheet>
  );
}

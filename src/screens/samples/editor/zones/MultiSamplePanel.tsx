import FolderOpen from 'lucide-react-native/icons/folder-open';
import Piano from 'lucide-react-native/icons/piano';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { Row } from '../../../../components/Row';
import { RowGroup } from '../../../../components/RowGroup';
import { Section } from '../../../../components/Section';
import { Text } from '../../../../components/Text';
import type { FrameRange } from '../../../../music/frameRange';
import { MAX_ZONES } from '../../../../music/sampleEdit/zones';
import { count } from '../../../../text/quantities';
import type { SampleEditor } from '../useSampleEditor';
import type { ZoneControls } from './useZones';
import { ZoneEditor } from './ZoneEditor';

interface Props {
  editor: SampleEditor;
  controls: ZoneControls;
  slices: readonly FrameRange[];
  onSplit: () => void;
}

export function MultiSamplePanel({
  editor,
  controls,
  slices,
  onSplit,
}: Props): ReactElement {
  if (editor.isMultiSample) {
    return <ZoneEditor editor={editor} controls={controls} onSplit={onSplit} />;
  }
  const { isBusy } = controls;
  const canUseSlices = slices.length > 0 && slices.length <= MAX_ZONES;
  return (
    <Section title="Build a multi-sample">
      <RowGroup>
        <Row
          icon={Piano}
          title="Convert this sound"
          detail="It becomes the first zone"
          disabled={isBusy || !editor.result}
          onPress={controls.convertSound}
        />
        <Row
          icon={Scissors}
          title="From slices"
          detail={
            canUseSlices
              ? `The ${count(slices.length, 'slice')} set under Chop`
              : `Set 1 to ${MAX_ZONES} slices under Chop first`
          }
          disabled={isBusy || !canUseSlices}
          onPress={() => controls.addSlices(slices)}
        />
        <Row
          icon={FolderOpen}
          title="From files"
          detail="One note in each file"
          disabled={isBusy}
          onPress={controls.addFiles}
        />
      </RowGroup>
      <Text
        variant="small"
        tone="soft"
      >{`Up to ${MAX_ZONES} notes in one slot, each on its own range of keys. Padloft finds their root notes.`}</Text>
    </Section>
  );
}

import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button, type Action } from '../../../components/Button';
import { FooterBar } from '../../../components/FooterBar';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { useAppSelector } from '../../../hooks/useStore';
import {
  getAudioFormat,
  type AudioFormat,
} from '../../../music/processing/operations';
import { describeUnitLimit } from '../../../music/sampleEdit/unitLimits';
import { selectEditorTarget } from '../../../state/sampleEditor/saveSounds';
import { SPACE } from '../../../theme';
import { formatAudioSize, formatChannels, formatFrames } from './editorText';
import type { SampleEditor } from './useSampleEditor';

interface Props {
  editor: SampleEditor;
  format: AudioFormat;
  mainAction: Action;
}

export function EditorFooter({
  editor,
  format,
  mainAction,
}: Props): ReactElement {
  const target = useAppSelector(selectEditorTarget, shallowEqual);
  const { narrow } = useLayout();
  const size = formatAudioSize(format);
  const originalSize = formatAudioSize(getAudioFormat(editor.original.audio));
  const isTooLong = describeUnitLimit(format, false, target) !== null;
  const details = [
    formatFrames(format.frameCount, format.sampleRate),
    isTooLong ? 'too long' : !narrow && formatChannels(format),
  ];
  return (
    <FooterBar style={styles.bar}>
      <View role="status" aria-label="Resulting size" style={styles.summary}>
        <Text variant="strong" tone="accent" numberOfLines={1}>
          {size}
          {size !== originalSize && !narrow && (
            <Text variant="small" tone="soft">{` was ${originalSize}`}</Text>
          )}
        </Text>
        <Text
          variant="mono"
          tone={isTooLong ? 'warning' : 'soft'}
          numberOfLines={narrow ? 2 : 1}
        >
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <IconButton
        label="Undo edit"
        icon={Undo2}
        disabled={!editor.canUndo}
        onPress={editor.undo}
      />
      <IconButton
        label="Redo edit"
        icon={Redo2}
        disabled={!editor.canRedo}
        onPress={editor.redo}
      />
      <Button variant="primary" {...mainAction} style={styles.mainButton} />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  summary: { flex: 1 },
  mainButton: { minWidth: 96, marginLeft: SPACE.s },
});

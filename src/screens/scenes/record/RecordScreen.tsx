import { useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GroupPicker } from '../../../components/GroupPicker';
import { Text } from '../../../components/Text';
import { useConnection } from '../../../hooks/useConnection';
import {
  useEditorTarget,
  type EditorTarget,
} from '../../../hooks/useEditorTarget';
import { useLayout } from '../../../hooks/useLayout';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  DEFAULT_PAD_VELOCITY,
  type PadVelocityMode,
} from '../../../music/recording/padVelocity';
import { editorMoved } from '../../../state/editor';
import { SPACE, TOUCH_TARGET } from '../../../theme';
import { Screen } from '../../navigation/Screen';
import { RecordOptions } from '../../recording/RecordOptions';
import { TakeMonitor } from '../../recording/TakeMonitor';
import { useNoteRecorder } from '../../recording/useNoteRecorder';
import { describeSharing } from '../editor/frame/describeSharing';
import { SceneScreen } from '../editor/SceneScreen';
import { RecordFooter } from './RecordFooter';
import { RecordPads } from './RecordPads';
import { VelocityDropdown } from './VelocityDropdown';

function describeRecording(
  target: EditorTarget,
  isReplacing: boolean,
  hasUnit: boolean,
  velocityMode: PadVelocityMode,
): string {
  const sharingText = describeSharing(target);
  const { draft, group } = target;
  const hasSounds = draft.staged.pads[group].some(pad => pad.slot > 0);
  const playingAdvice = hasUnit
    ? 'Play here, or on the unit: stopped, with KEYS off.'
    : 'Play these pads, or connect a device to play its own.';
  const sentences = [
    hasSounds
      ? playingAdvice
      : `Group ${group} has no sounds yet, so a take will be silent.`,
    velocityMode === 'position' && 'A pad is louder towards its bottom edge.',
    isReplacing && `A take replaces the notes of ${target.patternId}.`,
    sharingText && `${sharingText}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

function Recorder({ target }: { target: EditorTarget }): ReactElement {
  const { draft, sceneNumber, group } = target;
  const dispatch = useAppDispatch();
  const { size, short } = useLayout();
  const { unit } = useConnection();
  const options = useAppSelector(state => state.recordingOptions);
  const recorder = useNoteRecorder({ sceneNumber, group, options });
  const [velocityMode, setVelocityMode] =
    useState<PadVelocityMode>(DEFAULT_PAD_VELOCITY);
  const takeGroup = recorder.state.take?.group ?? group;
  const isReplacing = !options.isOverdub && group === takeGroup;
  const isSideBySide = short || size === 'desktop';
  const { fontScale } = useWindowDimensions();
  const minPadsHeight = 4 * TOUCH_TARGET * fontScale + 3 * SPACE.s;
  const isCompact = short || size === 'phone';

  return (
    <Screen
      title="Record"
      subtitle={short ? undefined : `Scene ${sceneNumber}`}
      scrolls={false}
      footer={
        <RecordFooter recorder={recorder} editCount={draft.edits.length} />
      }
      hasFixedControls
      contentStyle={[styles.content, isSideBySide && styles.columns]}
    >
      <ScrollView
        style={isSideBySide ? styles.fill : styles.topControls}
        contentContainerStyle={styles.controls}
      >
        <GroupPicker
          value={group}
          onChange={value => dispatch(editorMoved({ group: value }))}
        />
        <TakeMonitor
          target={target}
          state={recorder.state}
          height={isCompact ? 48 : 160}
        />
        <RecordOptions disabled={recorder.state.status !== 'idle'}>
          <VelocityDropdown value={velocityMode} onChange={setVelocityMode} />
        </RecordOptions>
        <Text variant="small" tone="soft">
          {describeRecording(target, isReplacing, unit !== null, velocityMode)}
        </Text>
      </ScrollView>
      <View
        style={[styles.fill, !isSideBySide && { minHeight: minPadsHeight }]}
      >
        <RecordPads
          project={draft.staged}
          group={group}
          velocityMode={velocityMode}
          handlers={recorder.padHandlers}
        />
      </View>
    </Screen>
  );
}

export function RecordScreen(): ReactElement {
  const target = useEditorTarget();
  const projectId = useAppSelector(state => state.projects.chosen?.id);
  if (!target) {
    return <SceneScreen />;
  }
  return <Recorder key={projectId} target={target} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACE.s, paddingBottom: SPACE.s },
  columns: { flexDirection: 'row', gap: SPACE.m },
  fill: { flex: 1 },
  topControls: { flexGrow: 0 },
  controls: { gap: SPACE.s },
});

import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FooterBar } from '../../../components/FooterBar';
import { useEditorTarget } from '../../../hooks/useEditorTarget';
import { useLayout } from '../../../hooks/useLayout';
import { TakeMonitor } from '../../recording/TakeMonitor';
import type { RecorderController } from '../../recording/useNoteRecorder';
import { StagedBar } from '../../staging/StagedBar';

/** The take in progress, and afterwards the staged edits. */
export function TakeFooter({
  recorder,
}: {
  recorder: RecorderController;
}): ReactElement | null {
  const target = useEditorTarget();
  const { size, short } = useLayout();
  if (!target) {
    return null;
  }
  if (recorder.state.status === 'idle') {
    return <StagedBar passage={{ kind: 'scene', scene: target.sceneNumber }} />;
  }
  return (
    <FooterBar
      style={[styles.footer, size === 'phone' && !short && styles.narrowFooter]}
    >
      <View style={styles.monitor}>
        <TakeMonitor target={target} state={recorder.state} height={32} />
      </View>
      <Button
        label="Stop"
        icon={Square}
        variant="primary"
        onPress={recorder.toggleRecording}
      />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center' },
  // Room for the monitor's status to wrap, so that the keys do not resize during a take.
  narrowFooter: { minHeight: 112 },
  monitor: { flex: 1 },
});

import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { FooterBar } from '../../../components/FooterBar';
import { IconButton } from '../../../components/IconButton';
import { NameSheet } from '../../../components/NameSheet';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { useMidiPatterns } from '../../../hooks/useMidiPatterns';
import { useProjectSounds } from '../../../hooks/useProject';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectCanUndo } from '../../../state/projects/history';
import { undo } from '../../../state/projects/staging';
import { keepTakeAsPattern } from '../../../state/recording/thunks';
import { count } from '../../../text/quantities';
import { findUniqueName } from '../../../text/uniqueName';
import { SPACE } from '../../../theme';
import type { RecorderController } from '../../recording/useNoteRecorder';

interface Props {
  recorder: RecorderController;
  editCount: number;
}

export function RecordFooter({
  recorder: { state, lastTake, toggleRecording },
  editCount,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { size, short } = useLayout();
  const sounds = useProjectSounds();
  const canUndo = useAppSelector(selectCanUndo);
  const patterns = useMidiPatterns();
  const [isNaming, setIsNaming] = useState(false);
  const isIdle = state.status === 'idle';
  const isStacked = size === 'phone' && !short;
  const defaultName = findUniqueName(
    'Take',
    patterns.map(pattern => pattern.name),
  );
  useShortcuts([
    {
      section: 'Record',
      keys: 'Space',
      label: 'Start or stop recording',
      run: toggleRecording,
    },
  ]);

  return (
    <FooterBar>
      <View style={!isStacked && styles.row}>
        <View style={[styles.row, !isStacked && styles.fill]}>
          <Text
            aria-live="polite"
            variant={editCount > 0 ? 'strong' : 'body'}
            tone={editCount > 0 ? 'accent' : 'soft'}
            style={styles.fill}
          >
            {count(editCount, 'staged edit')}
          </Text>
          <IconButton
            icon={Undo2}
            label="Undo edit"
            disabled={!isIdle || !canUndo}
            onPress={() => dispatch(undo())}
          />
        </View>
        <ButtonRow>
          <Button
            label="Keep as pattern"
            disabled={!isIdle || !lastTake}
            onPress={() => setIsNaming(true)}
          />
          <Button
            label={isIdle ? 'Record' : 'Stop'}
            icon={isIdle ? CircleDot : Square}
            variant="primary"
            onPress={toggleRecording}
          />
        </ButtonRow>
      </View>
      {isNaming && lastTake && (
        <NameSheet
          title="Keep the last take"
          hint="It is kept in Backups as a MIDI pattern, to use in any project."
          initialName={defaultName}
          onSave={name =>
            dispatch(
              keepTakeAsPattern(lastTake, name.trim() || defaultName, sounds),
            )
          }
          onClose={() => setIsNaming(false)}
        />
      )}
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  fill: { flex: 1 },
});

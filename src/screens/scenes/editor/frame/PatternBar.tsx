import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Chip } from '../../../../components/Chip';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useLayout } from '../../../../hooks/useLayout';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatSignature } from '../../../../music/time';
import { count, formatTempo } from '../../../../text/quantities';
import { SPACE } from '../../../../theme';
import { describeSharing } from './describeSharing';
import type { EditorSheet } from './EditorSheet';
import { useOpenRecorder } from './useOpenRecorder';
import { useSceneCommands } from './useSceneCommands';

interface Props {
  target: EditorTarget;
  onOpenSheet: (sheet: EditorSheet) => void;
}

/** The pattern's settings and where else it is used. A phone has room for one, and sharing comes first. */
export function PatternBar({ target, onOpenSheet }: Props): ReactElement {
  const { draft, scene, patternId, pattern } = target;
  const { size, low, narrow } = useLayout();
  const { makeUnique } = useSceneCommands(target);
  const openRecorder = useOpenRecorder();
  const sharingText = describeSharing(target);
  const tab = useAppSelector(state => state.editor.tab);
  const needsHeight = tab === 'pitch' || (low && tab === 'fader');
  // The editor's menu has the same settings.
  const showsSettings = size !== 'phone' || (!sharingText && !needsHeight);
  const tempoText = `${formatTempo(draft.staged.tempo)} BPM`;
  const timingText = narrow
    ? tempoText
    : `${tempoText} · ${formatSignature(scene.signature)}`;
  return (
    <View style={styles.bar}>
      {showsSettings && (
        <>
          <Chip
            label={size === 'phone' ? patternId : `Pattern ${patternId}`}
            aria-label={`Pattern ${patternId}`}
            trailingIcon={ChevronDown}
            onPress={() => onOpenSheet('choosePattern')}
          />
          <Chip
            label={count(pattern.bars, 'bar')}
            onPress={() => onOpenSheet('bars')}
          />
          <Chip
            label={timingText}
            onPress={() => onOpenSheet('timing')}
            style={styles.timing}
          />
          <IconButton
            icon={CircleDot}
            tone="bad"
            label="Record pads"
            onPress={openRecorder}
            style={styles.record}
          />
        </>
      )}
      {sharingText && (
        <>
          <Text
            variant="label"
            tone="soft"
            numberOfLines={2}
            style={[styles.sharing, size !== 'phone' && styles.rightAligned]}
          >
            {sharingText}
          </Text>
          <Button variant="link" label="Make unique" onPress={makeUnique} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: SPACE.xs,
    marginVertical: 2,
  },
  timing: { flexShrink: 1 },
  record: { marginLeft: -SPACE.s },
  sharing: { flex: 1 },
  rightAligned: { textAlign: 'right', marginRight: SPACE.s },
});

import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { NoteThumbnail } from '../../components/NoteThumbnail';
import { PositionLine } from '../../components/PositionLine';
import { Text } from '../../components/Text';
import type { EditorTarget } from '../../hooks/useEditorTarget';
import { usePlayhead } from '../../hooks/usePlayhead';
import { applyChanges } from '../../music/edits/applyEdit';
import { getEndTick } from '../../music/notes/editScope';
import { buildMonitorChanges } from '../../music/recording/take';
import type { Passage } from '../../music/timeline';
import { count, formatTempo } from '../../text/quantities';
import { makeStyles, SPACE, withAlpha } from '../../theme';
import type { NoteRecorderState } from '../../workflows/recording/NoteRecorder';

interface Props {
  target: EditorTarget;
  state: NoteRecorderState;
  height: number;
}

function formatStatus({ status, take }: NoteRecorderState): string {
  switch (status) {
    case 'idle':
      return 'Ready';
    case 'loading':
      return 'Getting ready';
    case 'countIn':
      return 'Counting in';
    case 'recording':
      return `● Recording · ${count(take?.notes.length ?? 0, 'note')}`;
  }
}

/** The pattern with the take in progress, the playhead and the count-in. */
export function TakeMonitor({ target, state, height }: Props): ReactElement {
  const styles = useStyles();
  const { draft, scene, sceneNumber, pattern } = target;
  const { status, take, remainingBeats } = state;
  const scenePassage = useMemo(
    (): Passage => ({ kind: 'scene', scene: sceneNumber }),
    [sceneNumber],
  );
  const playhead = usePlayhead(scenePassage);
  const takeProject = useMemo(
    () =>
      take &&
      applyChanges(draft.staged, buildMonitorChanges(draft.staged, take)),
    [draft.staged, take],
  );

  return (
    <Card padding="s" selected={status === 'recording'} style={styles.card}>
      <View style={styles.header}>
        <Text
          variant="mono"
          tone="soft"
        >{`${target.patternId} · ${count(pattern.bars, 'bar')} · ${formatTempo(draft.staged.tempo)} BPM`}</Text>
        <Text variant="label" tone={status === 'recording' ? 'bad' : 'soft'}>
          {formatStatus(state)}
        </Text>
      </View>
      <View>
        <NoteThumbnail
          project={takeProject ?? draft.staged}
          passage={{
            kind: 'pattern',
            pattern: target.patternId,
            signature: scene.signature,
          }}
          height={height}
        />
        <PositionLine
          position={playhead}
          length={getEndTick(pattern, scene.signature)}
        />
        {status === 'countIn' && (
          <View style={[StyleSheet.absoluteFill, styles.countIn]}>
            <Text variant="display" tone="accent">
              {remainingBeats}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  card: { gap: SPACE.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  countIn: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: withAlpha(colours.well, 0.8),
  },
}));

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ViewKeyEvent } from '../../../components/keyboard';
import { NoteThumbnail } from '../../../components/NoteThumbnail';
import { PositionLine } from '../../../components/PositionLine';
import { adjustableProps, valueAfterKey } from '../../../components/valueRange';
import { usePlaybackPosition, usePlayer } from '../../../hooks/usePlayer';
import { useSize } from '../../../hooks/useSize';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { clamp } from '../../../music/limits';
import type { Passage } from '../../../music/timeline';
import { formatDuration } from '../../../text/quantities';
import { SPACE } from '../../../theme';
import type { Seconds } from '../../../types/units';
import { isImporting } from '../describeBackup';
import { loadPassage, type ProjectSource } from './ProjectSource';

const SEEK_STEP: Seconds = 5;

interface Props {
  source: ProjectSource;
  passage: Passage;
  playbackId: string;
  duration: Seconds;
}

/** The notes of `passage` under a playhead. A tap or an arrow key plays from another position. */
export function MixScrubber({
  source,
  passage,
  playbackId,
  duration,
}: Props): ReactElement {
  const context = useWorkflows();
  const player = usePlayer();
  const { width, onLayout } = useSize();
  const position = usePlaybackPosition(playbackId);
  const [wholeSeconds, setWholeSeconds] = useState(0);
  const range = { min: 0, max: duration, step: SEEK_STEP };

  useAnimatedReaction(
    () => Math.max(0, Math.floor(position.get())),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setWholeSeconds, current);
      }
    },
  );

  function playFrom(start: Seconds): void {
    if (!isImporting(source.summary)) {
      player.play(playbackId, () => loadPassage(context, source, passage), {
        position: start,
      });
    }
  }

  function handleKeyDown(event: ViewKeyEvent): void {
    const start = valueAfterKey(event, wholeSeconds, range);
    if (start !== null) {
      event.preventDefault();
      playFrom(start);
    }
  }

  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: SPACE.s,
    onActivate: ({ x }) => playFrom(clamp(x / width, 0, 1) * duration),
  });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        role="slider"
        aria-label="Position in the mix"
        tabIndex={0}
        {...adjustableProps(
          wholeSeconds,
          formatDuration(wholeSeconds),
          range,
          playFrom,
        )}
        onKeyDown={handleKeyDown}
        onLayout={onLayout}
        style={styles.scrubber}
      >
        <NoteThumbnail project={source.project} passage={passage} height={56} />
        <PositionLine position={position} length={duration} wraps={false} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, cursor: 'pointer' },
});

import Play from 'lucide-react-native/icons/play';
import Scissors from 'lucide-react-native/icons/scissors';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button';
import { useShortcuts } from '../../../../hooks/useShortcuts';
import { useHost } from '../../../../hooks/useWorkflows';
import type { Frames } from '../../../../types/units';
import type { EditorPlayback } from '../useEditorPlayback';
import type { Chop } from './useChop';

interface Props {
  chop: Chop;
  playback: EditorPlayback;
}

/** Starts playback, then adds a marker at the playhead on each press. */
export function LazyChopButton({ chop, playback }: Props): ReactElement {
  const host = useHost();
  // `onPress` fires on release, which is too late for a beat.
  const pressedFrame = useRef<Frames | null>(null);

  function handlePress(): void {
    const frame = pressedFrame.current ?? playback.getPlayingFrame();
    pressedFrame.current = null;
    host.haptic();
    if (frame === null) {
      playback.playFrom(0);
    } else {
      chop.addMarker(frame);
    }
  }

  const isDisabled = playback.version === 'before';
  useShortcuts(
    isDisabled
      ? []
      : [
          {
            keys: 'M',
            label: 'Cut at the playhead',
            section: 'Sample Editor',
            run: handlePress,
          },
        ],
  );

  return (
    <Button
      label={playback.isPlaying ? 'Cut here' : 'Play, then tap to cut'}
      icon={playback.isPlaying ? Scissors : Play}
      disabled={isDisabled}
      onPressIn={() => {
        pressedFrame.current = playback.getPlayingFrame();
      }}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minHeight: 72 } });

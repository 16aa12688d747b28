import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePlaybackState, usePlayer } from '../hooks/usePlayer';
import { formatPercent } from '../text/quantities';
import { useTheme } from '../theme';
import type { LoadPlayable } from '../workflows/playback/Playable';
import type { PlaybackState, PlayOptions } from '../workflows/playback/Player';
import { Button } from './Button';
import { BUTTON_TONES } from './buttonLooks';
import { IconButton } from './IconButton';

interface Props extends PlayOptions {
  /** Identifies the item in `usePlaybackState` and `usePlaybackPosition`. */
  id: string;
  /** The accessible name is "Play {name}" or "Stop {name}". */
  name: string;
  load: LoadPlayable;
  /** Visible text while idle. Without it the button shows only an icon. */
  label?: string;
  variant?: 'primary' | 'secondary' | 'quiet';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function formatActiveLabel({ status, progress }: PlaybackState): string {
  return status === 'loading' && progress !== null
    ? `Loading ${formatPercent(progress)}`
    : 'Stop';
}

/** Plays or stops one item. Pressing it while the item loads cancels the load. */
export function PlayButton({
  id,
  name,
  load,
  label,
  variant = label === undefined ? 'quiet' : 'secondary',
  disabled,
  style,
  ...options
}: Props): ReactElement {
  const { colours } = useTheme();
  const player = usePlayer();
  const state = usePlaybackState(id);
  const isIdle = state.status === 'idle';
  const isLoading = state.status === 'loading';
  const accessibleName = `${isIdle ? 'Play' : 'Stop'} ${name}`;
  const sharedProps = {
    icon: isIdle ? Play : Square,
    variant,
    disabled: disabled && isIdle,
    onPress: () => player.toggle(id, load, options),
  };
  if (label !== undefined) {
    return (
      <Button
        {...sharedProps}
        label={isIdle ? label : formatActiveLabel(state)}
        aria-label={accessibleName}
        style={style}
      />
    );
  }
  const activeTone = BUTTON_TONES[variant];
  return (
    <View style={style}>
      <IconButton
        {...sharedProps}
        label={accessibleName}
        tone={isIdle ? undefined : activeTone}
        aria-busy={isLoading}
      />
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colours[activeTone]}
          style={[StyleSheet.absoluteFill, styles.spinner]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { pointerEvents: 'none' },
});

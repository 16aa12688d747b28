import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconShape } from '../../../components/Icon';
import { spokenName } from '../../../components/spokenName';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useOutputStatus } from '../../../hooks/useInstrument';
import type { PlayTarget } from '../../../hooks/usePlayTarget';
import { getPadSoundName, padAt, padName } from '../../../music/pads';
import { SPACE, type Tone } from '../../../theme';
import type { OutputStatus } from '../../../workflows/play/OutputMonitor';

const STATUS_LABELS: Record<
  OutputStatus | 'needsSetup',
  { text: string; tone: Tone; icon: IconShape }
> = {
  noUnit: { text: 'Connect a device', tone: 'soft', icon: Unplug },
  needsRestart: { text: 'Restart the unit', tone: 'bad', icon: TriangleAlert },
  transferring: {
    text: 'Keys wait for a transfer',
    tone: 'warning',
    icon: Hourglass,
  },
  settling: {
    text: 'Keys wait a few seconds',
    tone: 'warning',
    icon: Hourglass,
  },
  needsSetup: { text: 'Needs set-up', tone: 'warning', icon: TriangleAlert },
  ready: { text: 'Ready', tone: 'good', icon: CircleCheck },
};

interface Props {
  target: PlayTarget | null;
  /** Omits the sound's name. */
  isCompact?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The pad that the keys play, and whether they can play it now. */
export function PadStatusButton({
  target,
  isCompact,
  onPress,
  style,
}: Props): ReactElement {
  const status = useOutputStatus();
  const canSetUp = status === 'ready' || status === 'settling';
  const needsSetup = canSetUp && !target?.readiness?.isReady;
  const { text, tone, icon } =
    STATUS_LABELS[needsSetup ? 'needsSetup' : status];
  const soundName = target
    ? getPadSoundName(padAt(target.project, target.pad), target.sounds)
    : 'No pad';
  const name = target ? padName(target.pad) : undefined;

  return (
    <Touchable
      label={spokenName('Pad to play', name, soundName, text)}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {target && (
        <Text variant="button" tone={target.pad.group}>
          {name}
        </Text>
      )}
      {!isCompact && (
        <Text variant="label" numberOfLines={1} style={styles.soundName}>
          {soundName}
        </Text>
      )}
      <Icon icon={icon} tone={tone} size={16} />
      <Text
        variant="small"
        tone={tone}
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </Text>
      <Icon icon={ChevronRight} tone="soft" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACE.m,
    paddingRight: 12,
  },
  soundName: { flexGrow: 1, flexShrink: 1 },
});

import { useIsFocused } from '@react-navigation/native';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { usePreview } from '../../../hooks/usePreview';
import { useSettings } from '../../../hooks/useSettings';
import { SPACE } from '../../../theme';
import { GroupMixerStrip } from './GroupMixer';
import { PreviewSheet } from './PreviewSheet';
import { formatRouting, formatUnrenderedPads } from './previewText';
import { VersionSwitch } from './VersionSwitch';

function ActiveControls(): ReactElement {
  const { state } = usePreview();
  const { size } = useLayout();
  const [{ soundCheckDone }, changeSettings] = useSettings();
  const [sheet, setSheet] = useState({
    visible: false,
    isSoundCheckOnly: false,
  });
  const { mix, routing, fetchProgress } = state;
  const warning = formatUnrenderedPads(state);
  const isMixChanged = mix.mutedGroups.length + mix.soloedGroups.length > 0;
  const needsSoundCheck = !soundCheckDone && routing?.obstacle === null;

  const finishSoundCheck = (): void => changeSettings({ soundCheckDone: true });
  const openSoundCheck = (): void => {
    finishSoundCheck();
    setSheet({ visible: true, isSoundCheckOnly: true });
  };

  return (
    <View>
      {needsSoundCheck && (
        <View style={styles.row}>
          <Text variant="label" style={styles.status}>
            Does it sound right?
          </Text>
          <Button
            label="Sound check"
            variant="quiet"
            onPress={openSoundCheck}
          />
          <Button label="Yes" variant="quiet" onPress={finishSoundCheck} />
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.status}>
          <Text variant="small" tone="soft" aria-live="polite">
            {formatRouting(state, { isBrief: size === 'phone' })}
          </Text>
          {fetchProgress !== null && (
            <ProgressBar label="Fetching sounds" value={fetchProgress} />
          )}
        </View>
        {size === 'desktop' && <GroupMixerStrip />}
        <VersionSwitch />
        <IconButton
          label="Mixer"
          icon={SlidersVertical}
          tone={isMixChanged ? 'accent' : 'soft'}
          onPress={() => setSheet({ visible: true, isSoundCheckOnly: false })}
        />
      </View>
      {warning !== '' && (
        <Text variant="small" tone="warning" numberOfLines={2}>
          {warning}
        </Text>
      )}
      <PreviewSheet
        {...sheet}
        onClose={() => setSheet({ ...sheet, visible: false })}
      />
    </View>
  );
}

/** The routing line and the listening controls of the running Preview. It renders nothing while idle. */
export function PreviewControls(): ReactElement | null {
  const isFocused = useIsFocused();
  const { status } = usePreview().state;
  return isFocused && status !== 'idle' ? <ActiveControls /> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  status: { flex: 1, gap: SPACE.xs },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useSettings } from '../../hooks/useSettings';
import { SPACE } from '../../theme';
import { PreviewControls } from './PreviewControls';
import { PreviewSheet } from './PreviewSheet';
import { formatRouting, formatUnrenderedPads } from './previewText';
import { useActivePreview } from './useActivePreview';

interface Props {
  /** One line of text. The caller then renders `PreviewControls` elsewhere. */
  isCompact: boolean;
}

function SoundCheckPrompt({ usesUnit }: { usesUnit: boolean }): ReactElement {
  const [{ soundCheckDone }, changeSettings] = useSettings();
  const { narrow } = useLayout();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const finishSoundCheck = (): void => changeSettings({ soundCheckDone: true });

  function openSoundCheck(): void {
    finishSoundCheck();
    setSheetVisible(true);
  }

  return (
    <>
      {usesUnit && !soundCheckDone && (
        <View style={styles.row}>
          <Text variant="label" style={styles.status}>
            Does it sound right?
          </Text>
          <Button
            label={narrow ? 'Check' : 'Sound check'}
            aria-label="Sound check"
            variant="quiet"
            onPress={openSoundCheck}
          />
          <Button label="Yes" variant="quiet" onPress={finishSoundCheck} />
        </View>
      )}
      <PreviewSheet
        visible={isSheetVisible}
        isSoundCheckOnly
        onClose={() => setSheetVisible(false)}
      />
    </>
  );
}

/** Says where the running Preview is heard, and what it cannot play. It renders nothing while idle. */
export function PreviewStatus({ isCompact }: Props): ReactElement | null {
  const state = useActivePreview();
  if (!state) {
    return null;
  }
  const { mix, routing, fetchProgress } = state;
  const warning = formatUnrenderedPads(state);
  const variant = isCompact ? 'tiny' : 'small';
  return (
    <View style={isCompact && styles.compact}>
      <SoundCheckPrompt usesUnit={routing?.obstacle === null} />
      <View style={styles.row}>
        <Text
          variant={variant}
          tone="soft"
          aria-live="polite"
          style={styles.status}
        >
          {isCompact && mix.version === 'stored' && (
            <Text variant={variant} tone="accent">
              {'Stored version · '}
            </Text>
          )}
          {formatRouting(state, { isBrief: isCompact })}
        </Text>
        {fetchProgress !== null && (
          <ProgressBar
            label="Fetching sounds"
            value={fetchProgress}
            style={styles.progress}
          />
        )}
        {!isCompact && <PreviewControls isCompact={false} />}
      </View>
      {warning !== '' && (
        <Text variant={variant} tone="warning" numberOfLines={2}>
          {warning}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { marginBottom: -SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  status: { flex: 1 },
  progress: { width: '25%' },
});

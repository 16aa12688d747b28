import AppWindow from 'lucide-react-native/icons/app-window';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import type { StartupPhase } from '../../state/Startup';
import { SPACE, useTheme } from '../../theme';

interface Props {
  phase: Exclude<StartupPhase, { name: 'running' }>;
  onRetry: () => void;
  onTakeOver: () => void;
}

const OTHER_WINDOW_IDLE =
  'One window at a time can use your music and your sampler. Staged edits come along when you switch.';
const OTHER_WINDOW_BUSY =
  'The other window is starting up or in the middle of a transfer. Let it finish, then try again.';

export function StartupScreen({
  phase,
  onRetry,
  onTakeOver,
}: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      {phase.name === 'opening' && (
        <ActivityIndicator
          aria-label="Opening Padloft"
          color={colours.accent}
        />
      )}
      {phase.name === 'openElsewhere' && (
        <EmptyState
          icon={AppWindow}
          title="Padloft is open in another window"
          headingLevel={1}
          message={phase.busy ? OTHER_WINDOW_BUSY : OTHER_WINDOW_IDLE}
          actions={[{ label: 'Use Padloft here', onPress: onTakeOver }]}
        />
      )}
      {phase.name === 'failed' && (
        <EmptyState
          icon={TriangleAlert}
          title="Padloft could not open"
          headingLevel={1}
          message={phase.failure.message}
          actions={[{ label: 'Retry', onPress: onRetry }]}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: SPACE.m },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MutedPadsNotice } from '../../components/MutedPadsNotice';
import { RestartNotice } from '../../components/RestartNotice';
import { UnfinishedRestoreNotice } from '../../components/UnfinishedRestoreNotice';
import { useConnection } from '../../hooks/useConnection';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme';
import { Screen } from '../navigation/Screen';
import { ClockSection } from './ClockSection';
import { ConnectCard } from './ConnectCard';
import { ConnectionAdvice } from './ConnectionAdvice';
import { DisconnectButton } from './DisconnectButton';
import { OfflineStartSection } from './OfflineStartSection';
import { ProjectGrid } from './ProjectGrid';
import { SafetySection } from './SafetySection';
import { StorageNotice } from './StorageNotice';
import { SupportedModels } from './SupportedModels';
import { ToolTiles } from './ToolTiles';
import { UnitCard } from './UnitCard';

export function DeviceScreen(): ReactElement {
  const { status, unit } = useConnection();
  const hasFailed = status.state === 'error';
  const { size } = useLayout();
  // Beside the project grid, the two overview columns stack to form a sidebar.
  const hasSidebar = size === 'desktop' && unit !== null;
  const isStacked = size === 'phone' || hasSidebar;
  const columnStyle = [styles.stack, !isStacked && styles.fill];
  return (
    <Screen title="Device">
      <RestartNotice />
      <UnfinishedRestoreNotice />
      <MutedPadsNotice />
      <View style={hasSidebar ? styles.row : styles.stack}>
        <View
          style={[
            isStacked ? styles.stack : styles.row,
            hasSidebar && styles.sidebar,
          ]}
        >
          <View style={columnStyle}>
            {unit ? <UnitCard unit={unit} /> : <ConnectCard />}
            <ToolTiles />
            {!unit && !isStacked && <SupportedModels />}
          </View>
          <View style={columnStyle}>
            {!unit && !hasFailed && <OfflineStartSection />}
            {unit ? <SafetySection /> : <ConnectionAdvice />}
            {hasFailed && <OfflineStartSection />}
            {unit && <ClockSection />}
            {unit && size !== 'phone' && <DisconnectButton />}
          </View>
        </View>
        <View style={[styles.stack, hasSidebar && styles.fill]}>
          <ProjectGrid />
          <StorageNotice />
          {unit && size === 'phone' && <DisconnectButton />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.m },
  stack: { gap: SPACE.m },
  sidebar: { width: 400 },
  fill: { flex: 1 },
});

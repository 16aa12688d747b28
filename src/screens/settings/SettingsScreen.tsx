import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme';
import { Screen } from '../navigation/Screen';
import { AboutSection } from './about/AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { AudioSection } from './AudioSection';
import { DefaultPadSection } from './DefaultPadSection';
import { StorageSection } from './StorageSection';
import { PreferenceCopiesSection } from './sync/PreferenceCopiesSection';
import { SyncSection } from './sync/SyncSection';

export function SettingsScreen(): ReactElement {
  const hasTwoColumns = useLayout().size !== 'phone';
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <Screen title="Settings">
      <View style={[styles.stack, hasTwoColumns && styles.columns]}>
        <View style={columnStyle}>
          <AppearanceSection />
          <SyncSection />
          <PreferenceCopiesSection />
        </View>
        <View style={columnStyle}>
          <DefaultPadSection />
          <AudioSection />
          <StorageSection />
          <AboutSection />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.l },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});

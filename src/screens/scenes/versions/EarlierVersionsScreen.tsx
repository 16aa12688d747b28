import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { RestartNotice } from '../../../components/RestartNotice';
import { Text } from '../../../components/Text';
import { useEarlierVersions } from '../../../hooks/useEarlierVersions';
import { useLayout } from '../../../hooks/useLayout';
import { idOfHome } from '../../../storage/ProjectStore';
import { SPACE } from '../../../theme';
import type { RootRoutes } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { VersionCard } from './VersionCard';
import { VersionPanel } from './VersionPanel';

// A new version is added at the top, and must come into view.
const NO_SCROLL_ANCHOR = { disabled: true };

export function EarlierVersionsScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'EarlierVersions'>): ReactElement {
  const home = route.params?.home;
  const isPhone = useLayout().size === 'phone';
  const { versions: allVersions, failure } = useEarlierVersions();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const versions =
    allVersions?.filter(
      version => !home || idOfHome(version.home) === idOfHome(home),
    ) ?? [];
  const hasSeveralUnits = versions.some(
    version => version.home.serial !== versions[0].home.serial,
  );
  const defaultVersion = isPhone ? undefined : versions[0];
  const selectedVersion =
    versions.find(({ id }) => id === selectedId) ?? defaultVersion;

  return (
    <Screen
      title="Earlier versions"
      subtitle={home ? `Project ${home.number}` : 'All projects'}
      scrolls={false}
      width="wide"
    >
      <RestartNotice />
      {failure && (
        <Notice
          tone="bad"
          title="The list could not be read"
          message={failure.message}
        />
      )}
      {allVersions && versions.length === 0 && (
        <EmptyState
          icon={History}
          title="Nothing has been replaced yet"
          message="Before Padloft writes a project, it saves the one on the unit here, so that you can always go back."
          actions={[
            {
              label: 'Go to Scenes',
              onPress: () => navigation.popTo('Tabs', { screen: 'ScenesTab' }),
            },
          ]}
        />
      )}
      {versions.length > 0 && (
        <View style={styles.columns}>
          <View style={isPhone ? styles.fullList : styles.sideList}>
            <FlashList
              data={versions}
              ListHeaderComponent={
                <Text variant="small" tone="soft" style={styles.intro}>
                  Each is a project just as the unit held it before Padloft
                  wrote over it.
                </Text>
              }
              keyExtractor={version => version.id}
              maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
              renderItem={({ item }) => (
                <VersionCard
                  version={item}
                  showsUnit={hasSeveralUnits}
                  selected={item === selectedVersion}
                  onPress={() => setSelectedId(item.id)}
                />
              )}
            />
          </View>
          {selectedVersion && (
            <VersionPanel
              version={selectedVersion}
              isSheet={isPhone}
              onClose={() => setSelectedId(null)}
            />
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACE.m },
  intro: { marginBottom: SPACE.s },
  fullList: { flex: 1 },
  sideList: { width: 350 },
});

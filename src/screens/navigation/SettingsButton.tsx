import { useNavigation, useRoute } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useAppSelector } from '../../hooks/useStore';
import { SPACE } from '../../theme';

export function SettingsButton(): ReactElement | null {
  const navigation = useNavigation();
  const isSyncPaused = useAppSelector(({ sync }) => sync.state === 'paused');
  if (useRoute().name === 'Settings') {
    return null;
  }
  return (
    <View style={styles.container}>
      <IconButton
        icon={Settings}
        label={isSyncPaused ? 'Settings, sync paused' : 'Settings'}
        onPress={() => navigation.navigate('Settings')}
      />
      {isSyncPaused && (
        <View style={styles.badge}>
          <Icon icon={CloudOff} tone="warning" size={14} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginRight: -SPACE.s },
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});

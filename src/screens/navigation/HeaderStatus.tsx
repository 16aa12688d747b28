import { useNavigation, useRoute } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { StatusPill } from '../../components/StatusPill';
import { SPACE } from '../../theme';

/** The end of every header: the connection, and the way to Settings. */
export function HeaderStatus(): ReactElement {
  const navigation = useNavigation();
  const inSettings = useRoute().name === 'Settings';
  return (
    <View style={styles.status}>
      <StatusPill label="No device" tone="soft" />
      {!inSettings && (
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
          style={styles.settings}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center' },
  settings: { marginRight: -SPACE.s },
});

import { useNavigation, useRoute } from '@react-navigation/native';
import Cable from 'lucide-react-native/icons/cable';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Power from 'lucide-react-native/icons/power';
import Settings from 'lucide-react-native/icons/settings';
import Unplug from 'lucide-react-native/icons/unplug';
import Usb from 'lucide-react-native/icons/usb';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { useConnection } from '../../hooks/useConnection';
import { useAppSelector } from '../../hooks/useStore';
import type { LinkStatus } from '../../services/DeviceLink';
import { SPACE, TOUCH_TARGET } from '../../theme';
import { useOpenScreen } from './useOpenScreen';

function describeConnection(
  status: LinkStatus,
): ComponentProps<typeof StatusPill> {
  if (status.state === 'connected') {
    const label = status.unit.product;
    return status.restart
      ? {
          label: 'Restart',
          tone: 'warning',
          icon: Power,
          name: `${label} needs a restart`,
        }
      : { label, tone: 'good', icon: Usb, name: `${label} connected` };
  }
  if (status.state === 'connecting' || status.state === 'choosing') {
    return { label: 'Connecting', tone: 'warning', icon: Cable };
  }
  return { label: 'No device', tone: 'soft', icon: Unplug };
}

interface Props {
  /** Shows the connection as an icon, which leaves the width to the title. */
  isCompact: boolean;
}

/** The end of every header: the connection, and the way to Settings. */
export function HeaderStatus({ isCompact }: Props): ReactElement {
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const { status } = useConnection();
  const isSyncPaused = useAppSelector(({ sync }) => sync.state === 'paused');
  const routeName = useRoute().name;
  const { icon, ...connection } = describeConnection(status);

  return (
    <View style={styles.status}>
      <View style={styles.pill}>
        <StatusPill {...connection} icon={isCompact ? icon : undefined} />
        {routeName !== 'Device' && (
          // A sibling of the pill, because a status nested in a button is not announced.
          <Touchable
            label="Show device"
            onPress={() => openScreen('Device')}
            style={StyleSheet.absoluteFill}
            highlightStyle={styles.pillHighlight}
          />
        )}
      </View>
      {routeName !== 'Settings' && (
        <View style={styles.settings}>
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center' },
  pill: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pillHighlight: { marginVertical: SPACE.s, borderRadius: SPACE.l },
  settings: { marginRight: -SPACE.s },
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});

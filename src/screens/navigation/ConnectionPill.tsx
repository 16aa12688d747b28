import { useRoute } from '@react-navigation/native';
import Cable from 'lucide-react-native/icons/cable';
import Power from 'lucide-react-native/icons/power';
import Unplug from 'lucide-react-native/icons/unplug';
import Usb from 'lucide-react-native/icons/usb';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { useConnection } from '../../hooks/useConnection';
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

/** The state of the connection. A press opens the Device screen. */
export function ConnectionPill({ isCompact }: Props): ReactElement {
  const openScreen = useOpenScreen();
  const { status } = useConnection();
  const routeName = useRoute().name;
  const { icon, ...connection } = describeConnection(status);

  return (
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
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pillHighlight: { marginVertical: SPACE.s, borderRadius: SPACE.l },
});

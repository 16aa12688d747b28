import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Piano from 'lucide-react-native/icons/piano';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { Icon, type IconShape } from '../../components/Icon';
import { useArrowFocus } from '../../components/keyboard';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles, SPACE, TOUCH_TARGET } from '../../theme';
import type { TabRoutes } from '../navigation/routes';

const TABS: Record<keyof TabRoutes, { label: string; icon: IconShape }> = {
  DeviceTab: { label: 'Device', icon: Usb },
  ScenesTab: { label: 'Scenes', icon: LayoutGrid },
  PlayTab: { label: 'Play', icon: Piano },
  SamplesTab: { label: 'Samples', icon: AudioWaveform },
  BackupsTab: { label: 'Backups', icon: Archive },
};

/** In a low window these take the bar's height. Their Back button leads to the tabs. */
const EDITOR_ROUTE_NAMES = ['Scene', 'Song', 'Record', 'Pads', 'SampleEditor'];

const BAR_EDGES: Edge[] = ['left', 'right', 'bottom'];
const RAIL_EDGES: Edge[] = ['left', 'top', 'bottom'];

/** The bar at the bottom, which becomes a rail at the side of a desktop window. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { size, short, low } = useLayout();
  const isRail = size === 'desktop';
  const focusProps = useArrowFocus(state.routes.length);
  const tabStyle = isRail
    ? styles.railTab
    : [styles.barTab, short && styles.slimTab];

  function open(index: number): void {
    const { key, name } = state.routes[index];
    // A stack that hears this while it is in front returns to its first screen.
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (index !== state.index && !event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  const routeName = getFocusedRouteNameFromRoute(state.routes[state.index]);
  const isEditing = EDITOR_ROUTE_NAMES.some(name => name === routeName);
  if (isEditing && !isRail && low) {
    return <SafeAreaView edges={BAR_EDGES} style={styles.bottomInset} />;
  }

  return (
    <SafeAreaView
      role="navigation"
      edges={isRail ? RAIL_EDGES : BAR_EDGES}
      style={isRail ? styles.rail : styles.bar}
    >
      <View
        role="tablist"
        aria-label="Padloft"
        style={isRail ? styles.column : styles.row}
      >
        {state.routes.map((route, index) => {
          const { label, icon } = TABS[route.name as keyof TabRoutes];
          const selected = index === state.index;
          const tone = selected ? 'accent' : 'soft';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={label}
              selected={selected}
              onPress={() => open(index)}
              style={[styles.tab, tabStyle]}
              {...focusProps(index)}
            >
              {selected && (
                <View
                  style={[
                    styles.mark,
                    isRail ? styles.railMark : styles.barMark,
                  ]}
                />
              )}
              <Icon icon={icon} tone={tone} size={22} />
              <Text
                variant="tiny"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </SafeAreaView>
  );
}

const BAR_HEIGHT = 60;

const useStyles = makeStyles(({ colours, radius }) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.bar,
  },
  bottomInset: { backgroundColor: colours.bar },
  rail: {
    borderRightWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.bar,
  },
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 700,
  },
  column: { width: 84, gap: SPACE.xs, padding: SPACE.s },
  tab: { alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  barTab: { flex: 1, height: BAR_HEIGHT - 1 },
  slimTab: { height: TOUCH_TARGET, flexDirection: 'row', gap: SPACE.s },
  railTab: { height: 64, borderRadius: radius.card },
  // So that colour is not the only sign of the open tab.
  mark: { position: 'absolute', backgroundColor: colours.accent },
  barMark: { top: -1, width: SPACE.xl, height: 2 },
  railMark: { left: -SPACE.s, width: 2, height: SPACE.xl },
}));

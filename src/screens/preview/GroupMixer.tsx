import Headphones from 'lucide-react-native/icons/headphones';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import type { TouchableProps } from '../../components/Touchable';
import { usePreview } from '../../hooks/usePreview';
import { makeStyles, SPACE } from '../../theme';
import { GROUPS, type Group } from '../../types/ids';
import { toggleItem } from '../../types/toggleItem';
import { isGroupAudible } from '../../workflows/preview/previewPlan';
import type { PreviewState } from '../../workflows/preview/PreviewState';

const TOGGLE_LABELS = { mutedGroups: 'Mute', soloedGroups: 'Solo' };

type GetToggleProps = (
  key: keyof typeof TOGGLE_LABELS,
  group: Group,
) => Pick<TouchableProps, 'label' | 'aria-label' | 'selected' | 'onPress'>;

function useToggleProps(): GetToggleProps {
  const { state, updateMix } = usePreview();
  return (key, group) => {
    const groups = state.mix[key];
    return {
      label: TOGGLE_LABELS[key],
      'aria-label': `${TOGGLE_LABELS[key]} ${group}`,
      selected: groups.includes(group),
      onPress: () => updateMix({ [key]: toggleItem(groups, group) }),
    };
  };
}

function formatGroupRoute(
  { mix, routing }: PreviewState,
  group: Group,
): string {
  if (!isGroupAudible(mix, group)) {
    return 'Muted';
  }
  if (!routing) {
    return 'Getting ready';
  }
  if (routing.unitGroups.includes(group)) {
    return 'On the unit';
  }
  return routing.appGroups.includes(group) ? 'From the app' : 'No notes';
}

/** A row for each group, with where it plays and its mute and solo toggles. */
export function GroupMixerList(): ReactElement {
  const styles = useStyles();
  const { state } = usePreview();
  const getToggleProps = useToggleProps();
  return (
    <RowGroup>
      {GROUPS.map(group => (
        <Row
          key={group}
          title={`Group ${group}`}
          tone={isGroupAudible(state.mix, group) ? group : 'soft'}
          detail={formatGroupRoute(state, group)}
          actions={
            <View style={styles.chips}>
              <Chip tone={group} {...getToggleProps('mutedGroups', group)} />
              <Chip tone={group} {...getToggleProps('soloedGroups', group)} />
            </View>
          }
        />
      ))}
    </RowGroup>
  );
}

/** The same toggles on one line, for wide layouts. */
export function GroupMixerStrip(): ReactElement {
  const styles = useStyles();
  const { mix } = usePreview().state;
  const getToggleProps = useToggleProps();
  return (
    <View style={styles.strip}>
      {GROUPS.map(group => (
        <View key={group} style={styles.channel}>
          <Text
            variant="strong"
            style={styles.groupName}
            tone={isGroupAudible(mix, group) ? group : 'soft'}
          >
            {group}
          </Text>
          <IconButton
            icon={isGroupAudible(mix, group) ? Volume2 : VolumeX}
            {...getToggleProps('mutedGroups', group)}
          />
          <IconButton
            icon={Headphones}
            {...getToggleProps('soloedGroups', group)}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  chips: { flexDirection: 'row', gap: SPACE.s, paddingRight: SPACE.s },
  groupName: { paddingHorizontal: SPACE.s },
  strip: { flexDirection: 'row', gap: SPACE.xs },
  channel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.s,
    borderRadius: radius.button,
    backgroundColor: colours.card,
  },
}));

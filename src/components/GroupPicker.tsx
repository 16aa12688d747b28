import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { byGroup } from '../music/groups';
import { makeStyles, SPACE } from '../theme';
import { GROUPS, type Group } from '../types/ids';
import { useButtonLooks } from './buttonLooks';
import { useArrowFocus } from './keyboard';
import { spokenName } from './spokenName';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  value: Group;
  onChange: (group: Group) => void;
  /** Shown after each letter, such as a pattern's number. */
  details?: Partial<Record<Group, string>>;
  style?: StyleProp<ViewStyle>;
}

export function GroupPicker({
  value,
  onChange,
  details,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const looks = useButtonLooks();
  const fills = useFills();
  const focusProps = useArrowFocus(GROUPS.length, index =>
    onChange(GROUPS[index]),
  );
  return (
    <View role="tablist" aria-label="Groups" style={[styles.row, style]}>
      {GROUPS.map((group, index) => {
        const selected = group === value;
        const tone = selected ? 'onAccent' : group;
        const detail = details?.[group];
        return (
          <Touchable
            key={group}
            role="tab"
            label={spokenName(`Group ${group}`, detail)}
            selected={selected}
            onPress={() => onChange(group)}
            style={[styles.group, looks.secondary, selected && fills[group]]}
            {...focusProps(index)}
          >
            <Text variant="strong" tone={tone}>
              {group}
            </Text>
            {detail ? (
              <Text variant="mono" tone={tone}>
                {detail}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const useFills = makeStyles(({ colours }) =>
  byGroup(group => ({
    backgroundColor: colours[group],
    borderColor: colours[group],
  })),
);

const useStyles = makeStyles(({ radius }) => ({
  row: { flexDirection: 'row', gap: SPACE.s },
  group: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.button,
  },
}));

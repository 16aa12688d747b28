import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { makeStyles, SPACE } from '../theme';
import { useArrowFocus } from './keyboard';
import type { Option } from './Option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs switch what is shown; radios set a value. */
  role?: 'tab' | 'radio';
  /** By default, each segment's width follows its label. */
  hasEqualWidths?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** In a narrow window, labels with more characters than this in all need their padding's width. */
const MAX_PADDED_CHARACTER_COUNT = 12;

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
  hasEqualWidths,
  disabled,
  style,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const { narrow } = useLayout();
  const isCrowded =
    options.map(option => option.label).join('').length >
    MAX_PADDED_CHARACTER_COUNT;
  const focusProps = useArrowFocus(options.length, index =>
    onChange(options[index].value),
  );
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}
    >
      {options.map((option, index) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            label={option.name ?? option.label}
            selected={selected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              narrow &&
                (isCrowded ? styles.crowdedSegment : styles.narrowSegment),
              hasEqualWidths && styles.equalSegment,
            ]}
            {...focusProps(index)}
          >
            {selected && <View style={styles.thumb} />}
            <Text
              variant={selected ? 'button' : 'label'}
              tone={selected ? 'text' : 'soft'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.button,
    backgroundColor: colours.well,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    // Over the border, so that the control is as high as a button.
    margin: -1,
    paddingHorizontal: 12,
    borderRadius: radius.button,
  },
  narrowSegment: { paddingHorizontal: 10 },
  crowdedSegment: { paddingHorizontal: SPACE.xs },
  equalSegment: { flexBasis: 0, paddingHorizontal: SPACE.xs },
  thumb: {
    position: 'absolute',
    inset: SPACE.xs,
    borderRadius: radius.button - 2,
    backgroundColor: colours.raised,
  },
}));

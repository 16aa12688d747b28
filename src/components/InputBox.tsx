import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  DISABLED_OPACITY,
  FONTS,
  makeStyles,
  SPACE,
  TOUCH_TARGET,
  useTheme,
} from '../theme';

export interface InputBoxProps extends Omit<
  TextInputProps,
  'style' | 'onChange' | 'onChangeText'
> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  invalid?: boolean;
  disabled?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** The frame and input that `TextField` and `SearchField` share. */
export function InputBox({
  label,
  onChange,
  invalid,
  disabled,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...rest
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colours, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        focused && styles.focused,
        invalid && styles.invalid,
        disabled && styles.disabled,
        style,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        readOnly={disabled}
        onChangeText={onChange}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        placeholderTextColor={colours.soft}
        selectionColor={colours.accent}
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[styles.input, rest.multiline && styles.multiline]}
        {...rest}
      />
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: 14,
    borderRadius: radius.button,
    backgroundColor: colours.well,
    boxShadow: `inset 0 0 0 1px ${colours.outline}`,
  },
  focused: { boxShadow: `inset 0 0 0 2px ${colours.accent}` },
  invalid: { boxShadow: `inset 0 0 0 2px ${colours.bad}` },
  disabled: { opacity: DISABLED_OPACITY },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colours.text,
  },
  multiline: {
    minHeight: 2 * TOUCH_TARGET,
    paddingVertical: 12,
    verticalAlign: 'top',
  },
}));

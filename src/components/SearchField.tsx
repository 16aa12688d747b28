import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

type Props = Pick<
  InputBoxProps,
  'label' | 'value' | 'onChange' | 'placeholder' | 'autoFocus' | 'style'
>;

export function SearchField(props: Props): ReactElement {
  const input = useRef<TextInput>(null);

  function clear(): void {
    props.onChange('');
    input.current?.focus();
  }

  return (
    <InputBox
      ref={input}
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon icon={Search} tone="soft" size={18} />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            onPress={clear}
            style={styles.clear}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -14 },
});

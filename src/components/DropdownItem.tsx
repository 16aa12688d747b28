import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type CellRendererProps, type View } from 'react-native';
import { SPACE } from '../theme';
import { Icon } from './Icon';
import type { ArrowFocusProps } from './keyboard';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DropdownEntry {
  label: string;
  name: string;
  selected: boolean;
  takesFocus: boolean;
  focusProps: ArrowFocusProps;
  choose: () => void;
}

/** Takes the place of the library's rows, which have no role, state or arrow keys. */
export function DropdownItem({
  item,
  onLayout,
}: CellRendererProps<DropdownEntry>): ReactElement {
  const { label, name, selected, takesFocus, focusProps, choose } = item;
  const row = useRef<View>(null);

  useEffect(() => {
    if (takesFocus) {
      row.current?.focus();
    }
  }, [takesFocus]);

  return (
    <Touchable
      ref={view => {
        row.current = view;
        focusProps.ref(view);
      }}
      role="menuitem"
      label={name}
      selected={selected}
      onPress={choose}
      onKeyDown={focusProps.onKeyDown}
      onLayout={onLayout}
      style={styles.item}
    >
      <Text
        variant="label"
        tone={selected ? 'accent' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {selected && <Icon icon={Check} tone="accent" size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
  },
  label: { flex: 1 },
});

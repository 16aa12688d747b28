import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  Dimensions,
  StatusBar,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  Dropdown as Popup,
  type IDropdownRef,
} from 'react-native-element-dropdown';
import { clamp } from '../music/limits';
import { makeStyles, SPACE, TOUCH_TARGET } from '../theme';
import { Chip } from './Chip';
import { DropdownItem, type DropdownEntry } from './DropdownItem';
import { useArrowFocus } from './keyboard';
import type { Option } from './Option';
import { spokenName } from './spokenName';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Shown before the choice, as in "Snap 1/16". */
  prefix?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface Placement {
  left: number;
  width: number;
  side: 'top' | 'bottom';
}

const LIST_WIDTH = 220;
// Half a row shows that there is more below.
const LIST_HEIGHT = 7.5 * TOUCH_TARGET;

function getPlacement(x: number, y: number, pillWidth: number): Placement {
  const screen = Dimensions.get('window');
  const width = Math.max(pillWidth, LIST_WIDTH);
  const below = screen.height - y - TOUCH_TARGET;
  return {
    width,
    left: clamp(x, SPACE.s, screen.width - width - SPACE.s),
    side: below < LIST_HEIGHT && y > below ? 'top' : 'bottom',
  };
}

/** Scrolls a long list so that the choice is in its middle. */
function getScrollOffset<Item>(chosen: Item, all: readonly Item[]): number {
  const middle = (all.indexOf(chosen) + 0.5) * TOUCH_TARGET - LIST_HEIGHT / 2;
  return clamp(middle, 0, Math.max(all.length * TOUCH_TARGET - LIST_HEIGHT, 0));
}

/** A pill that opens a list. The library places the list; its own trigger has no role, so it lies unseen beneath ours. */
export function Dropdown<Value>({
  label,
  options,
  value,
  onChange,
  prefix,
  disabled,
  style,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const pill = useRef<View>(null);
  const popup = useRef<IDropdownRef>(null);
  const [placement, setPlacement] = useState<Placement | null>(null);
  const focusProps = useArrowFocus(options.length);
  const chosen = options.find(option => option.value === value);
  const isOpen = placement !== null;

  useEffect(() => {
    if (isOpen) {
      const opener = pill.current;
      popup.current?.open();
      return () => opener?.focus();
    }
  }, [isOpen]);

  function toEntry(option: Option<Value>, index: number): DropdownEntry {
    return {
      label: option.label,
      name: option.name ?? option.label,
      selected: option === chosen,
      takesFocus: option === (chosen ?? options[0]),
      focusProps: focusProps(index),
      choose: () => {
        setPlacement(null);
        onChange(option.value);
      },
    };
  }

  return (
    <View style={[styles.frame, style]}>
      {placement && (
        <Popup
          ref={popup}
          mode="auto"
          data={options.map(toEntry)}
          labelField="label"
          valueField="name"
          placeholder=""
          onChange={(entry: DropdownEntry) => entry.choose()}
          onBlur={() => setPlacement(null)}
          renderRightIcon={() => null}
          dropdownPosition={placement.side}
          inverted={false}
          autoScroll={false}
          maxHeight={LIST_HEIGHT}
          style={StyleSheet.absoluteFill}
          containerStyle={[
            styles.list,
            { left: placement.left, width: placement.width },
          ]}
          flatListProps={{
            role: 'menu',
            accessibilityLabel: label,
            CellRendererComponent: DropdownItem,
            initialNumToRender: options.length,
            contentOffset: { x: 0, y: getScrollOffset(chosen, options) },
          }}
        />
      )}
      <Chip
        ref={pill}
        label={chosen ? `${prefix ?? ''} ${chosen.label}`.trim() : label}
        aria-label={spokenName(label, chosen?.name ?? chosen?.label)}
        aria-haspopup="menu"
        aria-expanded={isOpen}
        trailingIcon={ChevronDown}
        disabled={disabled || options.length === 0}
        onPress={() =>
          pill.current?.measureInWindow((x, y, width) =>
            setPlacement(getPlacement(x, y, width)),
          )
        }
      />
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius, shadow }) => ({
  frame: { flexShrink: 1 },
  list: {
    // The library adds Android's status bar height, which an edge-to-edge window's coordinates already include.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radius.card,
    backgroundColor: colours.card,
    boxShadow: shadow,
  },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import { useArrowFocus } from './keyboard';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction extends Omit<Action, 'busy'> {
  /** What it does, or why it is disabled. */
  detail?: string;
  danger?: boolean;
}

interface Props extends Pick<
  SheetProps,
  'visible' | 'onClose' | 'title' | 'subtitle'
> {
  actions: readonly MenuAction[];
}

/** Closes before it runs the chosen action, which may then open another sheet. */
export function ActionMenu({ actions, ...sheet }: Props): ReactElement {
  const focusProps = useArrowFocus(actions.length);
  return (
    <Sheet {...sheet}>
      <View role="menu" aria-label={sheet.title}>
        <RowGroup>
          {actions.map(({ label, danger, onPress, ...rest }, index) => (
            <Row
              key={label}
              role="menuitem"
              title={label}
              tone={danger ? 'bad' : 'text'}
              iconTone={danger ? 'bad' : 'text'}
              onPress={() => {
                sheet.onClose();
                onPress();
              }}
              {...focusProps(index)}
              {...rest}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}

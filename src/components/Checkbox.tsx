import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import type { ReactElement } from 'react';
import { makeStyles, SPACE } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  checked: boolean | 'mixed';
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

/** The box alone, for a row or card that is itself the checkbox. */
export function CheckMark({ checked }: Pick<Props, 'checked'>): ReactElement {
  const marked = checked === 'mixed' ? SquareMinus : SquareCheck;
  return (
    <Icon
      icon={checked ? marked : Square}
      tone={checked ? 'accent' : 'soft'}
      size={22}
    />
  );
}

export function Checkbox({
  label,
  checked,
  onChange,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      selected={checked}
      disabled={disabled}
      onPress={() => onChange(checked !== true)}
      style={styles.checkbox}
    >
      <CheckMark checked={checked} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    borderRadius: radius.inner,
  },
  label: { flexShrink: 1 },
}));

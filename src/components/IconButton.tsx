import type { ReactElement } from 'react';
import { makeStyles, TOUCH_TARGET, withAlpha, type Tone } from '../theme';
import {
  BUTTON_TONES,
  useButtonLooks,
  type ButtonVariant,
} from './buttonLooks';
import { Icon, type IconShape } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconShape;
  variant?: Exclude<ButtonVariant, 'link'>;
  tone?: Tone;
}

/** With `selected` it is a toggle, such as an editor's tool. */
export function IconButton({
  icon,
  variant = 'quiet',
  tone = variant === 'quiet' ? 'soft' : BUTTON_TONES[variant],
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const looks = useButtonLooks();
  const lit = rest.selected === true && variant !== 'primary';
  return (
    <Touchable
      style={[styles.button, looks[variant], lit && styles.lit, style]}
      {...rest}
    >
      <Icon icon={icon} tone={lit ? 'accent' : tone} size={22} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  lit: { backgroundColor: withAlpha(colours.accent, 0.16) },
}));

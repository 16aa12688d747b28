import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, SPACE, withAlpha, type Tone } from '../theme';
import { CheckMark } from './Checkbox';
import { Icon, type IconShape } from './Icon';
import { IconTile } from './IconTile';
import { spokenName } from './spokenName';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Partial<Omit<TouchableProps, 'children'>> {
  title: string;
  maxTitleLineCount?: number;
  tone?: Tone;
  /** Figures after the title, such as "2 bars · 8 notes". */
  figures?: string;
  detail?: string;
  detailVariant?: 'small' | 'mono';
  detailTone?: Tone;
  icon?: IconShape;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Shown at the end, in place of a button row's chevron. Null for nothing. */
  trailing?: ReactNode;
  /** Controls of their own, beside the part that is pressed. */
  actions?: ReactNode;
  /** Makes the whole row a checkbox, unless `role` says switch or radio. */
  checked?: boolean | 'mixed';
}

export function Row({
  title,
  maxTitleLineCount = 2,
  tone,
  figures,
  detail,
  detailVariant = 'small',
  detailTone = 'soft',
  icon,
  iconTone,
  leading,
  trailing,
  actions,
  checked,
  selected,
  role = checked === undefined ? 'button' : 'checkbox',
  label = spokenName(title, figures, detail),
  style,
  ...control
}: Props): ReactElement {
  const styles = useStyles();
  const hasChevron =
    control.onPress && role === 'button' && !actions && trailing === undefined;
  const main = [styles.main, actions ? styles.beforeActions : null];
  const content = (
    <>
      {role === 'checkbox' && <CheckMark checked={checked ?? false} />}
      {leading}
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.words}>
        <Text variant="strong" tone={tone} numberOfLines={maxTitleLineCount}>
          {title}
          {figures ? (
            <Text variant="mono" tone="soft">{` ${figures}`}</Text>
          ) : null}
        </Text>
        {detail ? (
          <Text variant={detailVariant} tone={detailTone}>
            {detail}
          </Text>
        ) : null}
      </View>
      {hasChevron ? (
        <Icon icon={ChevronRight} tone="soft" size={18} />
      ) : (
        trailing
      )}
    </>
  );
  return (
    <View style={[styles.row, selected && styles.selected, style]}>
      {control.onPress ? (
        <Touchable
          role={role}
          label={label}
          selected={checked ?? selected}
          style={main}
          {...control}
        >
          {content}
        </Touchable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: { flexDirection: 'row' },
  selected: { backgroundColor: withAlpha(colours.accent, 0.1) },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: SPACE.m,
    paddingVertical: 10,
  },
  beforeActions: { paddingRight: SPACE.s },
  words: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.s,
  },
}));

import type { ReactElement } from 'react';
import { Icon, type IconShape } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { makeStyles } from '../../../theme';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconShape;
}

export function EffectButton({ icon, ...touchable }: Props): ReactElement {
  const styles = useStyles();
  const tone = touchable.selected ? 'onAccent' : 'text';
  return (
    <Touchable
      {...touchable}
      style={[styles.button, touchable.selected && styles.selected]}
    >
      <Icon icon={icon} tone={tone} size={16} />
      <Text
        variant="tiny"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        selectable={false}
      >
        {touchable.label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.inner,
    backgroundColor: colours.card,
  },
  selected: { borderColor: colours.accent, backgroundColor: colours.accent },
}));

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles, SPACE, TOUCH_TARGET } from '../../theme';
import { CurrentToast } from './CurrentToast';
import { useGoBack } from './useGoBack';

/** The current toast as an item of the header's row. */
export function InlineHeaderToast(): ReactElement {
  return <CurrentToast style={inlineStyles.toast} />;
}

/** The current toast drawn over the header, apart from its Back button. */
export function OverlaidHeaderToast(): ReactElement {
  const styles = useStyles();
  const { size, low } = useLayout();
  const hasBackButton = Boolean(useGoBack());
  return (
    <View
      style={[
        styles.overlay,
        size === 'phone' && styles.fullWidth,
        low && styles.lowHeader,
        hasBackButton && styles.afterBackButton,
      ]}
    >
      <CurrentToast />
    </View>
  );
}

const inlineStyles = StyleSheet.create({
  toast: { flexShrink: 1, minWidth: 320, maxWidth: '50%' },
});

const useStyles = makeStyles(({ colours, radius }) => ({
  overlay: {
    position: 'absolute',
    top: SPACE.s,
    left: SPACE.s,
    maxWidth: 480,
    borderRadius: radius.card,
    backgroundColor: colours.page,
  },
  fullWidth: { right: SPACE.s },
  lowHeader: { top: 2 },
  afterBackButton: { left: TOUCH_TARGET },
}));

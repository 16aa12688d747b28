import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, SPACE, useTheme } from '../../theme';
import { GROUPS } from '../../types/ids';

/** A miniature screen in the colours of the nearest `ThemeProvider`. */
export function ThemePreview(): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={styles.page}>
      <View style={styles.title} />
      <View style={styles.card}>
        {GROUPS.map(group => (
          <View
            key={group}
            style={[styles.pad, { backgroundColor: colours[group] }]}
          />
        ))}
      </View>
      <View style={styles.button} />
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  page: {
    gap: 6,
    padding: SPACE.s,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.inner,
    backgroundColor: colours.page,
  },
  title: {
    width: '45%',
    height: 6,
    borderRadius: 3,
    backgroundColor: colours.text,
  },
  card: {
    flexDirection: 'row',
    gap: 3,
    padding: SPACE.xs,
    borderRadius: radius.card / 3,
    backgroundColor: colours.card,
  },
  pad: { flex: 1, height: 22, borderRadius: radius.inner / 3 },
  button: {
    height: 12,
    borderRadius: radius.button / 3,
    backgroundColor: colours.accent,
  },
}));

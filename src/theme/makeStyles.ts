import { StyleSheet } from 'react-native';
import type { Theme } from './Theme';
import { useTheme } from './ThemeProvider';

/** Gives a hook whose styles are built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    let styles = built.get(theme);
    if (!styles) {
      styles = StyleSheet.create(build(theme));
      built.set(theme, styles);
    }
    return styles;
  };
}

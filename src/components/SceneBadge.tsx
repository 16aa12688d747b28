import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import type { SceneNumber } from '../types/ids';
import { Text } from './Text';

interface Props {
  sceneNumber: SceneNumber;
  /** An index into the theme's label colours. */
  colourIndex: number | null;
}

/** Cards and rows have fixed heights for drag hit testing, so their text scales only this far. */
export const MAX_FONT_SCALE = 1.3;

/** A scene's number, on its label colour if it has one. */
export function SceneBadge({ sceneNumber, colourIndex }: Props): ReactElement {
  const styles = useStyles();
  const { labels } = useTheme();
  const hasColour = colourIndex !== null;
  return (
    <View
      style={
        hasColour && [styles.badge, { backgroundColor: labels[colourIndex] }]
      }
    >
      <Text
        variant="strong"
        tone={hasColour ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {sceneNumber}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.inner,
  },
}));

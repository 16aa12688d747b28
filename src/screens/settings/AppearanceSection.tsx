import Check from 'lucide-react-native/icons/check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useSettings } from '../../hooks/useSettings';
import { useAppSelector } from '../../hooks/useStore';
import { MODEL_NAMES } from '../../music/models';
import { selectThemeModel } from '../../state/settings';
import { SPACE, ThemeProvider } from '../../theme';
import { MODELS } from '../../types/ids';
import { ThemePreview } from './ThemePreview';

export function AppearanceSection(): ReactElement {
  const [{ themeOverride, largeSceneGrid }, changeSettings] = useSettings();
  const themeModel = useAppSelector(selectThemeModel);
  return (
    <Section title="Appearance">
      <View role="radiogroup" aria-label="Theme" style={styles.themes}>
        {MODELS.map(model => (
          <Card
            key={model}
            role="radio"
            label={`${MODEL_NAMES[model]} theme`}
            selected={model === themeModel}
            padding="s"
            style={styles.theme}
            onPress={() => changeSettings({ themeOverride: model })}
          >
            <ThemeProvider model={model}>
              <ThemePreview />
            </ThemeProvider>
            <View style={styles.caption}>
              <Text variant="label" maxFontSizeMultiplier={1.2}>
                {MODEL_NAMES[model]}
              </Text>
              {model === themeModel && (
                <Icon icon={Check} tone="accent" size={16} />
              )}
            </View>
          </Card>
        ))}
      </View>
      <RowGroup>
        <Switch
          icon={Palette}
          label="Theme follows the unit"
          detail="Padloft takes the look of the model that you connect."
          value={themeOverride === null}
          onChange={isAutomatic =>
            changeSettings({ themeOverride: isAutomatic ? null : themeModel })
          }
        />
        <Switch
          icon={LayoutGrid}
          label="Large scenes grid"
          detail="Bigger cards, with fewer in a row."
          value={largeSceneGrid}
          onChange={isLarge => changeSettings({ largeSceneGrid: isLarge })}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  themes: { flexDirection: 'row', gap: SPACE.s },
  theme: { flex: 1, gap: SPACE.s },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

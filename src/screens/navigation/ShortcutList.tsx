import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import {
  getActiveShortcuts,
  parseKeys,
  type Shortcut,
} from '../../hooks/useShortcuts';
import { makeStyles, SPACE } from '../../theme';

const KEY_LABELS: Partial<Record<string, string>> = {
  Mod: 'Ctrl/⌘',
  ArrowLeft: '←',
  ArrowRight: '→',
  ArrowUp: '↑',
  ArrowDown: '↓',
  Backspace: '⌫',
  Escape: 'Esc',
  PageUp: 'PgUp',
  PageDown: 'PgDn',
};

/** One label for each set of modifiers, such as "Shift ← →". */
function formatKeys(shortcut: Shortcut): string[] {
  const labelsByModifiers = new Map<string, string>();
  for (const combination of parseKeys(shortcut)) {
    const labels = combination.map(key => KEY_LABELS[key] ?? key);
    const modifiers = labels.slice(0, -1).join(' ');
    const prefix = labelsByModifiers.get(modifiers) ?? modifiers;
    labelsByModifiers.set(
      modifiers,
      `${prefix} ${labels[labels.length - 1]}`.trim(),
    );
  }
  return [...labelsByModifiers.values()];
}

function ShortcutRow({ shortcut }: { shortcut: Shortcut }): ReactElement {
  const styles = useStyles();
  const keyLabels = formatKeys(shortcut);
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.label}>
        {shortcut.label}
      </Text>
      {keyLabels.map(keyLabel => (
        <Text key={keyLabel} variant="mono" style={styles.key}>
          {keyLabel}
        </Text>
      ))}
    </View>
  );
}

/** The active shortcuts, grouped by section. */
export function ShortcutList(): ReactElement {
  const styles = useStyles();
  const shortcuts = getActiveShortcuts();
  const sections = [...new Set(shortcuts.map(({ section }) => section))];
  // Focusable, so that a keyboard can scroll the sheet.
  return (
    <View
      role="group"
      aria-label="Shortcuts"
      tabIndex={0}
      style={styles.sections}
    >
      {sections.map(section => (
        <Section key={section} title={section} style={styles.section}>
          {shortcuts
            .filter(shortcut => shortcut.section === section)
            .map(shortcut => (
              <ShortcutRow key={String(shortcut.keys)} shortcut={shortcut} />
            ))}
        </Section>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  sections: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.l },
  section: { flexGrow: 1, flexBasis: 300 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  label: { flexGrow: 1, flexBasis: 100 },
  key: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: 4,
    backgroundColor: colours.well,
  },
}));

import { useIsFocused } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useEffect, useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { useLayout } from '../../hooks/useLayout';
import { useHasShortcuts } from '../../hooks/useShortcuts';
import { useHost } from '../../hooks/useWorkflows';
import { ShortcutList } from './ShortcutList';

/** The header button and the `?` key that list the focused screen's shortcuts, if it has any. */
export function ShortcutsHelp(): ReactElement | null {
  const host = useHost();
  const { size, short } = useLayout();
  const isFocused = useIsFocused();
  const isEnabled = useHasShortcuts() && isFocused;
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    return host.onKey(({ key }) => {
      if (key === '?') {
        setIsOpen(true);
      }
      return key === '?';
    });
  }, [host, isEnabled]);

  if (!isEnabled) {
    return null;
  }
  return (
    <>
      {size !== 'phone' && !short && (
        <IconButton
          icon={Keyboard}
          label="Keyboard shortcuts"
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet
        wide
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Keyboard shortcuts"
        subtitle="Press ? to see them at any time"
      >
        <ShortcutList />
      </Sheet>
    </>
  );
}

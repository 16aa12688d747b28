import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { CompactButton } from '../../components/CompactButton';
import { useShortcuts } from '../../hooks/useShortcuts';

interface Props {
  disabled: boolean;
  onPress: () => void;
}

/** The Commit button and its keyboard shortcut. */
export function CommitTrigger({ disabled, onPress }: Props): ReactElement {
  useShortcuts([
    {
      section: 'Staged edits',
      keys: 'Mod+Enter',
      label: 'Commit',
      run: () => !disabled && onPress(),
    },
  ]);
  return (
    <CompactButton
      label="Commit"
      variant="primary"
      icon={Upload}
      disabled={disabled}
      onPress={onPress}
    />
  );
}

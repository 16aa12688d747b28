import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useHost } from '../../../hooks/useWorkflows';

interface Props {
  isUnsaved: boolean;
  soundName: string;
}

/** Asks before the screen is removed or the window is closed. */
export function UnsavedWorkGuard({
  isUnsaved,
  soundName,
}: Props): ReactElement {
  const host = useHost();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isUnsaved, ({ data }) => setBlockedAction(data.action));
  useEffect(
    () => (isUnsaved ? host.confirmBeforeClose?.() : undefined),
    [host, isUnsaved],
  );

  function handleDiscard(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      title="Discard your edits?"
      message={`You have work on “${soundName}” that is not saved.`}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      danger
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

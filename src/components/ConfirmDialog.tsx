import type { ReactElement } from 'react';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Props extends Pick<SheetProps, 'visible' | 'title' | 'children'> {
  /** Names what will be replaced. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** Exactly one of these two is called. Hide the dialog in both. */
  onConfirm: () => void;
  onCancel: () => void;
}

/** The question before what cannot be undone. */
export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  onConfirm,
  onCancel,
  children,
  ...sheet
}: Props): ReactElement {
  return (
    <Sheet
      {...sheet}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button label={cancelLabel} onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <Text tone="soft">{message}</Text>
      {children}
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import type { Failure } from '../types/errors';
import { Button, type Action } from './Button';
import { ButtonRow } from './ButtonRow';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends Pick<
  SheetProps,
  'title' | 'subtitle' | 'onClose' | 'children'
> {
  confirmAction: Action;
  /** While true, a tap outside the sheet does not close it. */
  isEdited: boolean;
  /** Of the latest attempt to confirm. */
  failure?: Failure | null;
}

/** A sheet of fields with Cancel and one confirming button. Mount it only while it is open. */
export function FormSheet({
  confirmAction,
  isEdited,
  failure,
  children,
  ...sheet
}: Props): ReactElement {
  return (
    <Sheet
      {...sheet}
      visible
      dismissible={!isEdited}
      footer={
        <ButtonRow>
          <Button label="Cancel" onPress={sheet.onClose} />
          <Button variant="primary" {...confirmAction} />
        </ButtonRow>
      }
    >
      {failure && <Notice tone="bad" message={failure.message} />}
      {children}
    </Sheet>
  );
}

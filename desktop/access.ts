function nameAndFocus(dialog: Element): void {
  const title = dialog.querySelector('[role=heading], [role=menu]');
  if (!title) {
    return;
  }
  const isNew = dialog.ariaLabel === null;
  dialog.ariaLabel = title.ariaLabel ?? title.textContent;
  if (isNew && !document.activeElement?.matches('[role], input, textarea')) {
    dialog.querySelector('button')?.focus({ preventScroll: true });
  }
}

/** react-native-web leaves `aria-modal` on a covered modal but removes its role, which is invalid ARIA. */
function updateModality(dialog: Element): void {
  dialog.role ??= 'region';
  dialog.ariaModal = dialog.role === 'dialog' ? 'true' : null;
}

/** The sheet and dropdown libraries give their modals no name, and leave the focus on the backdrop. */
export function enterDialog({ target }: FocusEvent): void {
  const dialog = (target as Element).closest('[aria-modal]:not([aria-label])');
  if (dialog) {
    nameAndFocus(dialog);
    // A sheet's content comes after its modal, and its title can change.
    new MutationObserver(() => nameAndFocus(dialog)).observe(dialog, {
      childList: true,
      characterData: true,
      subtree: true,
    });
    new MutationObserver(() => updateModality(dialog)).observe(dialog, {
      attributeFilter: ['role'],
    });
  }
}

/** A button with only an icon shows its name under the mouse. */
export function addTooltip({ target }: PointerEvent): void {
  const button = (target as Element).closest('button');
  if (button?.ariaLabel && !button.textContent) {
    button.title = button.ariaLabel;
  }
}

import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import icon from '../assets/icon.svg';
import type { Theme } from '../src/theme';
import './fonts.css';
import './page.css';

/** Colours what the browser draws itself: scrollbars, focus rings and the caret. */
export function paintPage({ colours, dark }: Theme): void {
  const { style } = document.documentElement;
  style.colorScheme = dark ? 'dark' : 'light';
  style.setProperty('--page', colours.page);
  style.setProperty('--accent', colours.accent);
  style.setProperty('--focus', colours.text);
  style.setProperty('--scrollbar', colours.outline);
}

/** The sheet and dropdown libraries give their modals no name, so each takes its content's. */
function nameDialog({ target }: FocusEvent): void {
  const dialog = (target as Element).closest('[aria-modal]');
  const title = dialog?.querySelector('[role=heading], [role=menu]');
  if (dialog && title) {
    dialog.ariaLabel = title.ariaLabel ?? title.textContent;
  }
}

export function showPage(app: ReactNode): void {
  const link = document.createElement('link');
  link.rel = 'icon';
  link.href = icon;
  document.head.append(link);
  document.addEventListener('focusin', nameDialog);
  createRoot(document.getElementById('root')!).render(app);
}

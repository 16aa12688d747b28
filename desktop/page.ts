import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import icon from '../assets/icon.svg';
import type { Theme } from '../src/theme';
import { addTooltip, enterDialog } from './access';
import { addFonts } from './fonts';
import './page.css';

const themeColourMeta = document.createElement('meta');
themeColourMeta.name = 'theme-color';

/** Colours what the browser draws itself: the title bar, scrollbars, focus rings and the caret. */
export function paintPage({ colours, dark }: Theme): void {
  const { style } = document.documentElement;
  style.colorScheme = dark ? 'dark' : 'light';
  style.setProperty('--page', colours.page);
  style.setProperty('--accent', colours.accent);
  style.setProperty('--focus', colours.text);
  style.setProperty('--scrollbar', colours.outline);
  themeColourMeta.content = colours.page;
}

export function showPage(app: ReactNode): void {
  const link = document.createElement('link');
  link.rel = 'icon';
  link.href = icon;
  document.head.append(link, themeColourMeta);
  addFonts();
  document.addEventListener('focusin', enterDialog);
  document.addEventListener('pointerover', addTooltip);
  createRoot(document.getElementById('root')!).render(app);
}

import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { Model } from '../types/ids';
import type { Theme } from './Theme';
import { THEMES } from './themes';

const ThemeContext = createContext(THEMES.ep133);

interface Props {
  model: Model;
  children: ReactNode;
}

export function ThemeProvider({ model, children }: Props): ReactElement {
  return <ThemeContext value={THEMES[model]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

import { useShortcuts } from '../../hooks/useShortcuts';
import { scrollAxis, zoomAxis, type Axis, type Viewport } from './useAxis';

export const ZOOM_STEP = 2;
const PAGE_FRACTION = 0.8;

function scrollByPage(axis: Axis, key: string): void {
  const direction = key === 'PageUp' ? -1 : 1;
  scrollAxis(axis, direction * PAGE_FRACTION * axis.limits.size);
}

export function useViewportShortcuts({ x, y }: Viewport): void {
  const section = 'View';
  useShortcuts([
    {
      section,
      keys: ['+', '='],
      label: 'Zoom in',
      run: () => zoomAxis(x, ZOOM_STEP),
    },
    {
      section,
      keys: '-',
      label: 'Zoom out',
      run: () => zoomAxis(x, 1 / ZOOM_STEP),
    },
    { section, keys: '0', label: 'Show every bar', run: () => zoomAxis(x, 0) },
    {
      section,
      keys: ['Alt+PageUp', 'Alt+PageDown'],
      label: 'Scroll up or down',
      run: ({ key }) => scrollByPage(y, key),
    },
    {
      section,
      keys: ['Shift+PageUp', 'Shift+PageDown'],
      label: 'Scroll left or right',
      run: ({ key }) => scrollByPage(x, key),
    },
  ]);
}

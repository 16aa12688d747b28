import { useLayout } from '../../hooks/useLayout';

/** True if the header has room for the toast beside its title. */
export function useHasWideHeader(): boolean {
  const { size, short } = useLayout();
  return size === 'desktop' && !short;
}

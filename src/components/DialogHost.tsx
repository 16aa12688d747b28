import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

interface HostState {
  dialogs: ReactNode;
  /** One id per open sheet, topmost last. */
  outletIds: string[];
  setOutletIds: Dispatch<SetStateAction<string[]>>;
}

const HostContext = createContext<HostState | null>(null);

interface Props {
  /** App-wide dialogs, which can open while any screen or sheet is shown. */
  dialogs: ReactNode;
  children: ReactNode;
}

/** Renders `dialogs` inside the topmost sheet, because iOS presents a modal only from the topmost one. */
export function DialogHost({ dialogs, children }: Props): ReactElement {
  const [outletIds, setOutletIds] = useState<string[]>([]);
  return (
    <>
      <HostContext value={{ dialogs, outletIds, setOutletIds }}>
        {children}
      </HostContext>
      {outletIds.length === 0 && dialogs}
    </>
  );
}

/** Mounted by every open `Sheet`. */
export function DialogOutlet(): ReactElement | null {
  const id = useId();
  const host = useContext(HostContext);
  const setOutletIds = host?.setOutletIds;

  useEffect(() => {
    setOutletIds?.(ids => [...ids, id]);
    return () => setOutletIds?.(ids => ids.filter(other => other !== id));
  }, [id, setOutletIds]);

  if (!host || host.outletIds[host.outletIds.length - 1] !== id) {
    return null;
  }
  // The null context keeps the dialogs' own sheets from registering as outlets.
  return <HostContext value={null}>{host.dialogs}</HostContext>;
}

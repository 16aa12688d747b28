import { useMemo } from 'react';
import type { LinkStatus, UnitInfo } from '../services/DeviceLink';
import { selectUnit } from '../state/connection/slice';
import {
  confirmRestart,
  connect,
  disconnect,
} from '../state/connection/thunks';
import type { Serial } from '../types/ids';
import { useAppDispatch, useAppSelector } from './useStore';

interface Connection {
  status: LinkStatus;
  unit: UnitInfo | null;
  connect(): void;
  chooseUnit(serial: Serial): void;
  disconnect(): void;
  confirmRestart(): void;
}

export function useConnection(): Connection {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.connection);
  const unit = useAppSelector(selectUnit);
  return useMemo(
    () => ({
      status,
      unit,
      connect: () => dispatch(connect()),
      chooseUnit: serial => dispatch(connect(serial)),
      disconnect: () => dispatch(disconnect()),
      confirmRestart: () => dispatch(confirmRestart()),
    }),
    [dispatch, status, unit],
  );
}
